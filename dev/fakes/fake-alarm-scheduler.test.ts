import type { PlanEntry } from '../../src/domain/alarm-plan';
import { FakeAlarmScheduler } from './fake-alarm-scheduler';
import { FakeClock } from './fake-clock';

function buildEntry(alarmId: string, dismissMode: PlanEntry['dismissMode'] = 'slide'): PlanEntry {
  return {
    alarmId,
    meetingId: `meeting-${alarmId}`,
    groupId: alarmId,
    fireAtMs: 1000,
    expiresAtMs: 9000,
    maxRingMs: 600,
    toneId: 't1',
    vibration: 'med',
    dismissMode,
    title: 'Design review',
    body: 'Starts at 10:00',
    missedBody: null,
    dismissLabel: 'Dismiss',
    openLabel: 'Open',
    alarmChannelName: 'Alarms',
    missedChannelName: 'Missed alarms',
  };
}

async function startRinging(entries = [buildEntry('a')]) {
  const clock = new FakeClock(0);
  const scheduler = new FakeAlarmScheduler(clock);
  await scheduler.replaceAlarms(entries);
  await clock.advance(1000);
  return { clock, scheduler };
}

test('records one ring start for a ring that a reboot interrupts', async () => {
  const { clock, scheduler } = await startRinging();
  scheduler.powerOff();
  scheduler.powerOn();
  await clock.advance(100);
  expect(scheduler.rings).toEqual([
    { alarmId: 'a', meetingId: 'meeting-a', title: 'Design review', atMs: 1000 },
  ]);
});

test('dismisses only tap-mode entries from the notification', async () => {
  const { scheduler } = await startRinging([buildEntry('a', 'tap'), buildEntry('b', 'sum')]);
  scheduler.dismissFromNotification();
  expect(scheduler.getRingingEntries().map((entry) => entry.alarmId)).toEqual(['b']);
});

test('keeps only the ringing listeners after removeListeners', async () => {
  const { clock, scheduler } = await startRinging();
  const reports: string[] = [];
  scheduler.onAlarmStateChanged(() => reports.push('state changed'));
  scheduler.onRingingChanged((entries) => reports.push(`${entries.length} ringing`));
  scheduler.removeListeners();
  await clock.advance(600);
  expect(reports).toEqual(['0 ringing']);
});

test('holds the ring screen confirmation until the last ring ends', async () => {
  const { scheduler } = await startRinging();
  await scheduler.confirmRingScreenVisible();
  expect(scheduler.isRingScreenConfirmed).toBe(true);
  await scheduler.stopAlarm('a');
  expect(scheduler.isRingScreenConfirmed).toBe(false);
});

test('does not extend the ring screen confirmation to an entry that starts later', async () => {
  const laterEntry = { ...buildEntry('b'), fireAtMs: 1100 };
  const { clock, scheduler } = await startRinging([buildEntry('a'), laterEntry]);
  await scheduler.confirmRingScreenVisible();
  await clock.advance(100);
  await scheduler.stopAlarm('a');
  expect(scheduler.getRingingEntries()).toEqual([laterEntry]);
  expect(scheduler.isRingScreenConfirmed).toBe(false);
});

test('holds the ring screen confirmation while one confirmed entry rings', async () => {
  const { scheduler } = await startRinging([buildEntry('a'), buildEntry('b')]);
  await scheduler.confirmRingScreenVisible();
  await scheduler.stopAlarm('a');
  expect(scheduler.isRingScreenConfirmed).toBe(true);
});

test.each([
  { isLocked: false, allowsUnlock: false, expected: true },
  { isLocked: true, allowsUnlock: true, expected: true },
  { isLocked: true, allowsUnlock: false, expected: false },
])(
  'resolves requestUnlock to $expected with isLocked $isLocked and allowsUnlock $allowsUnlock',
  async ({ isLocked, allowsUnlock, expected }) => {
    const scheduler = new FakeAlarmScheduler(new FakeClock(0));
    Object.assign(scheduler, { isLocked, allowsUnlock });
    expect(await scheduler.requestUnlock()).toBe(expected);
  },
);
