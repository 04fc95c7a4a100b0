import { FakeAppLifecycle } from '../../dev/fakes/fake-app-lifecycle';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { FakeLogger } from '../../dev/fakes/fake-logger';
import { FakeProcess } from '../../dev/fakes/fake-process';
import { FakeTonePlayer } from '../../dev/fakes/fake-tone-player';
import type { AlarmNotification } from '../../src/adapters/device/ios-alarms/allocate-notifications';
import { createNotificationScheduler } from '../../src/adapters/device/ios-alarms/create-notification-scheduler';
import type { NotificationCenter } from '../../src/adapters/device/ios-alarms/notification-center';
import type { PlanEntry } from '../../src/domain/alarm-plan';
import { MINUTE_MS } from '../../src/domain/duration';

const MAX_PENDING_COUNT = 64;

/** Delivers by the clock, without the app's process, as iOS does. */
class FakeNotificationCenter implements NotificationCenter {
  isGranted = true;
  refusesNotifications = false;
  /** Counts each attempt to add or remove a notification. */
  callCount = 0;
  private readonly notificationsById = new Map<string, AlarmNotification>();

  constructor(private readonly clock: FakeClock) {}

  async isAuthorized() {
    return this.isGranted;
  }

  async getPendingIds() {
    return this.getPending().map(({ id }) => id);
  }

  async add(notification: AlarmNotification) {
    this.callCount += 1;
    if (this.refusesNotifications || this.getPending().length === MAX_PENDING_COUNT) {
      throw new Error(`Refused the notification ${notification.id}`);
    }
    this.notificationsById.set(notification.id, notification);
  }

  async remove(id: string) {
    this.callCount += 1;
    this.notificationsById.delete(id);
  }

  getPending() {
    return [...this.notificationsById.values()].filter(({ atMs }) => atMs > this.clock.getNowMs());
  }

  getDelivered() {
    return [...this.notificationsById.values()].filter(({ atMs }) => atMs <= this.clock.getNowMs());
  }
}

/** An iPhone without AlarmKit, with the clock at 0. */
export function createNotificationPhone() {
  const clock = new FakeClock(0);
  const storedValues = new Map<string, string>();
  const parts = {
    clock,
    storedValues,
    storage: {
      getItemSync: (key: string) => storedValues.get(key) ?? null,
      setItemSync: (key: string, value: string) => void storedValues.set(key, value),
    },
    notificationCenter: new FakeNotificationCenter(clock),
    appLifecycle: new FakeAppLifecycle(),
    tonePlayer: new FakeTonePlayer(),
    logger: new FakeLogger(),
  };
  let appProcess = new FakeProcess();
  return {
    ...parts,
    endProcess: () => appProcess.end(),
    /** Ends the running process, if any, and returns the scheduler of a new one. */
    startProcess() {
      appProcess.end();
      appProcess = new FakeProcess();
      return createNotificationScheduler({
        ...parts,
        clock: appProcess.bindClock(clock),
        appLifecycle: appProcess.bindPort(parts.appLifecycle),
      });
    },
  };
}

/** Returns an entry that rings for at most three minutes. */
export function buildEntry(
  alarmId: string,
  fireAtMs: number,
  overrides: Partial<PlanEntry> = {},
): PlanEntry {
  return {
    alarmId,
    meetingId: alarmId,
    groupId: alarmId,
    fireAtMs,
    expiresAtMs: fireAtMs + 35 * MINUTE_MS,
    maxRingMs: 3 * MINUTE_MS,
    toneId: 't2',
    vibration: 'med',
    dismissMode: 'slide',
    title: 'Design review',
    body: 'Starts at 10:00',
    missedBody: 'Missed',
    dismissLabel: 'Dismiss',
    openLabel: 'Open',
    alarmChannelName: 'Alarms',
    missedChannelName: 'Missed alarms',
    ...overrides,
  };
}
