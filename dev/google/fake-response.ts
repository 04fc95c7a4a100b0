import { applyFieldMask, parseFieldMask } from './field-mask';

export interface FakeResponse {
  status: number;
  body: string;
  retryAfterSec?: number;
}

export function buildErrorResponse(
  status: number,
  reason: string,
  message: string,
  domain = 'global',
): FakeResponse {
  const error = { code: status, message, errors: [{ domain, reason, message }] };
  return { status, body: JSON.stringify({ error }) };
}

/** Serializes `resource`, reduced to the request's `fields` parameter if it has one. */
export function buildResourceResponse(resource: object, query: URLSearchParams): FakeResponse {
  const fields = query.get('fields');
  const mask = fields === null ? null : parseFieldMask(fields);
  if (fields !== null && mask === null) {
    return buildErrorResponse(400, 'invalidParameter', `Invalid field selection ${fields}`);
  }
  return { status: 200, body: JSON.stringify(applyFieldMask(resource, mask)) };
}
