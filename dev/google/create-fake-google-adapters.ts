import type { GoogleAdapters } from '../../src/adapters/google/create-google-adapters';
import { createGoogleCalendarSource } from '../../src/adapters/google/create-google-calendar-source';
import { GoogleAuthClient } from '../../src/adapters/google/google-auth-client';
import type { Clock } from '../../src/ports/clock';
import type { FakeGoogle } from './fake-google';

/**
 * Connects the real adapters to `google`. A second call models a process restart: the tokens
 * persist in `google.tokenStore`. `isConfigured: false` models a build without a client id.
 */
export function createFakeGoogleAdapters(
  google: FakeGoogle,
  clock: Clock,
  { isConfigured = true } = {},
): GoogleAdapters {
  const authClient = new GoogleAuthClient({
    oauthProvider: isConfigured ? google.oauth : null,
    tokenStore: google.tokenStore,
    clock,
  });
  const calendarSource = createGoogleCalendarSource({ fetch: google.fetch, authClient, clock });
  return { authClient, calendarSource };
}
