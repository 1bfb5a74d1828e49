import type { i18n } from 'i18next';

import type { Database } from '../database/schema';
import { getSettings } from '../database/settings';
import type { ReminderScheduler } from '../domain/settings/reminderScheduler';

/**
 * Schedules the stored reminder again. A scheduled text keeps its language, and Android's alarm keeps its time zone
 * and is cancelled by a force stop.
 */
export async function rescheduleReminder(
  database: Database,
  reminderScheduler: ReminderScheduler,
  { t }: i18n,
): Promise<void> {
  try {
    const { reminderTime } = await getSettings(database);
    if (!reminderTime) return;
    await reminderScheduler.scheduleDailyReminder({
      ...reminderTime,
      title: t('settings.reminder.notificationTitle'),
      body: t('settings.reminder.notificationBody'),
    });
  } catch {
    // The previous request stays in place, and the next launch retries.
  }
}
