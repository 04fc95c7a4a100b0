import { createNamedTimeZone } from '../../../dev/fakes/create-named-time-zone';
import { createManualMeeting } from '../manual-meeting';
import { toFormValues } from './meeting-form';
import { parseMeetingForm } from './parse-meeting-form';

const timeZone = createNamedTimeZone('Europe/Berlin');
const nowMs = Date.parse('2027-01-11T09:00+01:00');

function buildTimes(date, startMinute, endMinute = null) {
  return { day: Date.parse(date) / 86_400_000, startMinute, endMinute };
}

function parseValues(patch, stored = null) {
  const times = buildTimes('2027-01-12', 930);
  const values = { title: 'Dentist', times, link: '', alarmEnabled: true, offset: null, ...patch };
  return parseMeetingForm(values, { stored, nowMs, timeZone });
}

function buildStoredMeeting(start) {
  return createManualMeeting('id', { ...parseValues({}).fields, startMs: Date.parse(start) }, 0);
}

test('converts valid input to the fields of a meeting', () => {
  const { fields } = parseValues({
    title: '  Dentist ',
    times: buildTimes('2027-01-12', 930, 975),
    link: ' meet.google.com/abc-defg-hij ',
    offset: '４５',
  });

  expect(fields).toEqual({
    title: 'Dentist',
    startMs: Date.parse('2027-01-12T15:30+01:00'),
    endMs: Date.parse('2027-01-12T16:15+01:00'),
    joinUrl: 'https://meet.google.com/abc-defg-hij',
    offsetMin: 45,
    alarmEnabled: true,
  });
});

test.each([
  ['a blank title', { title: ' \u3000\u200b' }, { title: 'editor.errors.titleRequired' }],
  ['201 characters', { title: 'a'.repeat(201) }, { title: 'editor.errors.titleTooLong' }],
  [
    'a start in the current minute',
    { times: buildTimes('2027-01-11', 540) },
    { start: 'editor.errors.startInPast' },
  ],
  [
    'a skipped start',
    { times: buildTimes('2027-03-28', 150) },
    { start: 'editor.errors.timeSkipped' },
  ],
  [
    'a skipped end',
    { times: buildTimes('2027-03-27', 1380, 1590) },
    { end: 'editor.errors.timeSkipped' },
  ],
  [
    'an end at the start',
    { times: buildTimes('2027-01-12', 930, 930) },
    { end: 'editor.errors.endNotAfterStart' },
  ],
  [
    'a link that is not http(s)',
    { link: 'ftp://example.com' },
    { link: 'editor.errors.linkInvalid' },
  ],
  [
    'an overlong link',
    { link: `https://zoom.us/j/84512093377?pwd=${'a'.repeat(9000)}` },
    { link: 'editor.errors.linkTooLong' },
  ],
  ['an offset above one day', { offset: '2000' }, { offset: 'editor.errors.offsetTooLarge' }],
])('rejects %s', (_name, patch, errors) => {
  expect(parseValues(patch)).toMatchObject({ errors, fields: null });
});

test('counts an emoji as one character', () => {
  expect(parseValues({ title: '🦷'.repeat(200) }).errors).toEqual({});
});

test('accepts an edit that keeps a start in the past', () => {
  const stored = buildStoredMeeting('2027-01-11T08:45+01:00');

  expect(parseValues(toFormValues(stored, timeZone), stored).errors).toEqual({});
});

test('rejects an edit that moves the start to another past time', () => {
  const stored = buildStoredMeeting('2027-01-11T08:45+01:00');

  const { errors } = parseValues({ times: buildTimes('2027-01-11', 530) }, stored);

  expect(errors).toEqual({ start: 'editor.errors.startInPast' });
});

test('keeps an unchanged start in the second occurrence of a repeated hour', () => {
  const stored = buildStoredMeeting('2027-10-31T02:30+01:00');

  const { fields } = parseValues(toFormValues(stored, timeZone), stored);

  expect(fields.startMs).toBe(Date.parse('2027-10-31T02:30+01:00'));
});
