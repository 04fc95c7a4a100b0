import type { GoogleAdapters } from '../../src/adapters/google/create-google-adapters';
import { DAY_MS, HOUR_MS } from '../../src/domain/duration';
import { FakeClock } from '../fakes/fake-clock';
import { createFakeGoogleAdapters } from './create-fake-google-adapters';
import { FakeGoogle } from './fake-google';
import { buildGoogleEvent } from './google-event';

export const NOW_MS = Date.parse('2027-01-11T08:00:00Z');
export const SNAPSHOT_WINDOW = { fromMs: NOW_MS - DAY_MS, untilMs: NOW_MS + 30 * DAY_MS };

interface GoogleFixture extends GoogleAdapters {
  google: FakeGoogle;
  clock: FakeClock;
}

/** For tests of the adapters and the fake. The events have the ids `event-0`, `event-1`, ... */
export function createGoogleFixture(eventCount = 0): GoogleFixture {
  const clock = new FakeClock(NOW_MS);
  const google = new FakeGoogle(clock);
  for (let index = 0; index < eventCount; index += 1) {
    google.putEvent(buildGoogleEvent({ id: `event-${index}`, startMs: NOW_MS + HOUR_MS }));
  }
  return { google, clock, ...createFakeGoogleAdapters(google, clock) };
}

export async function createSignedInFixture(eventCount = 0): Promise<GoogleFixture> {
  const fixture = createGoogleFixture(eventCount);
  await fixture.authClient.signIn();
  return fixture;
}
