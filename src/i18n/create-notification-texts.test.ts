import { DAY_MS, HOUR_MS } from '../domain/duration';
import { createNotificationTexts } from './create-notification-texts';

const START_MS = Date.parse('2027-01-12T10:00:00+01:00');
const SUBJECT = { title: 'Review', startMs: START_MS, fireAtMs: START_MS, isTest: false };

function buildTexts(language = 'system') {
  return createNotificationTexts({
    language,
    localePreferences: { languageTags: ['en-GB'], uses24HourClock: true },
    timeZone: { getOffsetMs: () => HOUR_MS },
  });
}

test('adds the date only when the meeting starts on another day than the alarm rings', () => {
  const texts = buildTexts();

  const bodies = [START_MS, START_MS - DAY_MS].map(
    (fireAtMs) => texts.getAlarmTexts({ ...SUBJECT, fireAtMs }).body,
  );

  expect(bodies).toEqual(['Starts at 10:00', 'Starts on Tue 12 Jan at 10:00']);
});

test('names an untitled meeting in the chosen language', () => {
  expect(buildTexts('de').getAlarmTexts({ ...SUBJECT, title: '' }).title).toBe('Termin ohne Titel');
});

test('titles a test alarm as a test', () => {
  expect(buildTexts().getAlarmTexts({ ...SUBJECT, isTest: true }).title).toBe('Test alarm');
});
