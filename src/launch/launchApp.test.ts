import { createTestDevice } from '../../test/support/testDevice';
import { updateSettings } from '../database/settings';
import { createTranslator } from '../i18n/createTranslator';

import { launchApp } from './launchApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchWithReminder({ reminderTime, locale = 'en-GB', scheduleDailyReminder = jest.fn() }) {
  const { database, services } = await createTestDevice();
  await updateSettings(database, { reminderTime });
  const reminderScheduler = { ...services.reminderScheduler, scheduleDailyReminder };
  const appServices = await launchApp({ ...services, reminderScheduler }, createTranslator([locale]), locale);
  await jest.runAllTimersAsync();
  return appServices;
}

test('a launch schedules the stored reminder at its time', async () => {
  const { reminderScheduler } = await launchWithReminder({ reminderTime: { hour: 7, minute: 30 } });

  expect(reminderScheduler.scheduleDailyReminder).toHaveBeenCalledWith(
    expect.objectContaining({ hour: 7, minute: 30 }),
  );
});

test("a launch schedules the reminder in the phone's current language", async () => {
  const { reminderScheduler } = await launchWithReminder({ reminderTime: { hour: 7, minute: 30 }, locale: 'de-DE' });

  expect(reminderScheduler.scheduleDailyReminder).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Zeit zum Üben' }),
  );
});

test('a launch schedules nothing while the reminder is off', async () => {
  const { reminderScheduler } = await launchWithReminder({ reminderTime: null });

  expect(reminderScheduler.scheduleDailyReminder).not.toHaveBeenCalled();
});

test('a failure to schedule the reminder does not fail the launch', async () => {
  const scheduleDailyReminder = jest.fn().mockRejectedValue(new Error('alarm service is unavailable'));

  const launch = launchWithReminder({ reminderTime: { hour: 7, minute: 30 }, scheduleDailyReminder });

  await expect(launch).resolves.toHaveProperty('database');
});
