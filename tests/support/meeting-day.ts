import type { Scenario } from '../../dev/scenario';
import { getAlarmStatus } from '../../src/domain/alarms/get-alarm-status';
import { getRingingMeetings } from '../../src/domain/alarms/get-ringing-meetings';
import { dismissAlarms, snoozeAlarms } from '../../src/services/alarms/answer-alarms';
import { joinMeeting } from '../../src/services/alarms/join-meeting';
import { syncCalendars } from '../../src/services/sync/sync-calendars';
import { createTestPhone } from './create-test-phone';
import { startServices } from './start-services';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONDAY_MS = Date.parse('2027-01-11T00:00:00+01:00');
const DAY_MS = 86_400_000;

/** Parses `09:50`, `09:50:30` or `Tue 09:50`: Berlin time in the week of Monday 2027-01-11. */
export function parseTime(text: string) {
  const [time = '', weekday = 'Mon'] = text.split(' ').reverse();
  return MONDAY_MS + WEEKDAYS.indexOf(weekday) * DAY_MS + Date.parse(`1970-01-01T${time}Z`);
}

/** The inverse of `parseTime`. It omits Monday and zero seconds. */
export function formatTime(atMs: number) {
  const dayIndex = Math.floor((atMs - MONDAY_MS) / DAY_MS);
  const time = new Date(atMs - MONDAY_MS).toISOString().slice(11, 19).replace(/:00$/, '');
  return dayIndex === 0 ? time : `${WEEKDAYS[dayIndex] ?? `Day ${dayIndex}`} ${time}`;
}

export const REVIEW = {
  id: 'review',
  summary: 'Review',
  startMs: parseTime('10:00'),
  hangoutLink: 'https://meet.google.com/abc-defg-hij',
};

/**
 * Starts the services at 09:00 on Monday and returns the user's actions on them. By default the
 * calendar holds `REVIEW` at 10:00 and the offset is 10 minutes.
 */
export async function startMeetingDay(scenario: Scenario = {}) {
  const settings = { defaultOffsetMin: 10, ...scenario.settings };
  const phone = await createTestPhone({ events: [REVIEW], ...scenario, settings });
  const day = {
    phone,
    context: await startServices(phone),
    getState: () => day.context.store.getState(),
    getTitles: () => day.getState().meetings.map(({ title }) => title),
    getMeeting(title = 'Review') {
      const meeting = day.getState().meetings.find((candidate) => candidate.title === title);
      if (meeting === undefined) throw new Error(`No meeting has title ${title}`);
      return meeting;
    },
    getStatus: (title?: string) => getAlarmStatus(day.getMeeting(title), day.getState()),
    getRinging: () => getRingingMeetings({ ...day.getState(), nowMs: phone.clock.getNowMs() }),
    getRingingIds: () => day.getRinging().map(({ meetingId }) => meetingId),
    /** The start of every ring so far. */
    getRingTimes: () => phone.alarmScheduler.rings.map(({ atMs }) => formatTime(atMs)),
    /** The alarms that the OS holds. */
    getPlannedTimes: () =>
      phone.alarmScheduler.getEntries().map(({ fireAtMs }) => formatTime(fireAtMs)),
    /** The titles for which the speaker is playing. */
    getSoundingTitles: () => phone.alarmScheduler.getRingingEntries().map(({ title }) => title),
    advanceTo: (time: string) => phone.clock.advance(parseTime(time) - phone.clock.getNowMs()),
    dismiss: () => dismissAlarms(day.context, day.getRingingIds()),
    snooze: () => snoozeAlarms(day.context, day.getRingingIds()),
    join(title?: string) {
      const { id, joinUrl } = day.getMeeting(title);
      return joinMeeting(day.context, { id, joinUrl: joinUrl ?? '' }, day.getRingingIds());
    },
    sync: () => syncCalendars(day.context),
    async restart() {
      day.context = await startServices(phone);
    },
  };
  return day;
}
