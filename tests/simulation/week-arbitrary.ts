import * as fc from 'fast-check';

import { DISMISS_MODES } from '../../src/domain/settings';

const { boolean, constant, constantFrom, integer, nat, oneof, option, record } = fc;

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createAction<const Type extends string, Fields>(
  weight: number,
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = record(fields).map((values) => ({ type, ...(values as Fields) }));
  return { weight, arbitrary };
}

const timeZone = constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
);
/** An index into the upcoming meetings, mostly of one that is ringing or rings soon. */
const target = oneof(nat(1), nat(3), nat(30));
const startsInMin = oneof(integer({ min: -20, max: 40 }), nat(120), nat(300), nat(1440));
const shiftMin = constantFrom(-150, -60, -15, 0, 5, 30, 150);
const moveMin = constantFrom(-1440, -60, -30, -5, 5, 30, 60, 1440);
const offsetMin = constantFrom(0, 1, 5, 10, 15, 30, 31, 60, 120, 1440);
const response = constantFrom(
  'accepted',
  'accepted',
  'accepted',
  'tentative',
  'needsAction',
  'declined',
);
const mostlyTrue = constantFrom(true, true, true, false);
const mostlyFalse = mostlyTrue.map((value) => !value);
const invitation = {
  startsInMin,
  response,
  hasLink: mostlyTrue,
  calendars: constantFrom('primary', 'primary', 'team', 'both', 'both'),
};

const addEvents = createAction(6, 'addEvents', {
  /** The minutes from `startsInMin` to the start of each event. */
  gapsMin: fc.array(
    nat(16).map((index) => index * 15),
    { minLength: 4, maxLength: 14 },
  ),
  ...invitation,
  isFocusTime: nat(9).map((value) => value === 9),
});
const addSeries = createAction(5, 'addSeries', {
  ...invitation,
  count: constantFrom(3, 5, 7, 10, 20),
});
const googleEdit = oneof(
  addEvents,
  addSeries,
  createAction(4, 'moveEvent', { target, moveMin }),
  createAction(2, 'cancelEvent', { target, isPrimaryOnly: boolean() }),
  createAction(2, 'respondToEvent', { target, response }),
  createAction(1, 'renameEvent', { target, suffix: constantFrom('review', 'lunch') }),
  createAction(3, 'moveSeries', { target, shiftMin, isSplit: boolean() }),
);

const settingsPatch = oneof(
  record({ defaultOffsetMin: offsetMin }),
  record({ ringAgainAtStart: mostlyTrue }),
  record({ repeatUntilDismissed: mostlyTrue }),
  record({ allAlarmsEnabled: mostlyTrue }),
  record({ dismissMode: constantFrom('tap', ...DISMISS_MODES) }),
  record({ snoozeMin: constantFrom(1, 5, 30), snoozeMax: nat(4) }),
  record({ ringDeclined: boolean(), ringFocusTime: boolean(), ringUnansweredAtNight: boolean() }),
  record({ ringTentative: mostlyTrue, ringUnanswered: mostlyTrue }),
  record({ requireJoinUrl: mostlyFalse, silencedKeywords: fc.subarray(['lunch']) }),
);
const overridePatch = oneof(
  record({ alarmEnabled: option(boolean()) }),
  record({ offsetMin: option(offsetMin) }),
  record({ snoozeCountOverride: option(nat(3)) }),
);
const manualFields = {
  startsInMin,
  offsetMin: option(offsetMin, { freq: 2 }),
  alarmEnabled: mostlyTrue,
};
const userAction = oneof(
  createAction(8, 'updateSettings', { patch: settingsPatch }),
  createAction(8, 'setOverrides', {
    target,
    patch: overridePatch,
    scope: constantFrom('meeting', 'series'),
  }),
  createAction(2, 'pauseAlarms', { durationMin: constantFrom(20, 60, 60, 600) }),
  createAction(4, 'resumeAlarms', {}),
  createAction(3, 'toggleAllAlarms', { offMin: nat(20) }),
  createAction(6, 'addManualMeeting', manualFields),
  createAction(2, 'editManualMeeting', { target, ...manualFields, keepsStart: boolean() }),
  createAction(1, 'deleteManualMeeting', { target }),
  createAction(4, 'setTeamCalendar', { isEnabled: mostlyTrue }),
  createAction(1, 'disconnectAccount', {}),
  createAction(12, 'connectAccount', {}),
);

const httpFault = constantFrom(
  ...([
    'unauthorized',
    'rateLimitExceeded',
    'insufficientPermissions',
    'notFound',
    'gone',
  ] as const),
  ...(['tooManyRequests', 'serverError', 'serviceUnavailable', 'badGateway'] as const),
  ...(['timeout', 'network', 'truncated', 'html', 'wrongKind'] as const),
);
const fault = oneof(
  createAction(12, 'queueHttpFault', {
    fault: httpFault,
    afterRequests: nat(3),
    count: constantFrom(1, 1, 2, 5),
  }),
  createAction(1, 'recoverSync', {}),
  createAction(1, 'revokeGrant', {}),
  createAction(1, 'expireSyncTokens', {}),
  createAction(1, 'failTokenRefresh', {}),
  createAction(4, 'setOnline', { isOnline: mostlyTrue }),
  createAction(4, 'setLatency', {
    latencyMs: constantFrom(0, 0, 700, 5000),
    pageSize: constantFrom(7, 20, 250),
  }),
  createAction(4, 'reboot', { offMin: oneof(nat(45), nat(300)) }),
  createAction(2, 'setTimeZone', { timeZone }),
  createAction(4, 'shiftClock', {
    isCorrected: boolean(),
    shiftMin: constantFrom(-1440, -60, -10, -1, 1, 10, 60, 1440),
  }),
  createAction(1, 'setPermissions', { isGranted: constant(false) }),
  createAction(8, 'setPermissions', { isGranted: constant(true) }),
);

const answer = constantFrom(
  'dismiss',
  'dismissFromNotification',
  'snooze',
  'snooze',
  'join',
  'none',
);
const routine = oneof(
  createAction(12, 'answerRings', {
    answers: fc.array(record({ answer, delaySec: constantFrom(0, 5, 20, 50, 200), target }), {
      minLength: 1,
      maxLength: 5,
    }),
  }),
  createAction(10, 'wait', {
    durationSec: oneof(nat(20), nat(1800), nat(6 * 3600), nat(36 * 3600)),
  }),
  createAction(3, 'endFollowUp', { target, isJoin: boolean() }),
  createAction(2, 'syncNow', { isUserRequested: boolean() }),
);

const step = record({
  action: oneof(
    { weight: 5, arbitrary: googleEdit },
    { weight: 4, arbitrary: userAction },
    { weight: 3, arbitrary: fault },
    { weight: 6, arbitrary: routine },
  ),
  /** Ends the process at the port call with this index, counted from the start of the step. */
  kill: oneof(
    { weight: 5, arbitrary: constant(null) },
    {
      weight: 1,
      arbitrary: record({ callIndex: oneof(nat(3), nat(16)), isAfterEffect: boolean() }),
    },
  ),
  /** Whether the OS runs the background task after the action. */
  hasBackgroundTask: boolean(),
  /** Where the user leaves the app after the step. */
  exit: constantFrom('foreground', 'background', 'closed'),
});

export const weekArbitrary = record({
  /** All but the first precede a daylight-saving change of one of the zones by a few days. */
  startDate: constantFrom('2027-01-11', '2027-03-12', '2027-03-26', '2027-04-02', '2027-10-29'),
  timeZone,
  initialSettings: record({
    defaultOffsetMin: offsetMin,
    ringAgainAtStart: mostlyTrue,
    dismissMode: constantFrom('tap', 'slide'),
  }),
  initialEdits: fc.array(oneof(addEvents.arbitrary, addSeries.arbitrary), {
    minLength: 3,
    maxLength: 8,
  }),
  steps: fc.array(step, { minLength: 80, maxLength: 80 }),
});

export type Week = ValueOf<typeof weekArbitrary>;
export type Step = ValueOf<typeof step>;
export type Action = Step['action'];

/** One function for each action of `Arbitrary`. */
type Handlers<Arbitrary, World> = {
  [Case in ValueOf<Arbitrary> & { type: string } as Case['type']]: (
    world: World,
    action: Case,
  ) => unknown;
};
export type GoogleEditHandlers<World> = Handlers<typeof googleEdit, World>;
export type UserActionHandlers<World> = Handlers<typeof userAction, World>;
export type FaultHandlers<World> = Handlers<typeof fault, World>;
export type RoutineHandlers<World> = Handlers<typeof routine, World>;
