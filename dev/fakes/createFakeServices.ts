import type { SqlConnection } from '../../src/database/openDatabase';
import type { ReminderScheduler } from '../../src/domain/settings/reminderScheduler';

import type { FakeContext } from './deviceConditions';
import { DEV_RECEIPT_PUBLIC_KEY } from './devReceiptKeys';
import { createFakeAudioSession } from './fakeAudioSession';
import { createFakeCamera } from './fakeCamera';
import { createFakePurchaseService } from './fakePurchaseService';
import { createFakeSpeechRecognizer } from './fakeSpeechRecognizer';
import { createFakeSpeechSynthesizer } from './fakeSpeechSynthesizer';

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|replace|delete|create)\b/i;

function injectStorageFaults({ conditions }: FakeContext, sqlConnection: SqlConnection): SqlConnection {
  return {
    async getAllAsync(source, parameters) {
      if (conditions.storage === 'unreadable') throw new Error('disk I/O error');
      if (conditions.storage === 'full' && WRITE_STATEMENT_PATTERN.test(source))
        throw new Error('database or disk is full');
      return sqlConnection.getAllAsync(source, parameters);
    },
  };
}

function createFakeReminderScheduler({ conditions, onOutput }: FakeContext): ReminderScheduler {
  return {
    requestPermission: async () => conditions.notifications === 'allowed',
    scheduleDailyReminder: async ({ hour, minute }) =>
      onOutput({ kind: 'reminder', text: `daily at ${hour}:${String(minute).padStart(2, '0')}` }),
    cancelReminder: async () => onOutput({ kind: 'reminder', text: 'cancelled' }),
  };
}

/** The fakes that the browser preview and the tests share. `sqlConnection` is real SQLite. */
export function createFakeServices(context: FakeContext, sqlConnection: SqlConnection) {
  const { conditions, timer } = context;
  return {
    ...createFakeCamera(context),
    timer,
    sqlConnection: injectStorageFaults(context, sqlConnection),
    speechSynthesizer: createFakeSpeechSynthesizer(context),
    speechRecognizer: createFakeSpeechRecognizer(context),
    audioSession: createFakeAudioSession(context),
    reminderScheduler: createFakeReminderScheduler(context),
    purchaseService: createFakePurchaseService(() => conditions.purchaseOutcome, timer),
    receiptPublicKey: DEV_RECEIPT_PUBLIC_KEY,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
