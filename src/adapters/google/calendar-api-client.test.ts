import { createSignedInFixture, SNAPSHOT_WINDOW } from '../../../dev/google/create-google-fixture';
import { createGoogleCalendarSource } from './create-google-calendar-source';

const getFailure = (source) => source.fetchSnapshot('primary', SNAPSHOT_WINDOW).catch((e) => e);

async function createFixtureWithFetch(fetch) {
  const { authClient, clock } = await createSignedInFixture();
  return { clock, source: createGoogleCalendarSource({ fetch, authClient, clock }) };
}

test.each([
  ['badRequest', 'unknown'],
  ['rateLimitExceeded', 'rateLimited'],
  ['userRateLimitExceeded', 'rateLimited'],
  ['quotaExceeded', 'rateLimited'],
  ['insufficientPermissions', 'reconnect'],
  ['accessNotConfigured', 'apiDisabled'],
  ['notACalendarUser', 'noCalendarService'],
  ['notFound', 'notFound'],
  ['gone', 'server'],
  ['tooManyRequests', 'rateLimited'],
  ['serverError', 'server'],
  ['serviceUnavailable', 'server'],
  ['badGateway', 'server'],
  ['network', 'network'],
  ['truncated', 'invalidResponse'],
  ['html', 'invalidResponse'],
  ['wrongKind', 'invalidResponse'],
])('reports the fault %s as %s, without a retry', async (fault, code) => {
  const { google, calendarSource } = await createSignedInFixture(1);
  google.queueFault(fault);
  expect(await getFailure(calendarSource)).toMatchObject({ name: 'SyncError', code });
  expect(google.requests).toHaveLength(1);
});

test.each([
  ['<html>Forbidden</html>', 'unknown'],
  ['{"error":{"errors":[{"reason":"forbidden"}]}}', 'unknown'],
  ['{"error":{"details":[{"reason":"ACCESS_TOKEN_SCOPE_INSUFFICIENT"}]}}', 'reconnect'],
])('reports a 403 with the body %s as %s', async (body, code) => {
  const { source } = await createFixtureWithFetch(async () => new Response(body, { status: 403 }));
  expect((await getFailure(source)).code).toBe(code);
});

test.each([
  ['120', 120_000],
  ['Mon, 11 Jan 2027 08:05:00 GMT', 300_000],
  ['Mon, 11 Jan 2027 07:00:00 GMT', 0],
  ['99999999999', 86_400_000],
  ['soon', null],
])('reads Retry-After: %s as %s ms', async (header, retryAfterMs) => {
  const { source } = await createFixtureWithFetch(
    async () => new Response('', { status: 429, headers: { 'Retry-After': header } }),
  );
  expect((await getFailure(source)).retryAfterMs).toBe(retryAfterMs);
});

test('refreshes the token and retries after a 401', async () => {
  const { google, calendarSource } = await createSignedInFixture();
  google.oauth.expireAccessTokens();
  await calendarSource.listCalendars();
  expect(google.requests.map(({ status }) => status)).toEqual([401, 200]);
});

test('asks to reconnect after a second 401', async () => {
  const { google, calendarSource } = await createSignedInFixture();
  google.queueFault('unauthorized', { count: Infinity });
  expect((await getFailure(calendarSource)).code).toBe('reconnect');
  expect(google.requests).toHaveLength(2);
});

test('does not ask to reconnect if the refresh after a 401 times out', async () => {
  const { google, calendarSource } = await createSignedInFixture();
  google.failNextRefresh('timeout');
  expect((await getFailure(calendarSource)).code).toBe('network');
});

test('accepts a response that arrives just within 15 seconds', async () => {
  const { google, clock, calendarSource } = await createSignedInFixture();
  google.setLatencyMs(14_999);
  const calendarList = calendarSource.listCalendars();
  await clock.advance(15_000);
  expect((await calendarList).accountEmail).toBe('you@example.com');
});

test('times out after 15 seconds without a response', async () => {
  const { google, clock, calendarSource } = await createSignedInFixture();
  google.queueFault('timeout');
  const failure = getFailure(calendarSource);
  await clock.advance(15_000);
  expect((await failure).code).toBe('timeout');
});

test('times out and aborts the request if the body stalls', async () => {
  let signal;
  const { clock, source } = await createFixtureWithFetch(async (_url, init) => {
    signal = init.signal;
    return new Response(new ReadableStream());
  });
  const failure = getFailure(source);
  await clock.advance(15_000);
  expect((await failure).code).toBe('timeout');
  expect(signal.aborted).toBe(true);
});

test('reports a connection lost during the body as a network failure', async () => {
  const body = new ReadableStream({ pull: (controller) => controller.error(new Error('reset')) });
  const { source } = await createFixtureWithFetch(async () => new Response(body));
  expect((await getFailure(source)).code).toBe('network');
});

test('keeps the token out of the error message', async () => {
  const { source } = await createFixtureWithFetch(async (_url, { headers }) => {
    throw new TypeError(`Invalid header ${headers.Authorization}`);
  });
  expect((await getFailure(source)).message).toBe('Calendar API request failed with TypeError');
});
