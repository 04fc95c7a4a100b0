import { buildErrorResponse, type FakeResponse } from './fake-response';

/** Status, reason and domain of each fault that Google reports in its error format. */
const API_ERRORS = {
  badRequest: [400, 'invalidParameter', 'global'],
  unauthorized: [401, 'authError', 'global'],
  rateLimitExceeded: [403, 'rateLimitExceeded', 'usageLimits'],
  userRateLimitExceeded: [403, 'userRateLimitExceeded', 'usageLimits'],
  quotaExceeded: [403, 'quotaExceeded', 'usageLimits'],
  insufficientPermissions: [403, 'insufficientPermissions', 'global'],
  accessNotConfigured: [403, 'accessNotConfigured', 'usageLimits'],
  notACalendarUser: [403, 'notACalendarUser', 'calendar'],
  notFound: [404, 'notFound', 'global'],
  gone: [410, 'fullSyncRequired', 'calendar'],
  tooManyRequests: [429, 'rateLimitExceeded', 'usageLimits'],
  serverError: [500, 'backendError', 'global'],
  serviceUnavailable: [503, 'backendError', 'global'],
} as const;

type ApiErrorType = keyof typeof API_ERRORS;

/** Faults in the body of a response; all but `badGateway` have status 200. */
type BodyFaultType = 'truncated' | 'html' | 'wrongKind' | 'badGateway';

/** `timeout` never responds, so the caller's clock must advance. `network` rejects at once. */
export type FaultType = ApiErrorType | BodyFaultType | 'timeout' | 'network';

export interface FaultOptions {
  /** The number of matching requests that pass first. With 1, the fault hits the second page. */
  afterRequests?: number;
  /** Matches only event requests for this calendar. */
  calendarId?: string;
  /** The number of consecutive matching requests that fail; 1 by default, and may be Infinity. */
  count?: number;
  retryAfterSec?: number;
}

export interface Fault extends FaultOptions {
  type: FaultType;
}

const HTML_BODY = '<!DOCTYPE html><html><body><h1>Sign in to this network</h1></body></html>';

export function applyResponseFault(
  type: ApiErrorType | BodyFaultType,
  response: FakeResponse,
): FakeResponse {
  switch (type) {
    case 'truncated':
      return { status: 200, body: response.body.slice(0, Math.floor(response.body.length / 2)) };
    case 'html':
      return { status: 200, body: HTML_BODY };
    case 'wrongKind':
      return { status: 200, body: JSON.stringify({ kind: 'calendar#settings', items: [] }) };
    case 'badGateway':
      return { status: 502, body: HTML_BODY };
    default: {
      const [status, reason, domain] = API_ERRORS[type];
      return buildErrorResponse(status, reason, `Injected fault ${type}`, domain);
    }
  }
}

/** A request is matched against the oldest fault that applies to its calendar. */
export class FaultQueue {
  private faults: (Fault & { afterRequests: number; count: number })[] = [];

  addFault(type: FaultType, options: FaultOptions): void {
    const { afterRequests = 0, count = 1 } = options;
    this.faults.push({ ...options, type, afterRequests, count });
  }

  clearFaults(): void {
    this.faults = [];
  }

  takeFault(calendarId: string | null): Fault | null {
    const fault = this.faults.find(
      (candidate) => candidate.calendarId === undefined || candidate.calendarId === calendarId,
    );
    if (!fault) return null;
    if (fault.afterRequests > 0) {
      fault.afterRequests -= 1;
      return null;
    }
    fault.count -= 1;
    this.faults = this.faults.filter(({ count }) => count > 0);
    return fault;
  }
}
