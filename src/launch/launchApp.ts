import type { i18n } from 'i18next';

import { openDatabase } from '../database/openDatabase';
import { createPurchaseStore } from '../database/purchaseStore';
import { abortUnfinishedSessions } from '../database/sessions';
import { createSessionStore } from '../database/sessionStore';
import { verifyStoredReceipt } from '../domain/purchase/entitlement';
import { createPurchaseFlows } from '../domain/purchase/purchaseFlows';
import { createSessionLauncher } from '../domain/session/sessionLauncher';
import { createAnnouncements } from '../i18n/announcements';
import type { AppServices, Services } from '../services';

import { rescheduleReminder } from './rescheduleReminder';

/** Does the work that must precede the first screen. None of it needs the network. */
export async function launchApp(services: Services, translator: i18n, deviceLocale: string): Promise<AppServices> {
  const database = await openDatabase(services.sqlConnection);
  const purchaseStore = createPurchaseStore(database);
  await abortUnfinishedSessions(database);
  await verifyStoredReceipt({ ...services, purchaseStore });
  void rescheduleReminder(database, services.reminderScheduler, translator);

  const sessionLauncher = createSessionLauncher({
    ...services,
    store: createSessionStore(database, services.clock),
    announcements: createAnnouncements(translator),
    appName: translator.t('common.appName'),
    deviceLocale,
    random: Math.random,
  });
  const purchaseFlows = createPurchaseFlows({ ...services, purchaseStore });
  return { ...services, database, deviceLocale, sessionLauncher, purchaseStore, purchaseFlows };
}
