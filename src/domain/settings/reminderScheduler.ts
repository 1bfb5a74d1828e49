export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface Reminder extends TimeOfDay {
  title: string;
  body: string;
}

export interface ReminderScheduler {
  /** Returns whether notifications are permitted. Android lists the reminder under `channelName` in its settings. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Replaces the scheduled reminder, if any. */
  scheduleDailyReminder(reminder: Reminder): Promise<void>;
  cancelReminder(): Promise<void>;
}
