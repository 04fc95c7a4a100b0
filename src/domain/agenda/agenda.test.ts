import { DAY_MS, HOUR_MS, MINUTE_MS } from '../duration';
import { NO_OVERRIDES } from '../meeting';
import { DEFAULT_SETTINGS } from '../settings';
import { buildAgenda } from './build-agenda';
import { buildListItems } from './build-list-items';
import { getDayRange } from './get-day-range';
import { searchAgenda } from './search-agenda';

const NOW_MS = Date.parse('2027-01-11T09:00+09:00');
const TODAY = Date.parse('2027-01-11') / DAY_MS;
const TOKYO = { getOffsetMs: () => 9 * HOUR_MS };

function buildMeeting(title, fields = {}) {
  const times = { startMs: NOW_MS + HOUR_MS, endMs: null, allDay: false };
  return {
    ...NO_OVERRIDES,
    ...times,
    id: title,
    title,
    seriesKey: null,
    alarmGeneration: 0,
    ...fields,
  };
}

function buildInputs(meetings, settings = {}) {
  return {
    meetings,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    seriesOverrides: new Map(),
    alarmInstances: new Map(),
    timeZone: TOKYO,
    nowMs: NOW_MS,
  };
}

function searchIds(inputs, query, filter = 'all') {
  return searchAgenda(buildAgenda(inputs), query, filter).map(({ meetingId }) => meetingId);
}

describe('buildAgenda', () => {
  test('puts an all-day meeting before the timed meetings of its day', () => {
    const early = buildMeeting('Early', { startMs: Date.parse('2027-01-12T07:00+09:00') });
    const holiday = buildMeeting('Holiday', { startMs: Date.parse('2027-01-12'), allDay: true });

    expect(searchIds(buildInputs([early, holiday]), '')).toEqual(['Holiday', 'Early']);
  });

  test('lists a meeting that began on an earlier day under today', () => {
    const meeting = buildMeeting('Shift', { startMs: NOW_MS - DAY_MS, endMs: NOW_MS + HOUR_MS });

    expect(buildAgenda(buildInputs([meeting])).entries[0].position.day).toBe(TODAY);
  });

  test('reuses the entry of a meeting that was read again unchanged', () => {
    const previous = buildAgenda(buildInputs([buildMeeting('Review')]));

    const agenda = buildAgenda(buildInputs([buildMeeting('Review')]), previous);

    expect(agenda.entries[0]).toBe(previous.entries[0]);
  });

  test('searches the new title after a rename', () => {
    const previous = buildAgenda(buildInputs([buildMeeting('Review')]));

    const agenda = buildAgenda(buildInputs([buildMeeting('Demo', { id: 'Review' })]), previous);

    expect(searchAgenda(agenda, 'demo', 'all')).toHaveLength(1);
  });
});

test('counts an end at midnight as the day before it', () => {
  const meeting = buildMeeting('Party', { endMs: Date.parse('2027-01-12T00:00+09:00') });

  expect(getDayRange(meeting, TOKYO)).toEqual({ firstDay: TODAY, lastDay: TODAY });
});

test('heads each day and marks its first and last rows', () => {
  const positions = [1, 1, 2].map((day, index) => ({ meetingId: `m${index}`, day }));

  expect(buildListItems(positions)).toMatchObject([
    { type: 'day', day: 1 },
    { meetingId: 'm0', isFirst: true, isLast: false },
    { meetingId: 'm1', isFirst: false, isLast: true },
    { type: 'day', day: 2 },
    { meetingId: 'm2', isFirst: true, isLast: true },
  ]);
});

describe('searchAgenda', () => {
  const titles = ['Réunion d’équipe', '100% plan', 'api_review', '季度规划会议'];
  const inputs = buildInputs(titles.map((title) => buildMeeting(title)));

  test.each([
    ['ignores case, accents and surrounding spaces', '  REUNION ', ['Réunion d’équipe']],
    ['matches words in any order', "d'equipe reu", ['Réunion d’équipe']],
    ['treats % as text', '%', ['100% plan']],
    ['treats _ as text', '_', ['api_review']],
    ['treats a regular expression as text', '.*', []],
    ['matches inside Chinese text', '规划', ['季度规划会议']],
    ['matches everything for a blank query', '   ', titles],
  ])('%s', (_rule, query, expectedIds) => {
    expect(searchIds(inputs, query)).toEqual(expectedIds);
  });

  test('filters by the own switch while all alarms are off', () => {
    const meetings = [buildMeeting('On'), buildMeeting('Off', { alarmEnabled: false })];

    expect(searchIds(buildInputs(meetings, { allAlarmsEnabled: false }), '', 'alarmOff')).toEqual([
      'Off',
    ]);
  });

  // Counts work instead of time, which is too noisy to assert on.
  test.each([500, 5000])('reads each of %i normalized titles once, and no meeting', (count) => {
    const meetings = Array.from({ length: count }, (_, index) =>
      buildMeeting(`Review ${index}`, { startMs: NOW_MS + (index + 10) * MINUTE_MS }),
    );
    const agenda = buildAgenda(buildInputs(meetings));
    const readCounts = {};
    const countRead = (entry, key) => {
      readCounts[key] = (readCounts[key] ?? 0) + 1;
      return entry[key];
    };
    const entries = agenda.entries.map((entry) => new Proxy(entry, { get: countRead }));

    searchAgenda({ ...agenda, entries }, 'review', 'alarmOn');

    expect(readCounts).toEqual({ status: count, normalizedTitle: count, position: count });
  });
});
