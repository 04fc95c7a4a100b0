import { MINUTE_MS } from '../../src/domain/duration';
import type { Settings } from '../../src/domain/settings';
import { deleteMeeting, saveMeeting } from '../../src/services/meetings/save-meeting';
import { setAlarmOverrides } from '../../src/services/meetings/set-alarm-overrides';
import { disconnectCalendar } from '../../src/services/remove-data';
import type { ServiceContext } from '../../src/services/service-context';
import { connectCalendar } from '../../src/services/sync/connect-calendar';
import { setCalendarEnabled } from '../../src/services/sync/set-calendar-enabled';
import { updateSettings } from '../../src/services/update-settings';
import { answerInApp } from './answer-rings';
import type { AppProcess } from './app-driver';
import { getMeetingKey } from './oracle/known-data';
import { advanceClock } from './routine';
import type { UserActionHandlers } from './week-arbitrary';
import { getStartMs, JOIN_URL, selectUpcoming, TEAM_CALENDAR_ID, type World } from './world';

/** The ring screen covers every other screen, so the user dismisses it first. */
async function openScreen(world: World): Promise<AppProcess> {
  await world.app.open();
  if (world.oracle.getSoundingIds().size > 0) await answerInApp(world, 'dismiss');
  return world.app.open();
}

/** `change` tells the oracle, then calls the service. A call that is killed never settles. */
async function makeChange(world: World, change: (context: ServiceContext) => unknown) {
  const { context } = await openScreen(world);
  world.app.hasUnappliedChange = true;
  void change(context);
  await world.app.settle();
}

function changeSettings(world: World, patch: Partial<Settings>) {
  const { known } = world.oracle;
  return makeChange(world, (context) => {
    known.settings = { ...known.settings, ...patch };
    return updateSettings(context, patch);
  });
}

function findMeetingId({ store }: ServiceContext, key: string) {
  return store.getState().meetings.find(({ title }) => getMeetingKey(title) === key)?.id;
}

function saveManualMeeting(
  world: World,
  { key, startMs }: { key: string; startMs: number },
  { offsetMin, alarmEnabled }: { offsetMin: number | null; alarmEnabled: boolean },
) {
  const { clock, known } = world.oracle;
  return makeChange(world, (context) => {
    const meeting = { key, title: key, startMs, response: null, eventType: 'default' };
    known.manualMeetings.set(key, { ...meeting, hasLink: true });
    known.setOverrides(key, { offsetMin, alarmEnabled }, 'meeting', clock.getNowMs());
    const fields = { title: key, startMs, endMs: null, joinUrl: JOIN_URL, offsetMin, alarmEnabled };
    return saveMeeting(context, fields, findMeetingId(context, key));
  });
}

async function changeAccount(world: World, change: (context: ServiceContext) => Promise<unknown>) {
  const process = await openScreen(world);
  if (process.isAccountBusy) return;
  process.isAccountBusy = true;
  void change(process.context).then(() => (process.isAccountBusy = false));
  await world.app.settle();
}

export const USER_ACTIONS: UserActionHandlers<World> = {
  updateSettings: (world, { patch }) => changeSettings(world, patch),
  pauseAlarms: (world, { durationMin }) =>
    changeSettings(world, { pausedUntilMs: getStartMs(world, 0) + durationMin * MINUTE_MS }),
  resumeAlarms: (world) => changeSettings(world, { pausedUntilMs: null, allAlarmsEnabled: true }),
  async toggleAllAlarms(world, { offMin }) {
    await changeSettings(world, { allAlarmsEnabled: false });
    await advanceClock(world, offMin * MINUTE_MS);
    await changeSettings(world, { allAlarmsEnabled: true });
  },
  setOverrides(world, { target, patch, scope }) {
    const { clock, known } = world.oracle;
    return makeChange(world, (context) => {
      const meeting = selectUpcoming(world, known.getMeetings().values(), target);
      if (meeting === undefined) return undefined;
      known.setOverrides(meeting.key, patch, scope, clock.getNowMs());
      return setAlarmOverrides(context, findMeetingId(context, meeting.key) ?? '', patch, scope);
    });
  },
  addManualMeeting(world, action) {
    const key = `m${++world.meetingSerial}`;
    const startMs = getStartMs(world, Math.abs(action.startsInMin) + 5);
    return saveManualMeeting(world, { key, startMs }, action);
  },
  editManualMeeting(world, action) {
    const meeting = selectUpcoming(
      world,
      world.oracle.known.manualMeetings.values(),
      action.target,
    );
    if (meeting === undefined) return undefined;
    const startMs = action.keepsStart ? meeting.startMs : getStartMs(world, action.startsInMin);
    return saveManualMeeting(world, { key: meeting.key, startMs }, action);
  },
  deleteManualMeeting(world, { target }) {
    const { manualMeetings } = world.oracle.known;
    return makeChange(world, (context) => {
      const meeting = selectUpcoming(world, manualMeetings.values(), target);
      if (meeting === undefined) return undefined;
      manualMeetings.delete(meeting.key);
      return deleteMeeting(context, findMeetingId(context, meeting.key) ?? '');
    });
  },
  setTeamCalendar(world, { isEnabled }) {
    const { known } = world.oracle;
    return makeChange(world, (context) => {
      if (known.listings.size === 0) return undefined;
      if (isEnabled) known.enableCalendar(TEAM_CALENDAR_ID);
      else known.listings.delete(TEAM_CALENDAR_ID);
      return setCalendarEnabled(context, TEAM_CALENDAR_ID, isEnabled);
    });
  },
  connectAccount: (world) => changeAccount(world, connectCalendar),
  async disconnectAccount(world) {
    const { app, count, oracle } = world;
    await changeAccount(world, (context) => {
      if (context.pendingSync !== null) count('disconnectDuringSync');
      app.accountVersion += 1;
      app.hasUnappliedChange = true;
      oracle.disconnectAccount();
      return disconnectCalendar(context);
    });
    if (app.process !== null) return;
    // After a kill the account may still be listed, and the user presses Disconnect again.
    const { context } = await app.open();
    app.accountVersion += 1;
    oracle.disconnectAccount();
    const process = app.getProcess();
    process.isAccountBusy = true;
    void disconnectCalendar(context).then(() => (process.isAccountBusy = false));
  },
};
