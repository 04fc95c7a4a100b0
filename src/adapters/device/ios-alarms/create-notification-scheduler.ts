import { Mutex } from 'async-mutex';

import type { ToneId } from '../../../domain/settings';
import type { AlarmScheduler } from '../../../ports/alarm-scheduler';
import type { AppLifecycle } from '../../../ports/app-lifecycle';
import type { TonePlayer } from '../../../ports/tone-player';
import {
  advanceQueue,
  type AlarmQueue,
  dismissAlarm,
  EMPTY_QUEUE,
  getNextTransitionMs,
  getRingingEntries,
  replaceEntries,
} from './alarm-queue';
import {
  NotificationSynchronizer,
  type NotificationSynchronizerOptions,
} from './notification-synchronizer';
import { alarmQueueSchema } from './store-schemas';
import { createStoredValue } from './stored-value';

interface NotificationSchedulerOptions extends NotificationSynchronizerOptions {
  appLifecycle: AppLifecycle;
  /** A player of its own, so that stopping a tone preview cannot silence an alarm. */
  tonePlayer: TonePlayer;
}

type QueueChange = (queue: AlarmQueue, nowMs: number) => AlarmQueue;

/** Rings with time-sensitive notifications, for iOS before 26.1 or without the AlarmKit permission. */
export function createNotificationScheduler(options: NotificationSchedulerOptions): AlarmScheduler {
  const { appLifecycle, clock, logger, tonePlayer } = options;
  const storedQueue = createStoredValue({
    ...options,
    key: 'alarm-queue',
    schema: alarmQueueSchema,
    initialValue: EMPTY_QUEUE,
  });
  const synchronizer = new NotificationSynchronizer(options);
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  let playingToneId: ToneId | null = null;
  let cancelTimer: (() => void) | null = null;

  function updateTone(queue: AlarmQueue): void {
    const toneId = (appLifecycle.isForeground() && getRingingEntries(queue)[0]?.toneId) || null;
    if (toneId === playingToneId) {
      return;
    }
    playingToneId = toneId;
    if (toneId === null) {
      tonePlayer.stop();
    } else {
      tonePlayer
        .play(toneId)
        .catch((error: unknown) => logger.logError(`Playing toneId ${toneId} failed`, error));
    }
  }

  /** The timer runs only while the process does. After a suspension, `advanceQueue` catches up. */
  function restartTimer(queue: AlarmQueue): void {
    cancelTimer?.();
    const delayMs = getNextTransitionMs(queue) - clock.getNowMs();
    cancelTimer = Number.isFinite(delayMs) ? clock.startTimer(delayMs, refresh) : null;
  }

  /** Applies `change` to the present state of the queue, then updates the store, the tone and iOS. */
  function update(change: QueueChange = (queue) => queue): Promise<AlarmQueue> {
    return mutex.runExclusive(async () => {
      const nowMs = clock.getNowMs();
      const knownEventIds = new Set(storedQueue.get().events.map(({ eventId }) => eventId));
      const isArmed = synchronizer.isArmed.bind(synchronizer);
      const before = advanceQueue(storedQueue.get(), nowMs, isArmed);
      const after = advanceQueue(change(before.queue, nowMs), nowMs, isArmed);
      const { queue } = after;
      storedQueue.set(queue);
      updateTone(queue);
      restartTimer(queue);
      if (queue.events.some(({ eventId }) => !knownEventIds.has(eventId))) {
        listeners.forEach((listener) => listener());
      }
      const lateIds = new Set([...before.lateEntries, ...after.lateEntries].map((e) => e.alarmId));
      await synchronizer.synchronize({
        queue,
        lateEntries: getRingingEntries(queue).filter(({ alarmId }) => lateIds.has(alarmId)),
        missedEntries: [...before.missedEntries, ...after.missedEntries],
      });
      return queue;
    });
  }

  function refresh(): void {
    update().catch((error: unknown) => logger.logError('Refreshing the alarm queue failed', error));
  }

  appLifecycle.onChange(refresh);

  return {
    async replaceAlarms(entries) {
      const { alarms } = await update((queue) => replaceEntries(queue, entries));
      return alarms
        .filter(({ entry, ringStartMs }) => ringStartMs === null && !synchronizer.isArmed(entry))
        .map(({ entry }) => entry.alarmId);
    },
    getRingingAlarms: async () => getRingingEntries(await update()),
    async stopAlarm(alarmId) {
      await update((queue, nowMs) => dismissAlarm(queue, alarmId, nowMs));
    },
    getPendingEvents: async () => (await update()).events,
    async acknowledgeEvents(eventIds) {
      const acknowledgedIds = new Set(eventIds);
      await update((queue) => ({
        ...queue,
        events: queue.events.filter(({ eventId }) => !acknowledgedIds.has(eventId)),
      }));
    },
    // iOS shows no app over the lock screen, so there is no cover to remove and nothing to unlock.
    confirmRingScreenVisible: () => Promise.resolve(),
    requestUnlock: () => Promise.resolve(true),
    onAlarmStateChanged(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
