export interface Reminder {
  channelName: string;
  title: string;
  body: string;
  /** Must be in the future. */
  deliverAtMs: number;
}

export interface Notifier {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces any reminder that is already scheduled. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(): Promise<void>;
}
