import type { PlanEntry } from '../../../domain/alarm-plan';
import type { Clock } from '../../../ports/clock';
import type { Logger } from '../../../ports/logger';
import type { QueueAdvance } from './alarm-queue';
import {
  type AlarmNotification,
  allocateNotifications,
  createMissedNotifications,
  createRingNotification,
  getMissedNotificationId,
  getRingNotificationId,
  isAlarmNotificationId,
} from './allocate-notifications';
import type { NotificationCenter } from './notification-center';
import { alarmNotificationsSchema } from './store-schemas';
import { createStoredValue, type KeyValueStorage, type StoredValue } from './stored-value';

export interface NotificationSynchronizerOptions {
  notificationCenter: NotificationCenter;
  storage: KeyValueStorage;
  clock: Clock;
  logger: Logger;
}

function isSameNotification(first: AlarmNotification, second?: AlarmNotification): boolean {
  return (
    first.atMs === second?.atMs &&
    first.title === second.title &&
    first.body === second.body &&
    first.toneId === second.toneId
  );
}

/** Makes the notifications that iOS holds match the queue, with calls only for differences. */
export class NotificationSynchronizer {
  /** The notifications given to iOS for the entries in the queue, delivered ones included. */
  private readonly records: StoredValue<AlarmNotification[]>;
  private hasVerifiedRecords = false;

  constructor(private readonly options: NotificationSynchronizerOptions) {
    this.records = createStoredValue({
      ...options,
      key: 'alarm-notifications',
      schema: alarmNotificationsSchema,
      initialValue: [],
    });
  }

  /** Tells whether iOS was given the first notification of `entry`. */
  isArmed(entry: PlanEntry): boolean {
    const firstId = getRingNotificationId(entry.alarmId, entry.fireAtMs);
    return this.records.get().some(({ id }) => id === firstId);
  }

  async synchronize({ queue, lateEntries, missedEntries }: QueueAdvance): Promise<void> {
    await this.verifyRecords();
    const nowMs = this.options.clock.getNowMs();
    const allocated = allocateNotifications(queue.alarms, nowMs);
    const allocatedById = new Map(allocated.map((notification) => [notification.id, notification]));
    const queuedIds = new Set(queue.alarms.map(({ entry }) => entry.alarmId));
    const missedIds = new Set(missedEntries.map(({ alarmId }) => getMissedNotificationId(alarmId)));
    const isCurrent = (record: AlarmNotification): boolean =>
      record.atMs <= nowMs
        ? queuedIds.has(record.alarmId) || missedIds.has(record.id)
        : isSameNotification(record, allocatedById.get(record.id));

    // Removals come first: they free the slots that the additions need.
    for (const { id } of this.records.get().filter((record) => !isCurrent(record))) {
      await this.options.notificationCenter.remove(id);
    }
    const records = this.records.get().filter(isCurrent);
    const recordIds = new Set(records.map(({ id }) => id));
    const additions = [
      ...lateEntries.map((entry) => createRingNotification(entry, nowMs)),
      ...missedEntries.flatMap((entry) => createMissedNotifications(entry, nowMs)),
      ...allocated,
    ].filter(({ id }) => !recordIds.has(id));
    records.push(...(await this.addNotifications(additions)));
    // The notification of a missed alarm stays in iOS without a record, so nothing removes it.
    this.records.set(records.filter(({ id }) => !missedIds.has(id)));
  }

  /** Returns the notifications that iOS accepted. The next synchronization retries the others. */
  private async addNotifications(notifications: AlarmNotification[]): Promise<AlarmNotification[]> {
    const { notificationCenter, logger } = this.options;
    if (notifications.length === 0 || !(await notificationCenter.isAuthorized())) {
      return [];
    }
    const accepted: AlarmNotification[] = [];
    for (const notification of notifications) {
      try {
        await notificationCenter.add(notification);
        accepted.push(notification);
      } catch (error) {
        logger.logError(`Adding the notification ${notification.id} failed`, error);
      }
    }
    return accepted;
  }

  /** Once in each process, repairs a difference left by a crash or a corrupt store. */
  private async verifyRecords(): Promise<void> {
    if (this.hasVerifiedRecords) {
      return;
    }
    const { notificationCenter, clock } = this.options;
    const pendingIds = new Set(await notificationCenter.getPendingIds());
    const recordIds = new Set(this.records.get().map(({ id }) => id));
    for (const id of pendingIds) {
      if (isAlarmNotificationId(id) && !recordIds.has(id)) {
        await notificationCenter.remove(id);
      }
    }
    const nowMs = clock.getNowMs();
    this.records.set(
      this.records.get().filter(({ id, atMs }) => atMs <= nowMs || pendingIds.has(id)),
    );
    this.hasVerifiedRecords = true;
  }
}
