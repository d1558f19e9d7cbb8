export type NotificationPermission = 'granted' | 'denied' | 'unasked';

/** Where a tap on a notification leads. */
export type NotificationTarget =
  | { screen: 'meal'; athleteId: string; date: string; slotKey: string }
  | { screen: 'drink'; athleteId: string; date: string }
  | { screen: 'inbox' };

export interface LocalNotification {
  /** Showing or scheduling an id again replaces the earlier one. */
  id: string;
  channel: 'reminders' | 'messages';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the epoch. */
  fireAt: number;
}

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Makes these the only pending notifications. They fire with the app closed. */
  replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Those of them that have not fired yet. */
  pendingIds(): Promise<string[]>;
  /** Removes everything pending or on show, as at sign-out. */
  clear(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the way to stop listening. */
  onTap(listener: (target: NotificationTarget) => void): () => void;
}
