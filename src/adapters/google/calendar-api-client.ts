import type * as v from 'valibot';

import type { AuthClient } from '../../ports/auth-client';
import type { Clock } from '../../ports/clock';
import { SyncError } from '../../ports/sync-error';
import { classifyHttpError, type ApiResponse } from './classify-http-error';
import type { HttpFetch } from './http-fetch';
import { parseJson } from './parse-json';
import { REQUEST_TIMEOUT_MS, runWithTimeout } from './run-with-timeout';

const API_BASE_URL = 'https://www.googleapis.com/calendar/v3';

/** Google compresses a response only if the user agent contains "gzip". */
const USER_AGENT = 'MeetingAlarm (gzip)';

/** Ten times the pages that the event limit needs, because a page may be short or empty. */
const MAX_PAGE_COUNT = 400;

export interface CalendarApiDependencies {
  fetch: HttpFetch;
  authClient: Pick<AuthClient, 'getAccessToken'>;
  clock: Clock;
}

type Query = Record<string, string>;

/** Authorized GET requests to the Calendar API. Every method fails with a `SyncError`. */
export class CalendarApiClient {
  private readonly dependencies: CalendarApiDependencies;

  constructor(dependencies: CalendarApiDependencies) {
    this.dependencies = dependencies;
  }

  /** Resolves for any status. The only retry is one with a refreshed token after a 401. */
  async sendRequest(path: string, query: Query): Promise<ApiResponse> {
    const { authClient } = this.dependencies;
    const url = `${API_BASE_URL}${path}?${new URLSearchParams(query).toString()}`;
    const accessToken = await authClient.getAccessToken();
    const response = await this.fetchResponse(url, accessToken);
    if (response.status !== 401) return response;
    return this.fetchResponse(url, await authClient.getAccessToken(accessToken));
  }

  /** Throws unless `response` has status 200 and a JSON body that matches `schema`. */
  parseResponse<Body>(schema: v.GenericSchema<unknown, Body>, response: ApiResponse): Body {
    if (response.status !== 200) {
      throw classifyHttpError(response, this.dependencies.clock.getNowMs());
    }
    const body = parseJson(schema, response.body);
    if (body === null) {
      throw new SyncError(
        'invalidResponse',
        `Response body of length=${response.body.length} is not the expected JSON`,
      );
    }
    return body;
  }

  /** Calls `onPage` for each page in order. If `onPage` throws, no further page is requested. */
  async forEachPage<Page extends { nextPageToken?: string }>(
    path: string,
    query: Query,
    schema: v.GenericSchema<unknown, Page>,
    onPage: (page: Page) => void,
  ): Promise<void> {
    const seenPageTokens = new Set<string>();
    let pageQuery = query;
    while (seenPageTokens.size < MAX_PAGE_COUNT) {
      const page = this.parseResponse(schema, await this.sendRequest(path, pageQuery));
      onPage(page);
      const pageToken = page.nextPageToken;
      if (!pageToken) return;
      if (seenPageTokens.has(pageToken)) {
        throw new SyncError(
          'invalidResponse',
          `nextPageToken repeats at pageIndex=${seenPageTokens.size}`,
        );
      }
      seenPageTokens.add(pageToken);
      pageQuery = { ...query, pageToken };
    }
    throw new SyncError('invalidResponse', `Listing exceeds MAX_PAGE_COUNT=${MAX_PAGE_COUNT}`);
  }

  private fetchResponse(url: string, accessToken: string): Promise<ApiResponse> {
    const { fetch, clock } = this.dependencies;
    const headers = {
      Authorization: `Bearer ${accessToken}`,
      // Android's `fetch` has a disk cache, and a response holds the events' descriptions.
      'Cache-Control': 'no-store',
      'User-Agent': USER_AGENT,
    };
    return runWithTimeout(clock, REQUEST_TIMEOUT_MS, async (signal) => {
      try {
        const response = await fetch(url, { headers, signal });
        const body = await response.text();
        return { status: response.status, retryAfter: response.headers.get('Retry-After'), body };
      } catch (error) {
        // The native message is left out because it may quote the URL or the headers.
        const errorName = error instanceof Error ? error.name : typeof error;
        throw new SyncError('network', `Calendar API request failed with ${errorName}`);
      }
    });
  }
}
