import { flushPromises } from '../../../dev/fakes/flush-promises';
import { createFakeGoogleAdapters } from '../../../dev/google/create-fake-google-adapters';
import {
  createGoogleFixture,
  createSignedInFixture,
  NOW_MS,
} from '../../../dev/google/create-google-fixture';
import { HOUR_MS, MINUTE_MS } from '../../domain/duration';

const FIRST_TOKEN = 'fake-access-token-1';
const SECOND_TOKEN = 'fake-access-token-2';
const getOutcome = (promise) => promise.catch((error) => error.code);

describe('signIn', () => {
  test('stores the tokens in format version 1', async () => {
    const { google, authClient } = createGoogleFixture();
    expect(await authClient.signIn()).toBe('signedIn');
    expect(JSON.parse(google.tokenStore.value)).toEqual({
      version: 1,
      accessToken: FIRST_TOKEN,
      refreshToken: 'fake-refresh-token-1',
      expiresAtMs: NOW_MS + HOUR_MS,
    });
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['accessDenied', 'accessDenied'],
    ['scopeMissing', 'accessDenied'],
    ['noBrowser', 'noBrowser'],
    ['misconfigured', 'misconfigured'],
    ['network', 'network'],
  ])('reports the outcome %s as %s and keeps the previous tokens', async (outcome, expected) => {
    const { google, authClient } = await createSignedInFixture();
    google.setNextSignInOutcome(outcome);
    expect(await getOutcome(authClient.signIn())).toBe(expected);
    expect(await authClient.getAccessToken()).toBe(FIRST_TOKEN);
  });

  test('fails if the tokens cannot be stored', async () => {
    const { google, authClient } = createGoogleFixture();
    google.setTokenStoreFailing(true);
    expect(await getOutcome(authClient.signIn())).toBe('tokenStorage');
  });

  test('does not revoke the previous grant', async () => {
    const { google, authClient } = await createSignedInFixture();
    await authClient.signIn();
    expect(google.oauth.isAccessTokenValid(await authClient.getAccessToken())).toBe(true);
  });
});

describe('getAccessToken', () => {
  test('uses the stored token after a process restart', async () => {
    const { google, clock } = await createSignedInFixture();
    const { authClient } = createFakeGoogleAdapters(google, clock);
    expect(await authClient.getAccessToken()).toBe(FIRST_TOKEN);
  });

  test.each([
    [58, FIRST_TOKEN],
    [59, SECOND_TOKEN],
  ])('refreshes one minute before expiry: after %i minutes returns %s', async (ageMin, token) => {
    const { clock, authClient } = await createSignedInFixture();
    await clock.advance(ageMin * MINUTE_MS);
    expect(await authClient.getAccessToken()).toBe(token);
  });

  test('shares one refresh between concurrent callers', async () => {
    const { google, authClient } = await createSignedInFixture();
    const tokens = await Promise.all([1, 2, 3].map(() => authClient.getAccessToken(FIRST_TOKEN)));
    expect(tokens).toEqual([SECOND_TOKEN, SECOND_TOKEN, SECOND_TOKEN]);
    expect(google.oauth.calls).toEqual(['authorize', 'refresh']);
  });

  test('does not refresh for a rejected token that is already replaced', async () => {
    const { authClient } = await createSignedInFixture();
    await authClient.getAccessToken(FIRST_TOKEN);
    expect(await authClient.getAccessToken(FIRST_TOKEN)).toBe(SECOND_TOKEN);
  });

  test('keeps the refresh token when the response has none', async () => {
    const { authClient } = await createSignedInFixture();
    await authClient.getAccessToken(FIRST_TOKEN);
    expect(await authClient.getAccessToken(SECOND_TOKEN)).toBe('fake-access-token-3');
  });

  test.each([
    ['a revoked grant', 'reconnect', (google) => google.revokeGrant()],
    ['a deleted client', 'reconnect', (google) => google.failNextRefresh('invalidClient')],
    ['absent tokens', 'reconnect', (google) => (google.tokenStore.value = null)],
    ['a corrupt value', 'reconnect', (google) => (google.tokenStore.value = '{"version":1,')],
    ['no connection', 'network', (google) => (google.isOnline = false)],
    ['a locked keychain', 'tokenStorage', (google) => google.setTokenStoreFailing(true)],
  ])('reports %s as %s', async (_name, code, applyFault) => {
    const { google, authClient } = await createSignedInFixture();
    applyFault(google);
    expect(await getOutcome(authClient.getAccessToken(FIRST_TOKEN))).toBe(code);
  });

  test('times out a refresh without a response, and refreshes at the next call', async () => {
    const { google, clock, authClient } = await createSignedInFixture();
    google.failNextRefresh('noResponse');
    const outcome = getOutcome(authClient.getAccessToken(FIRST_TOKEN));
    await clock.advance(15_000);
    expect(await outcome).toBe('timeout');
    expect(await authClient.getAccessToken(FIRST_TOKEN)).toBe(SECOND_TOKEN);
  });

  test.each([
    ['successful', () => undefined],
    ['rejected', (google) => google.revokeGrant()],
  ])('discards a %s refresh that finishes after a new sign-in', async (_name, applyFault) => {
    const { google, authClient } = await createSignedInFixture();
    applyFault(google);
    google.holdResponses();
    const outcome = getOutcome(authClient.getAccessToken(FIRST_TOKEN));
    await flushPromises();
    await authClient.signIn();
    const signedInValue = google.tokenStore.value;
    google.releaseResponses();
    expect(await outcome).toBe(JSON.parse(signedInValue).accessToken);
    expect(google.tokenStore.value).toBe(signedInValue);
  });
});

describe('signOut', () => {
  test('deletes the tokens and revokes the grant', async () => {
    const { google, authClient } = await createSignedInFixture();
    await authClient.signOut();
    expect([google.tokenStore.value, google.oauth.hasGrant]).toEqual([null, false]);
  });

  test.each([
    ['revocation fails', (google) => (google.isOnline = false)],
    ['they cannot be read', (google) => (google.tokenStore.failingOperations = ['read'])],
  ])('deletes the tokens even if %s', async (_name, applyFault) => {
    const { google, authClient } = await createSignedInFixture();
    applyFault(google);
    await authClient.signOut();
    expect(google.tokenStore.value).toBeNull();
  });

  test('waits at most 5 seconds for the revocation', async () => {
    const { google, clock, authClient } = await createSignedInFixture();
    google.holdResponses();
    const signOut = authClient.signOut();
    await clock.advance(5000);
    await expect(signOut).resolves.toBeUndefined();
  });

  test('reports a failed deletion after revoking the grant', async () => {
    const { google, authClient } = await createSignedInFixture();
    google.tokenStore.failingOperations = ['delete'];
    expect(await getOutcome(authClient.signOut())).toBe('tokenStorage');
    expect(google.oauth.hasGrant).toBe(false);
  });

  test('leaves no tokens at whichever step of a refresh it starts', async () => {
    for (let microtaskCount = 0; microtaskCount < 100; microtaskCount += 1) {
      const { google, authClient } = await createSignedInFixture();
      const outcome = getOutcome(authClient.getAccessToken(FIRST_TOKEN));
      for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
      await Promise.all([authClient.signOut(), outcome]);
      expect(google.tokenStore.value).toBeNull();
    }
  });

  test('gives no token to a refresh that finishes afterwards', async () => {
    const { google, authClient } = await createSignedInFixture();
    google.holdResponses();
    const outcome = getOutcome(authClient.getAccessToken(FIRST_TOKEN));
    await flushPromises();
    google.isOnline = false;
    await authClient.signOut();
    google.releaseResponses();
    expect(await outcome).toBe('reconnect');
    expect(google.tokenStore.value).toBeNull();
  });
});

test('deleteTokens does not revoke the grant', async () => {
  const { google, authClient } = await createSignedInFixture();
  await authClient.deleteTokens();
  expect([google.tokenStore.value, google.oauth.hasGrant]).toEqual([null, true]);
});
