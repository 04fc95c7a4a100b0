import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/duration';
import { runBackgroundTask } from '../../src/run-background-task';
import { syncCalendars } from '../../src/services/sync/sync-calendars';
import { answerInApp, dismissFromNotification, endFollowUp } from './answer-rings';
import type { Action, RoutineHandlers } from './week-arbitrary';
import type { World } from './world';

/** The app reconciles every minute in the foreground, so it leaves it before a longer wait. */
const MAX_FOREGROUND_MS = 3 * MINUTE_MS;

export async function advanceClock({ phone }: World, durationMs: number): Promise<void> {
  if (durationMs > MAX_FOREGROUND_MS) phone.appLifecycle.setForeground(false);
  await phone.clock.advance(durationMs);
}

/** A sync that starts and succeeds within one instant must leave the app with Google's state. */
async function runSync(world: World, startSync: () => Promise<boolean>): Promise<boolean> {
  const { app, count, oracle, phone } = world;
  const isOverlapping = app.getProcess().context.pendingSync !== null;
  if (isOverlapping) count('overlappingSync');
  let isSynced = false;
  void startSync().then((result) => (isSynced = result));
  await app.settle();
  if (!isSynced || isOverlapping || !phone.google.isOnline || app.process === null) return isSynced;
  for (const calendarId of oracle.known.listings.keys()) {
    oracle.known.updateListing(
      calendarId,
      phone.google.getEvents(calendarId),
      phone.clock.getNowMs(),
    );
  }
  oracle.applyKnownData();
  return true;
}

type PlannedAnswer = Extract<Action, { type: 'answerRings' }>['answers'][number];

/** Waits for the next ring, for an hour at most, unless one sounds already. */
async function answerNextRing(world: World, { answer, delaySec, target }: PlannedAnswer) {
  const { alarmScheduler, clock } = world.phone;
  const nowMs = clock.getNowMs();
  const next = alarmScheduler.getEntries().find(({ fireAtMs }) => fireAtMs > nowMs);
  if (alarmScheduler.getRingingEntries().length === 0 || answer === 'none') {
    await advanceClock(world, Math.min((next?.fireAtMs ?? Infinity) - nowMs, HOUR_MS));
  }
  await advanceClock(world, delaySec * SECOND_MS);
  world.oracle.checkSound();
  if (answer === 'none' || alarmScheduler.getRingingEntries().length === 0) return;
  if (answer === 'dismissFromNotification') dismissFromNotification(world);
  else await answerInApp(world, answer, target);
}

export function syncInBackground(world: World): Promise<boolean> {
  return runSync(world, () => runBackgroundTask(world.app.getProcess().dependencies));
}

export const ROUTINE: RoutineHandlers<World> = {
  wait: (world, { durationSec }) => advanceClock(world, durationSec * SECOND_MS),
  async answerRings(world, { answers }) {
    for (const answer of answers) await answerNextRing(world, answer);
  },
  endFollowUp: (world, { target, isJoin }) => endFollowUp(world, target, isJoin),
  async syncNow(world, { isUserRequested }) {
    const { context } = await world.app.open();
    await runSync(world, () =>
      syncCalendars(context, { isUserRequested }).then(({ type }) => type === 'synced'),
    );
  },
};
