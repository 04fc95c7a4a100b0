import { Mutex } from 'async-mutex';

import type { AlarmEvent, PlanEntry } from '../../../domain/alarm-plan';
import type { AlarmScheduler } from '../../../ports/alarm-scheduler';
import type { Logger } from '../../../ports/logger';
import { appendFinishedIds } from './alarm-queue';
import { alarmIdsSchema } from './store-schemas';
import { createStoredValue, type KeyValueStorage } from './stored-value';

interface SwitchingSchedulerOptions {
  alarmKitScheduler: AlarmScheduler;
  notificationScheduler: AlarmScheduler;
  isAlarmKitGranted(): Promise<boolean>;
  storage: KeyValueStorage;
  logger: Logger;
}

/**
 * Gives the plan to AlarmKit while its permission is granted, and to notifications otherwise. An
 * entry that is ringing stays where it is, and one that has ended in either never rings in the other.
 */
export function createSwitchingScheduler(options: SwitchingSchedulerOptions): AlarmScheduler {
  const { alarmKitScheduler, notificationScheduler, isAlarmKitGranted } = options;
  const schedulers = [alarmKitScheduler, notificationScheduler];
  const finishedIds = createStoredValue({
    ...options,
    key: 'finished-alarm-ids',
    schema: alarmIdsSchema,
    initialValue: [],
  });
  const mutex = new Mutex();

  function callBoth<Result>(
    call: (scheduler: AlarmScheduler) => Promise<Result>,
  ): Promise<Result[]> {
    return Promise.all(schedulers.map(call));
  }

  async function getPendingEvents(): Promise<AlarmEvent[]> {
    const events = (await callBoth((scheduler) => scheduler.getPendingEvents())).flat();
    const endedIds = events.filter(({ type }) => type !== 'fired').map(({ alarmId }) => alarmId);
    finishedIds.set(appendFinishedIds(finishedIds.get(), endedIds));
    return events.sort((first, second) => first.occurredAtMs - second.occurredAtMs);
  }

  async function replaceAlarms(entries: PlanEntry[]): Promise<string[]> {
    const [active, inactive] = (await isAlarmKitGranted())
      ? [alarmKitScheduler, notificationScheduler]
      : [notificationScheduler, alarmKitScheduler];

    // The inactive scheduler goes first, which also frees its share of the 64 notifications.
    const ringingIds = new Set((await inactive.getRingingAlarms()).map(({ alarmId }) => alarmId));
    await inactive.replaceAlarms(entries.filter(({ alarmId }) => ringingIds.has(alarmId)));

    const dismissals = (await getPendingEvents()).filter(({ type }) => type === 'dismissed');
    const dismissedIds = new Set(dismissals.map(({ alarmId }) => alarmId));
    const dismissedGroupIds = new Set(
      entries.filter(({ alarmId }) => dismissedIds.has(alarmId)).map(({ groupId }) => groupId),
    );
    const excludedIds = new Set([...ringingIds, ...finishedIds.get()]);
    return active.replaceAlarms(
      entries.filter((e) => !excludedIds.has(e.alarmId) && !dismissedGroupIds.has(e.groupId)),
    );
  }

  return {
    replaceAlarms: (entries) => mutex.runExclusive(() => replaceAlarms(entries)),
    getRingingAlarms: async () =>
      (await callBoth((scheduler) => scheduler.getRingingAlarms())).flat(),
    async stopAlarm(alarmId) {
      await callBoth((scheduler) => scheduler.stopAlarm(alarmId));
    },
    getPendingEvents,
    async acknowledgeEvents(eventIds) {
      await callBoth((scheduler) => scheduler.acknowledgeEvents(eventIds));
    },
    confirmRingScreenVisible: () => alarmKitScheduler.confirmRingScreenVisible(),
    requestUnlock: () => alarmKitScheduler.requestUnlock(),
    onAlarmStateChanged(listener) {
      const unsubscribes = schedulers.map((scheduler) => scheduler.onAlarmStateChanged(listener));
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
