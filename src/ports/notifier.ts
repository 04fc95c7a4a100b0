export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The translated name of the Android channel. */
  channelName: string;
}

/** Ordinary notifications, as opposed to alarms. Without the permission they are dropped. */
export interface Notifier {
  show(notification: LocalNotification): Promise<void>;
  /** Changes nothing in the OS if the same notification is already scheduled for `atMs`. */
  schedule(notification: LocalNotification, atMs: number): Promise<void>;
  /** Removes the notification `id`, whether scheduled or shown. An unknown `id` is not an error. */
  cancel(id: string): Promise<void>;
  /** Removes every shown notification of the app, including those of missed alarms. */
  dismissAll(): Promise<void>;
}
