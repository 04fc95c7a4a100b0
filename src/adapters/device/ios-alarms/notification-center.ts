import type { AlarmNotification } from './allocate-notifications';

/** The part of iOS's notification center that alarms use. */
export interface NotificationCenter {
  isAuthorized(): Promise<boolean>;
  /** Returns the ids of all the app's notifications that are not delivered yet. */
  getPendingIds(): Promise<string[]>;
  /** Delivers `notification` at once if its `atMs` has passed. */
  add(notification: AlarmNotification): Promise<void>;
  /** Removes the notification `id`, whether pending or delivered. */
  remove(id: string): Promise<void>;
}
