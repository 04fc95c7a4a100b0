import type { SqlJsStatic } from 'sql.js';

import { createScenarioPhone } from '../../dev/create-scenario-phone';
import type { FakePhone } from '../../dev/fake-phone';
import { AppDriver } from './app-driver';
import { FAULTS } from './faults';
import { GOOGLE_EDITS } from './google-edits';
import { checkAppData } from './oracle/check-app-data';
import { Oracle } from './oracle/oracle';
import type { ReportViolation, Violation } from './oracle/violation';
import { ROUTINE, syncInBackground } from './routine';
import { USER_ACTIONS } from './user-actions';
import type { Action, Step, Week } from './week-arbitrary';
import { getEntryRecordId, TEAM_CALENDAR_ID, type World } from './world';

export interface WeekResult {
  /** The first violation, at which the week stops. */
  violation: Violation | null;
  /** The time and content of each step that ran, and of each ring. */
  trace: string[];
  /** The simulated time that the steps took. */
  durationMs: number;
  ringCount: number;
  exemptRingCount: number;
  eventCounts: Map<string, number>;
}

function createFixedStep(action: Action): Step {
  return { action, kill: null, hasBackgroundTask: true, exit: 'closed' };
}

const FIRST_STEPS = [createFixedStep({ type: 'connectAccount' })];

/** These let every remaining alarm come due, so that each expectation is checked. */
const LAST_STEPS = [
  createFixedStep({ type: 'setPermissions', isGranted: true }),
  createFixedStep({ type: 'resumeAlarms' }),
  createFixedStep({ type: 'recoverSync' }),
  ...[1, 2, 3, 4, 15].map((dayCount) =>
    createFixedStep({ type: 'wait', durationSec: dayCount * 86_400 }),
  ),
];

const HANDLERS = { ...GOOGLE_EDITS, ...USER_ACTIONS, ...FAULTS, ...ROUTINE };

function runAction(world: World, action: Action): unknown {
  const handler = HANDLERS[action.type] as (world: World, action: Action) => unknown;
  return handler(world, action);
}

function createWorld(phone: FakePhone, result: WeekResult, log: (line: string) => void): World {
  const { alarmScheduler, clock } = phone;
  const count = (name: string) => {
    result.eventCounts.set(name, (result.eventCounts.get(name) ?? 0) + 1);
  };
  const report: ReportViolation = (check, detail) => {
    if (result.violation === null) log(`VIOLATION ${check}`);
    result.violation ??= { check, detail };
  };
  const getSoundingIds = () => new Set(alarmScheduler.getRingingEntries().map(getEntryRecordId));
  const oracle = new Oracle(clock, getSoundingIds, report);
  phone.logger.listeners.add(({ message, error }) => report('loggedError', `${message}: ${error}`));
  alarmScheduler.onRingingChanged((entries) => {
    for (const { alarmId } of alarmScheduler.rings.splice(0)) {
      const entry = entries.find((ringing) => ringing.alarmId === alarmId);
      result.ringCount += 1;
      log(`ring ${entry?.title} ${alarmId.slice(alarmId.indexOf('_') + 1)}`);
      oracle.checkRing(entry ? getEntryRecordId(entry) : alarmId);
    }
  });
  const app = new AppDriver(phone, oracle, count);
  return { phone, app, oracle, count, meetingSerial: 0, seriesShiftsMs: new Map() };
}

async function runStep(world: World, step: Step): Promise<void> {
  const { app, oracle, phone } = world;
  const { action, kill, hasBackgroundTask, exit } = step;
  app.setKill(kill);
  await runAction(world, action);
  await app.settle();
  if (hasBackgroundTask) await syncInBackground(world);
  await phone.clock.advance(0);
  await app.settle();
  oracle.checkSound();
  if (app.process !== null) checkAppData(oracle, app.process.context.store.getState());
  if (exit === 'closed') app.close();
  if (exit === 'background') phone.appLifecycle.setForeground(false);
}

/** Runs `week` on a new phone, with the real services and database, until the first violation. */
export async function simulateWeek(sqlJs: SqlJsStatic, week: Week): Promise<WeekResult> {
  const nowMs = Date.parse(`${week.startDate}T08:00:00Z`);
  const phone = await createScenarioPhone(sqlJs, {
    nowMs,
    timeZone: week.timeZone,
    settings: week.initialSettings,
  });
  const result: WeekResult = {
    violation: null,
    trace: [],
    durationMs: 0,
    ringCount: 0,
    exemptRingCount: 0,
    eventCounts: new Map(),
  };
  const log = (line: string) => {
    result.trace.push(`${new Date(phone.clock.getNowMs()).toISOString().slice(5, 19)} ${line}`);
  };
  const world = createWorld(phone, result, log);
  Object.assign(world.oracle.known.settings, week.initialSettings);
  phone.google.addCalendar({ id: TEAM_CALENDAR_ID, summary: 'Team', accessRole: 'reader' });
  for (const edit of week.initialEdits) runAction(world, edit);

  for (const step of [...FIRST_STEPS, ...week.steps, ...LAST_STEPS]) {
    if (result.violation !== null) break;
    log(JSON.stringify(step));
    await runStep(world, step);
  }

  for (const { fault, query } of phone.google.requests) {
    if (fault !== null) world.count(`http.${fault}`);
    if (fault !== null && 'pageToken' in query) world.count('httpFaultBetweenPages');
  }
  result.durationMs = phone.clock.getNowMs() - nowMs;
  const timeZone = phone.clock.getTimeZone();
  if (timeZone.getOffsetMs(nowMs) !== timeZone.getOffsetMs(phone.clock.getNowMs())) {
    world.count('daylightSavingChange');
  }
  result.exemptRingCount = world.oracle.exemptRingCount;
  phone.dispose();
  return result;
}
