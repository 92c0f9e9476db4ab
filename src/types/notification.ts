/** Each value is one Android notification channel. */
export type NotificationChannel =
  'battery' | 'load' | 'system' | 'automation' | 'reminders';

/** What a tap on a notification opens. */
export interface NotificationTarget {
  plantId?: string;
  screen: 'Dashboard' | 'Automation' | 'Alerts';
}

export interface LocalNotification {
  /** A later notification with the same `id` replaces this one. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
