import type { SqlJsStatic } from 'sql.js';

import { DEVICE_CONDITION_IDS, PERMISSION_IDS } from '../src/domain/device-status';
import { MINUTE_MS } from '../src/domain/duration';
import { getServiceContext } from '../src/get-service-context';
import { saveMeeting } from '../src/services/meetings/save-meeting';
import { connectCalendar } from '../src/services/sync/connect-calendar';
import { updateSettings } from '../src/services/update-settings';
import { FakePhone } from './fake-phone';
import { FakeClock } from './fakes/fake-clock';
import { buildGoogleEvent } from './google/google-event';
import { loadSampleCalendar } from './google/sample-calendar';
import type { Scenario, ScenarioStart } from './scenario';

const DEFAULT_NOW_MS = Date.parse('2027-01-11T09:00:00+01:00');
/** The sample's first meeting starts 6 minutes after the instant for which it is loaded. */
const SAMPLE_START_IN_MIN = 30 - 6;

function getStartMs({ clock }: FakePhone, start: ScenarioStart): number {
  if ('startMs' in start) return start.startMs;
  return (Math.floor(clock.getNowMs() / MINUTE_MS) + start.startsInMin) * MINUTE_MS;
}

function configureDevice(phone: FakePhone, scenario: Scenario): void {
  const { platform = 'android', isOnboarded = true, permissions, conditions } = scenario;
  const { languageTag = 'en-GB', uses24HourClock = true, isSignInConfigured = true } = scenario;
  const { permissionManager } = phone;
  phone.isSignInConfigured = isSignInConfigured;
  phone.deviceLocale.setPreferences({ languageTags: [languageTag], uses24HourClock });
  permissionManager.setPlatform(platform);
  if (isOnboarded) permissionManager.grantAll();
  for (const id of PERMISSION_IDS) {
    if (permissions?.[id]) permissionManager.setPermission(id, permissions[id]);
  }
  for (const id of DEVICE_CONDITION_IDS) {
    if (conditions?.[id]) permissionManager.setCondition(id, conditions[id]);
  }
}

function fillCalendar(phone: FakePhone, { hasSampleCalendar, events = [] }: Scenario): void {
  const { google, clock } = phone;
  if (hasSampleCalendar) {
    const atMs = getStartMs(phone, { startsInMin: SAMPLE_START_IN_MIN });
    loadSampleCalendar(google, atMs, clock.getTimeZone());
  }
  events.forEach((event, index) => {
    const { startsInMin: _startsInMin, ...fields } = { startsInMin: 0, ...event };
    const startMs = getStartMs(phone, event);
    google.putEvent(buildGoogleEvent({ id: `event-${index + 1}`, ...fields, startMs }));
  });
}

/** Writes the data through the real services, in a process that then ends. */
async function seedAppData(phone: FakePhone, scenario: Scenario): Promise<void> {
  const { isOnboarded = true, settings, meetings = [], events, hasSampleCalendar } = scenario;
  const { isSignedIn = isOnboarded && (events !== undefined || hasSampleCalendar) } = scenario;
  const context = getServiceContext(phone.startProcess());
  await updateSettings(context, { isOnboarded, ...settings });
  if (isSignedIn) {
    const result = await connectCalendar(context);
    if (result.type !== 'connected') {
      throw new Error(`The scenario could not sign in: ${JSON.stringify(result)}`);
    }
  }
  for (const meeting of meetings) {
    const { title, durationMin, joinUrl = null, offsetMin = null, alarmEnabled = true } = meeting;
    const startMs = getStartMs(phone, meeting);
    const endMs = durationMin === undefined ? null : startMs + durationMin * MINUTE_MS;
    await saveMeeting(context, { title, startMs, endMs, joinUrl, offsetMin, alarmEnabled });
  }
  await phone.process.waitUntilIdle();
  phone.endProcess();
}

/** Returns a phone in the state that `scenario` describes, with the app not running. */
export async function createScenarioPhone(
  sqlJs: SqlJsStatic,
  scenario: Scenario,
): Promise<FakePhone> {
  const clock = new FakeClock(scenario.nowMs ?? DEFAULT_NOW_MS, scenario.timeZone);
  const phone = new FakePhone(sqlJs, clock, scenario.randomSeed);
  configureDevice(phone, scenario);
  fillCalendar(phone, scenario);
  const { isOnboarded = true, isSignedIn, settings, meetings } = scenario;
  // A first launch finds an empty database file.
  if (isOnboarded || isSignedIn || settings || meetings) await seedAppData(phone, scenario);
  phone.setOnline(scenario.isOnline ?? true);
  phone.isDatabaseFailing = scenario.isDatabaseFailing ?? false;
  return phone;
}
