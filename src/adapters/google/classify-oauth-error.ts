import * as v from 'valibot';

import type { SyncErrorCode } from '../../domain/calendar';
import type { SignInResult } from '../../ports/auth-client';
import { SyncError } from '../../ports/sync-error';

const oauthErrorSchema = v.fallback(
  v.object({ code: v.string(), message: v.optional(v.string(), '') }),
  { code: 'none', message: '' },
);

const CLIENT_ERROR_CODES = new Set([
  'invalid_client',
  'unauthorized_client',
  'deleted_client',
  'disabled_client',
  'invalid_scope',
]);
const SIGN_IN_CONFIGURATION_ERROR_CODES = new Set([
  ...CLIENT_ERROR_CODES,
  'invalid_request',
  'redirect_uri_mismatch',
  'unsupported_response_type',
]);
const ACCESS_DENIED_CODES = new Set(['access_denied', 'admin_policy_enforced', 'org_internal']);
const REJECTED_GRANT_CODES = new Set([
  'invalid_grant',
  ...CLIENT_ERROR_CODES,
  ...ACCESS_DENIED_CODES,
]);
const NETWORK_ERROR_CODES = new Set([
  'token_refresh_failed',
  'token_exchange_failed',
  'authentication_failed',
  'service_configuration_fetch_error',
]);
const SERVER_ERROR_CODES = new Set(['server_error', 'temporarily_unavailable', 'internal_failure']);

/**
 * There is no cancel code. Android reports a null intent if the browser activity ends without a
 * result. iOS localizes its message, except for the error domain and number.
 */
function isCancellation(code: string, message: string): boolean {
  if (code === 'authentication_error')
    return /User cancelled flow|Data intent is null/.test(message);
  return (
    code === 'authentication_failed' &&
    message.includes('org.openid.appauth.general') &&
    /-3(?!\d)/.test(message)
  );
}

function getTransientErrorCode(code: string): SyncErrorCode {
  if (NETWORK_ERROR_CODES.has(code)) return 'network';
  return SERVER_ERROR_CODES.has(code) ? 'server' : 'unknown';
}

// The messages name only the code: the library's own message may quote the token response.

export function classifySignInError(error: unknown): SignInResult | SyncError {
  const { code, message } = v.parse(oauthErrorSchema, error);
  if (isCancellation(code, message)) return 'cancelled';
  if (ACCESS_DENIED_CODES.has(code)) return 'accessDenied';
  if (code === 'browser_not_found') return 'noBrowser';
  if (SIGN_IN_CONFIGURATION_ERROR_CODES.has(code)) return 'misconfigured';
  return new SyncError(getTransientErrorCode(code), `Authorization failed with code=${code}`);
}

export function classifyRefreshError(error: unknown): SyncError {
  const { code } = v.parse(oauthErrorSchema, error);
  return new SyncError(
    REJECTED_GRANT_CODES.has(code) ? 'reconnect' : getTransientErrorCode(code),
    `Token refresh failed with code=${code}`,
  );
}
