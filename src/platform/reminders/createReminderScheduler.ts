import type * as Notifications from 'expo-notifications';

import type { ReminderScheduler } from '../../domain/settings/reminderScheduler';

/** Identifies both the notification request and its Android channel. A request replaces one with the same id. */
const REMINDER_ID = 'daily-reminder';

export function createReminderScheduler(notifications: typeof Notifications): ReminderScheduler {
  // The default handler shows a banner and plays a sound in the foreground, also while a session listens.
  notifications.setNotificationHandler(null);

  return {
    async requestPermission(channelName) {
      // Android 13 shows the permission prompt only once a channel exists. On iOS this call does nothing.
      await notifications.setNotificationChannelAsync(REMINDER_ID, {
        name: channelName,
        importance: notifications.AndroidImportance.DEFAULT,
      });
      return (await notifications.requestPermissionsAsync()).granted;
    },

    async scheduleDailyReminder({ hour, minute, title, body }) {
      await notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body },
        trigger: { type: notifications.SchedulableTriggerInputTypes.DAILY, channelId: REMINDER_ID, hour, minute },
      });
    },

    cancelReminder: () => notifications.cancelScheduledNotificationAsync(REMINDER_ID),
  };
}
