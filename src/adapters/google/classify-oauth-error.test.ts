import { classifyRefreshError, classifySignInError } from './classify-oauth-error';

const buildError = (code, message = '') => Object.assign(new Error(message), { code });

test.each([
  ['authentication_error', 'User cancelled flow', 'cancelled'],
  ['authentication_error', 'Data intent is null', 'cancelled'],
  ['authentication_failed', '(org.openid.appauth.general error -3.)', 'cancelled'],
  ['authentication_failed', '(org.openid.appauth.general-Fehler -3.)', 'cancelled'],
  ['authentication_failed', '（org.openid.appauth.general错误-3。）', 'cancelled'],
  ['access_denied', '', 'accessDenied'],
  ['admin_policy_enforced', '', 'accessDenied'],
  ['browser_not_found', '', 'noBrowser'],
  ['invalid_client', '', 'misconfigured'],
  ['unauthorized_client', '', 'misconfigured'],
  ['invalid_request', '', 'misconfigured'],
])('maps the sign-in error %s "%s" to the result %s', (code, message, expected) => {
  expect(classifySignInError(buildError(code, message))).toBe(expected);
});

test.each([
  ['authentication_failed', '(org.openid.appauth.general error -5.)', 'network'],
  ['token_exchange_failed', '', 'network'],
  ['temporarily_unavailable', '', 'server'],
  ['authentication_error', 'State mismatch', 'unknown'],
  ['invalid_grant', '', 'unknown'],
])('maps the sign-in error %s "%s" to the failure %s', (code, message, expected) => {
  expect(classifySignInError(buildError(code, message)).code).toBe(expected);
});

test.each([
  ['invalid_grant', 'reconnect'],
  ['invalid_client', 'reconnect'],
  ['unauthorized_client', 'reconnect'],
  ['deleted_client', 'reconnect'],
  ['token_refresh_failed', 'network'],
  ['service_configuration_fetch_error', 'network'],
  ['server_error', 'server'],
  [undefined, 'unknown'],
])('maps the refresh error %s to %s', (code, expected) => {
  expect(classifyRefreshError(buildError(code)).code).toBe(expected);
});

test("keeps the library's message out of the error", () => {
  const error = classifyRefreshError(buildError('invalid_grant', 'refresh_token=secret'));
  expect(error.message).toBe('Token refresh failed with code=invalid_grant');
});
