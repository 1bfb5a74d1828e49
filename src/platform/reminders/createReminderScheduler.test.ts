import { createReminderScheduler } from './createReminderScheduler';

const REMINDER = { hour: 7, minute: 30, title: 'Time to practise', body: 'A few pairs are waiting.' };

/** Behaves like expo-notifications on Android 13. */
function createNotificationsDouble({ isPromptAccepted = true } = {}) {
  const channelById = new Map();
  const requestById = new Map();
  return {
    channelById,
    listRequests: () => [...requestById.values()],
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DAILY: 'daily' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: async (channelId, channel) => channelById.set(channelId, channel),
    requestPermissionsAsync: async () => ({ granted: channelById.size > 0 && isPromptAccepted }),
    scheduleNotificationAsync: async (request) => requestById.set(request.identifier ?? requestById.size, request),
    cancelScheduledNotificationAsync: async (identifier) => requestById.delete(identifier),
  };
}

test.each([
  [true, true],
  [false, false],
])('the prompt answer %s gives the permission result %s', async (isPromptAccepted, expectedResult) => {
  const scheduler = createReminderScheduler(createNotificationsDouble({ isPromptAccepted }));

  expect(await scheduler.requestPermission('Daily reminder')).toBe(expectedResult);
});

test('a reminder repeats daily at its time', async () => {
  const notifications = createNotificationsDouble();

  await createReminderScheduler(notifications).scheduleDailyReminder(REMINDER);

  expect(notifications.listRequests()).toMatchObject([{ trigger: { type: 'daily', hour: 7, minute: 30 } }]);
});

test('a reminder shows its text', async () => {
  const notifications = createNotificationsDouble();

  await createReminderScheduler(notifications).scheduleDailyReminder(REMINDER);

  expect(notifications.listRequests()[0].content).toEqual({
    title: 'Time to practise',
    body: 'A few pairs are waiting.',
  });
});

test('a reminder uses the named channel', async () => {
  const notifications = createNotificationsDouble();
  const scheduler = createReminderScheduler(notifications);
  await scheduler.requestPermission('Daily reminder');

  await scheduler.scheduleDailyReminder(REMINDER);

  const [{ trigger }] = notifications.listRequests();
  expect(notifications.channelById.get(trigger.channelId).name).toBe('Daily reminder');
});

test('a second reminder replaces the first', async () => {
  const notifications = createNotificationsDouble();
  const scheduler = createReminderScheduler(notifications);
  await scheduler.scheduleDailyReminder(REMINDER);

  await scheduler.scheduleDailyReminder({ ...REMINDER, hour: 20 });

  expect(notifications.listRequests()).toMatchObject([{ trigger: { hour: 20 } }]);
});

test('cancelling removes the reminder of an earlier launch', async () => {
  const notifications = createNotificationsDouble();
  await createReminderScheduler(notifications).scheduleDailyReminder(REMINDER);

  await createReminderScheduler(notifications).cancelReminder();

  expect(notifications.listRequests()).toEqual([]);
});

test('the handler that shows reminders in the foreground is removed', () => {
  const notifications = createNotificationsDouble();

  createReminderScheduler(notifications);

  expect(notifications.setNotificationHandler).toHaveBeenCalledWith(null);
});
