import * as v from 'valibot';

import type { SyncErrorCode } from '../../domain/calendar';
import { DAY_MS, SECOND_MS } from '../../domain/duration';
import { SyncError } from '../../ports/sync-error';
import { parseJson } from './parse-json';

/** A response whose body has been read. */
export interface ApiResponse {
  status: number;
  retryAfter: string | null;
  body: string;
}

const MAX_RETRY_AFTER_MS = DAY_MS;

const reasonListSchema = v.optional(v.array(v.object({ reason: v.optional(v.string(), '') })), []);
const errorBodySchema = v.object({
  error: v.object({ errors: reasonListSchema, details: reasonListSchema }),
});

/** Keyed by reason, because the domain `usageLimits` covers rate limits and a disabled API. */
const CODE_BY_403_REASON = new Map<string, SyncErrorCode>([
  ['rateLimitExceeded', 'rateLimited'],
  ['userRateLimitExceeded', 'rateLimited'],
  ['quotaExceeded', 'rateLimited'],
  ['dailyLimitExceeded', 'rateLimited'],
  ['insufficientPermissions', 'reconnect'],
  ['ACCESS_TOKEN_SCOPE_INSUFFICIENT', 'reconnect'],
  ['accessNotConfigured', 'apiDisabled'],
  ['SERVICE_DISABLED', 'apiDisabled'],
  ['notACalendarUser', 'noCalendarService'],
]);

function getKnownReason(body: string): string | undefined {
  const error = parseJson(errorBodySchema, body)?.error;
  const entries = error ? [...error.errors, ...error.details] : [];
  return entries.find(({ reason }) => CODE_BY_403_REASON.has(reason))?.reason;
}

function getErrorCode(status: number, reason: string): SyncErrorCode {
  switch (status) {
    case 401:
      return 'reconnect';
    case 403:
      return CODE_BY_403_REASON.get(reason) ?? 'unknown';
    case 404:
      return 'notFound';
    case 408:
      return 'timeout';
    // Outside a change check, 410 is an expired page token; the next run starts without it.
    case 410:
      return 'server';
    case 429:
      return 'rateLimited';
    default:
      return status >= 500 ? 'server' : 'unknown';
  }
}

/** `header` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null, nowMs: number): number | null {
  if (header === null) return null;
  const delayMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - nowMs;
  return Number.isNaN(delayMs) ? null : Math.min(Math.max(delayMs, 0), MAX_RETRY_AFTER_MS);
}

/** Classifies a final non-200 response. A 401 must already have been retried with a new token. */
export function classifyHttpError(response: ApiResponse, nowMs: number): SyncError {
  const reason = getKnownReason(response.body) ?? 'unclassified';
  return new SyncError(
    getErrorCode(response.status, reason),
    `Calendar API returned status=${response.status}, reason=${reason}`,
    parseRetryAfterMs(response.retryAfter, nowMs),
  );
}
