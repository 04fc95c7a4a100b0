import {
  CALENDAR_SCOPE,
  type AuthorizationResponse,
  type OAuthProvider,
  type TokenResponse,
} from '../../src/adapters/google/oauth-provider';
import { HOUR_MS } from '../../src/domain/duration';
import type { Clock } from '../../src/ports/clock';
import type { FakeNetwork } from './fake-network';

/** The code and message that react-native-app-auth reports on Android. */
const SIGN_IN_ERRORS = {
  cancelled: ['authentication_error', 'User cancelled flow'],
  accessDenied: ['access_denied', 'The user refused consent'],
  noBrowser: ['browser_not_found', 'No browser is installed'],
  misconfigured: ['invalid_client', 'The OAuth client does not exist'],
  network: ['token_exchange_failed', 'Network error'],
} as const;

export type SignInOutcome = 'signedIn' | 'scopeMissing' | keyof typeof SIGN_IN_ERRORS;

/** `timeout` is the native library's own timeout and rejects at once. `noResponse` never settles. */
export type RefreshFault = 'timeout' | 'noResponse' | 'invalidClient';

function createOAuthError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** Google's authorization server, as react-native-app-auth presents it. */
export class FakeOAuthProvider implements OAuthProvider {
  /** Applies to one sign-in, then returns to `signedIn`. */
  nextSignInOutcome: SignInOutcome = 'signedIn';
  /** Applies to one refresh. */
  nextRefreshFault: RefreshFault | null = null;
  readonly calls: ('authorize' | 'refresh' | 'revoke')[] = [];
  private readonly clock: Clock;
  private readonly network: FakeNetwork;
  private readonly refreshTokens = new Set<string>();
  private readonly expiryMsByAccessToken = new Map<string, number>();
  private issuedTokenCount = 0;

  constructor(clock: Clock, network: FakeNetwork) {
    this.clock = clock;
    this.network = network;
  }

  get hasGrant(): boolean {
    return this.refreshTokens.size > 0;
  }

  isAccessTokenValid(accessToken: string): boolean {
    return (this.expiryMsByAccessToken.get(accessToken) ?? -Infinity) > this.clock.getNowMs();
  }

  expireAccessTokens(): void {
    this.expiryMsByAccessToken.clear();
  }

  revokeGrant(): void {
    this.refreshTokens.clear();
    this.expireAccessTokens();
  }

  /** Not delayed or held, so that a test can hold the first sync after a sign-in. */
  async authorize(): Promise<AuthorizationResponse> {
    this.calls.push('authorize');
    const outcome = this.network.isOnline ? this.nextSignInOutcome : 'network';
    this.nextSignInOutcome = 'signedIn';
    if (outcome !== 'signedIn' && outcome !== 'scopeMissing') {
      const [code, message] = SIGN_IN_ERRORS[outcome];
      throw createOAuthError(code, message);
    }
    const response = this.issueAccessToken();
    const refreshToken = `fake-refresh-token-${this.issuedTokenCount}`;
    this.refreshTokens.add(refreshToken);
    const scopes = [outcome === 'signedIn' ? CALENDAR_SCOPE : 'openid'];
    return { ...response, refreshToken, scopes };
  }

  async refresh(refreshToken: string): Promise<TokenResponse> {
    this.calls.push('refresh');
    const fault = this.nextRefreshFault;
    this.nextRefreshFault = null;
    if (!this.network.isOnline || fault === 'timeout') {
      throw createOAuthError('token_refresh_failed', 'Network error');
    }
    if (fault === 'noResponse') return new Promise(() => undefined);
    if (fault === 'invalidClient') throw createOAuthError(...SIGN_IN_ERRORS.misconfigured);
    const response = this.refreshTokens.has(refreshToken) ? this.issueAccessToken() : null;
    await this.network.waitForDelivery();
    if (!response) throw createOAuthError('invalid_grant', 'The token is expired or revoked');
    return response;
  }

  /** Resolves for an unknown token too, as the library does on HTTP 400. */
  async revoke(token: string): Promise<void> {
    this.calls.push('revoke');
    if (!this.network.isOnline) throw new Error('Failed to revoke token');
    if (this.refreshTokens.has(token) || this.isAccessTokenValid(token)) this.revokeGrant();
    await this.network.waitForDelivery();
  }

  private issueAccessToken(): TokenResponse {
    this.issuedTokenCount += 1;
    const accessToken = `fake-access-token-${this.issuedTokenCount}`;
    const expiresAtMs = this.clock.getNowMs() + HOUR_MS;
    this.expiryMsByAccessToken.set(accessToken, expiresAtMs);
    const accessTokenExpirationDate = new Date(expiresAtMs).toISOString();
    // The empty string is the iOS form of an absent refresh token, the easier one to mishandle.
    return { accessToken, accessTokenExpirationDate, refreshToken: '' };
  }
}
