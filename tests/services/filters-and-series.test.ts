import { buildGoogleEvent } from '../../dev/google/google-event';
import { HOUR_MS } from '../../src/domain/duration';
import { setAlarmOverrides } from '../../src/services/meetings/set-alarm-overrides';
import { setAlarmSwitch } from '../../src/services/meetings/set-alarm-switch';
import { parseTime, REVIEW, startMeetingDay } from '../support/meeting-day';

function buildResponse(responseStatus: string) {
  return { attendees: [{ self: true, responseStatus }] };
}

const unanswered = buildResponse('needsAction');

describe('filters', () => {
  test.each([
    ['focusTime', { eventType: 'focusTime' }, {}],
    ['fromGmail', { eventType: 'fromGmail' }, {}],
    ['allDay', { allDay: true }, {}],
    ['unansweredAtNight', { ...unanswered, startMs: parseTime('22:10') }, {}],
    ['unansweredAtNight', { ...unanswered, startMs: parseTime('Tue 07:09') }, {}],
    [
      'unansweredAtNight',
      { ...unanswered, startMs: parseTime('23:55') },
      { defaultOffsetMin: 120 },
    ],
    [
      'unansweredAtNight',
      { ...unanswered, startMs: parseTime('22:00') },
      { ringAgainAtStart: true },
    ],
    ['unanswered', unanswered, { ringUnanswered: false }],
    ['tentative', buildResponse('tentative'), { ringTentative: false }],
    ['noJoinUrl', { hangoutLink: undefined }, { requireJoinUrl: true }],
    ['keyword', {}, { silencedKeywords: ['review'] }],
  ])('gives the reason %s for %j with %j', async (reason, fields, settings) => {
    const day = await startMeetingDay({ events: [{ ...REVIEW, ...fields }], settings });
    expect(day.getStatus().phase).toEqual({ type: 'silent', reason });
  });

  test.each([
    [buildResponse('tentative'), {}],
    [{ ...unanswered, startMs: parseTime('22:09') }, {}],
    [{ ...unanswered, startMs: parseTime('Tue 07:10') }, {}],
    [{ hangoutLink: undefined }, {}],
    [buildResponse('declined'), { ringDeclined: true }],
    [{ eventType: 'focusTime' }, { ringFocusTime: true }],
    [{ eventType: 'fromGmail' }, { ringFromGmail: true }],
    [{ ...unanswered, startMs: parseTime('23:00') }, { ringUnansweredAtNight: true }],
  ])('rings %j with %j', async (fields, settings) => {
    const day = await startMeetingDay({ events: [{ ...REVIEW, ...fields }], settings });
    expect(day.getPlannedTimes()).toHaveLength(1);
  });

  test('does not let a too-soon invitation ring at night', async () => {
    const settings = { defaultOffsetMin: 1440 };
    const day = await startMeetingDay({ nowMs: parseTime('23:00'), events: [], settings });
    const startMs = parseTime('Tue 12:00');
    day.phone.google.putEvent(buildGoogleEvent({ ...REVIEW, ...unanswered, startMs }));
    await day.sync();
    expect(day.getPlannedTimes()).toEqual([]);
  });

  test("gives way to the meeting's own switch", async () => {
    const day = await startMeetingDay({ events: [{ ...REVIEW, ...buildResponse('declined') }] });
    await setAlarmSwitch(day.context, day.getMeeting(), true);
    expect(day.getPlannedTimes()).toEqual(['09:50']);
  });

  test('still applies to a meeting that was switched off and on again', async () => {
    const day = await startMeetingDay();
    await setAlarmSwitch(day.context, day.getMeeting(), false);
    await setAlarmSwitch(day.context, day.getMeeting(), true);
    day.phone.google.updateEvent('review', buildResponse('declined'));
    await day.sync();
    expect(day.getPlannedTimes()).toEqual([]);
  });
});

describe('a series offset', () => {
  async function startSeriesDay() {
    const day = await startMeetingDay({ events: [] });
    const startsMs = ['Tue 10:00', 'Wed 10:00'].map(parseTime);
    day.phone.google.addSeries({ id: 'daily', summary: 'Daily', startsMs });
    await day.sync();
    const [tuesday, wednesday] = day.getState().meetings;
    await setAlarmOverrides(day.context, tuesday.id, { offsetMin: 20 }, 'series');
    return { day, tuesday, wednesday };
  }

  test("gives way to a meeting's own offset", async () => {
    const { day, wednesday } = await startSeriesDay();
    await setAlarmOverrides(day.context, wednesday.id, { offsetMin: 0 });
    expect(day.getPlannedTimes()).toEqual(['Tue 09:40', 'Wed 10:00']);
  });

  test('replaces the own offset of the meeting on which it is chosen', async () => {
    const { day, tuesday } = await startSeriesDay();
    await setAlarmOverrides(day.context, tuesday.id, { offsetMin: 0 });
    await setAlarmOverrides(day.context, tuesday.id, { offsetMin: 15 }, 'series');
    expect(day.getPlannedTimes()).toEqual(['Tue 09:45', 'Wed 09:45']);
  });

  test('covers an occurrence that appears later', async () => {
    const { day } = await startSeriesDay();
    day.phone.google.addSeries({ id: 'daily', startsMs: [parseTime('Thu 10:00')] });
    await day.restart();
    expect(day.getPlannedTimes().at(-1)).toBe('Thu 09:40');
  });

  test('survives a split', async () => {
    const { day } = await startSeriesDay();
    day.phone.google.splitSeries('daily', parseTime('Wed 00:00'), HOUR_MS);
    await day.sync();
    expect(day.getPlannedTimes()).toEqual(['Tue 09:40', 'Wed 10:40']);
  });

  test("survives a time change, as does a meeting's own offset", async () => {
    const { day, wednesday } = await startSeriesDay();
    await setAlarmOverrides(day.context, wednesday.id, { offsetMin: 0 });
    day.phone.google.moveSeries('daily', HOUR_MS);
    await day.sync();
    expect(day.getPlannedTimes()).toEqual(['Tue 10:40', 'Wed 11:00']);
  });
});
