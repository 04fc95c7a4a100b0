import type { HttpFetch, HttpResponse } from '../../src/adapters/google/http-fetch';
import type { Clock } from '../../src/ports/clock';
import { FakeAccount } from './fake-account';
import { FakeNetwork } from './fake-network';
import { FakeOAuthProvider, type RefreshFault, type SignInOutcome } from './fake-oauth-provider';
import { buildErrorResponse, type FakeResponse } from './fake-response';
import { applyResponseFault, FaultQueue, type FaultOptions, type FaultType } from './fault-queue';
import { InMemoryTokenStore } from './in-memory-token-store';
import { serveCalendarList } from './serve-calendar-list';
import { serveEvents } from './serve-events';

export interface LoggedRequest {
  type: 'calendarList' | 'changeCheck' | 'snapshot';
  url: string;
  /** Null unless the request is for events. */
  calendarId: string | null;
  query: Record<string, string>;
  /** Null if there was no response. */
  status: number | null;
  fault: FaultType | null;
}

const CALENDAR_LIST_URL = 'https://www.googleapis.com/calendar/v3/users/me/calendarList';
const EVENTS_URL_PATTERN =
  /^https:\/\/www\.googleapis\.com\/calendar\/v3\/calendars\/([^/]+)\/events$/;

function toHttpResponse({ status, body, retryAfterSec }: FakeResponse): HttpResponse {
  const retryAfter = retryAfterSec === undefined ? null : String(retryAfterSec);
  return {
    status,
    headers: { get: (name) => (name.toLowerCase() === 'retry-after' ? retryAfter : null) },
    text: () => Promise.resolve(body),
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** Google's Calendar API and authorization server, plus the device's token store. */
export class FakeGoogle extends FakeAccount {
  /** Caps every page below the request's `maxResults`. */
  pageSize = Infinity;
  /** Precedes each page of events with an empty page that has a `nextPageToken`. */
  hasEmptyPages = false;
  /** Calendar API requests, oldest first. OAuth calls are in `oauth.calls`. */
  requests: LoggedRequest[] = [];
  readonly oauth: FakeOAuthProvider;
  readonly tokenStore = new InMemoryTokenStore();
  private readonly network: FakeNetwork;
  private readonly faultQueue = new FaultQueue();
  private syncTokenGeneration = 0;

  constructor(clock: Clock) {
    super();
    this.network = new FakeNetwork(clock);
    this.oauth = new FakeOAuthProvider(clock, this.network);
  }

  readonly fetch: HttpFetch = async (url, { headers, signal }) => {
    const { origin, pathname, searchParams } = new URL(url);
    const endpoint = `${origin}${pathname}`;
    const encodedCalendarId = EVENTS_URL_PATTERN.exec(endpoint)?.[1];
    const calendarId = encodedCalendarId ? decodeURIComponent(encodedCalendarId) : null;
    const fault = this.isOnline ? this.faultQueue.takeFault(calendarId) : null;
    const request = this.logRequest(url, calendarId, searchParams, fault?.type ?? null);
    if (!this.isOnline || fault?.type === 'network') throw new TypeError('Network request failed');
    if (fault?.type === 'timeout') return rejectOnAbort(signal);

    let response = this.isAuthorized(headers)
      ? this.serveRequest(endpoint, calendarId, searchParams)
      : buildErrorResponse(401, 'authError', 'The bearer token is not valid');
    if (fault) {
      response = {
        ...applyResponseFault(fault.type, response),
        retryAfterSec: fault.retryAfterSec,
      };
    }
    request.status = response.status;
    await this.network.waitForDelivery();
    return toHttpResponse(response);
  };

  get isOnline(): boolean {
    return this.network.isOnline;
  }

  set isOnline(isOnline: boolean) {
    this.network.isOnline = isOnline;
  }

  get heldResponseCount(): number {
    return this.network.heldResponseCount;
  }

  setLatencyMs(latencyMs: number): void {
    this.network.latencyMs = latencyMs;
  }

  /** Holds API, refresh and revocation responses. Their content is that of the request's time. */
  holdResponses(): void {
    this.network.holdResponses();
  }

  /** Delivers the held responses and stops holding. */
  releaseResponses(): void {
    this.network.releaseResponses();
  }

  queueFault(type: FaultType, options: FaultOptions = {}): void {
    this.faultQueue.addFault(type, options);
  }

  /** Removes the queued API faults, the refresh fault and the token store failure. */
  clearFaults(): void {
    this.faultQueue.clearFaults();
    this.oauth.nextRefreshFault = null;
    this.setTokenStoreFailing(false);
  }

  expireSyncTokens(): void {
    this.syncTokenGeneration += 1;
  }

  revokeGrant(): void {
    this.oauth.revokeGrant();
  }

  setNextSignInOutcome(outcome: SignInOutcome): void {
    this.oauth.nextSignInOutcome = outcome;
  }

  /** Also expires the access tokens, so that the next API request leads to that refresh. */
  failNextRefresh(fault: RefreshFault = 'timeout'): void {
    this.oauth.nextRefreshFault = fault;
    this.oauth.expireAccessTokens();
  }

  setTokenStoreFailing(isFailing: boolean): void {
    this.tokenStore.failingOperations = isFailing ? ['read', 'write', 'delete'] : [];
  }

  private isAuthorized(headers: Record<string, string>): boolean {
    const accessToken = /^Bearer (.+)$/.exec(headers.Authorization ?? '')?.[1];
    return accessToken !== undefined && this.oauth.isAccessTokenValid(accessToken);
  }

  private logRequest(
    url: string,
    calendarId: string | null,
    query: URLSearchParams,
    fault: FaultType | null,
  ): LoggedRequest {
    const eventRequestType = query.has('syncToken') ? 'changeCheck' : 'snapshot';
    const request: LoggedRequest = {
      type: calendarId === null ? 'calendarList' : eventRequestType,
      url,
      calendarId,
      query: Object.fromEntries(query),
      status: null,
      fault,
    };
    this.requests.push(request);
    return request;
  }

  private serveRequest(
    endpoint: string,
    calendarId: string | null,
    query: URLSearchParams,
  ): FakeResponse {
    if (endpoint === CALENDAR_LIST_URL) return serveCalendarList(this, query, this.pageSize);
    const calendar = calendarId === null ? undefined : this.findCalendar(calendarId);
    if (!calendar) return buildErrorResponse(404, 'notFound', 'Not Found');
    return serveEvents(calendar, query, {
      pageSize: this.pageSize,
      hasEmptyPages: this.hasEmptyPages,
      syncTokenPrefix: [this.syncTokenGeneration, this.accountEmail, calendar.serialNumber].join(
        '/',
      ),
    });
  }
}
