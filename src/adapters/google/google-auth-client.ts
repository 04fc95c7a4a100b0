import { MINUTE_MS, SECOND_MS } from '../../domain/duration';
import type { AuthClient, SignInResult } from '../../ports/auth-client';
import type { Clock } from '../../ports/clock';
import { SyncError } from '../../ports/sync-error';
import { classifyRefreshError, classifySignInError } from './classify-oauth-error';
import {
  CALENDAR_SCOPE,
  type AuthorizationResponse,
  type OAuthProvider,
  type TokenResponse,
} from './oauth-provider';
import { REQUEST_TIMEOUT_MS, runWithTimeout } from './run-with-timeout';
import { TokenRepository, type Tokens, type TokenStore } from './token-repository';

const EXPIRY_MARGIN_MS = MINUTE_MS;

/** Shorter than a request's timeout, because the user waits for Disconnect. */
const REVOCATION_TIMEOUT_MS = 5 * SECOND_MS;

interface AuthClientDependencies {
  /** Null if the build has no OAuth client id. */
  oauthProvider: OAuthProvider | null;
  tokenStore: TokenStore;
  clock: Clock;
}

/** The state of one sign-in. Signing in or out replaces it, which invalidates work in flight. */
interface Session {
  pendingRefresh: Promise<string> | null;
}

function toTokens(response: TokenResponse, refreshToken: string): Tokens {
  // Without a valid date the token counts as expired.
  const expiresAtMs = Date.parse(response.accessTokenExpirationDate) || 0;
  return { accessToken: response.accessToken, refreshToken, expiresAtMs };
}

export class GoogleAuthClient implements AuthClient {
  readonly isConfigured: boolean;
  private readonly oauthProvider: OAuthProvider | null;
  private readonly repository: TokenRepository;
  private readonly clock: Clock;
  private session: Session = { pendingRefresh: null };

  constructor({ oauthProvider, tokenStore, clock }: AuthClientDependencies) {
    this.isConfigured = oauthProvider !== null;
    this.oauthProvider = oauthProvider;
    this.repository = new TokenRepository(tokenStore);
    this.clock = clock;
  }

  async signIn(): Promise<SignInResult> {
    if (!this.oauthProvider) return 'misconfigured';
    let response: AuthorizationResponse;
    try {
      response = await this.oauthProvider.authorize();
    } catch (error) {
      const result = classifySignInError(error);
      if (result instanceof SyncError) throw result;
      return result;
    }
    if (response.scopes.length > 0 && !response.scopes.includes(CALENDAR_SCOPE)) {
      return 'accessDenied';
    }
    if (!response.refreshToken) {
      throw new SyncError('invalidResponse', 'Authorization response has no refreshToken');
    }
    // The previous token is not revoked: for the same account that would end the new grant too.
    this.session = { pendingRefresh: null };
    await this.repository.writeTokens(toTokens(response, response.refreshToken));
    return 'signedIn';
  }

  async getAccessToken(rejectedToken?: string): Promise<string> {
    const { session } = this;
    try {
      const accessToken = await this.getSessionAccessToken(session, rejectedToken);
      if (session === this.session) return accessToken;
    } catch (error) {
      if (session === this.session) throw error;
    }
    // The outcome belongs to a replaced session, so it says nothing about the current grant.
    return this.getAccessToken(rejectedToken);
  }

  async signOut(): Promise<void> {
    // Unreadable tokens must still be deleted; they only cannot be revoked.
    const [read, deletion] = await Promise.allSettled([
      this.repository.readTokens(),
      this.deleteTokens(),
    ]);
    if (read.status === 'fulfilled' && read.value) await this.tryRevoke(read.value.refreshToken);
    if (deletion.status === 'rejected') throw deletion.reason;
  }

  deleteTokens(): Promise<void> {
    this.session = { pendingRefresh: null };
    return this.repository.deleteTokens();
  }

  private async getSessionAccessToken(session: Session, rejectedToken?: string): Promise<string> {
    const tokens = await this.repository.readTokens();
    if (!tokens) throw new SyncError('reconnect', 'The token store holds no tokens');
    const isFresh = tokens.expiresAtMs - this.clock.getNowMs() > EXPIRY_MARGIN_MS;
    if (isFresh && tokens.accessToken !== rejectedToken) return tokens.accessToken;
    session.pendingRefresh ??= this.refreshTokens(session, tokens.refreshToken).finally(() => {
      session.pendingRefresh = null;
    });
    return session.pendingRefresh;
  }

  private async refreshTokens(session: Session, refreshToken: string): Promise<string> {
    const { oauthProvider } = this;
    if (!oauthProvider) throw new SyncError('unknown', 'Token refresh needs a clientId, got none');
    const response = await runWithTimeout(this.clock, REQUEST_TIMEOUT_MS, () =>
      oauthProvider.refresh(refreshToken).catch((error: unknown) => {
        throw classifyRefreshError(error);
      }),
    );
    if (session === this.session) {
      // `||`, not `??`: iOS reports an absent refresh token as an empty string.
      await this.repository.writeTokens(toTokens(response, response.refreshToken || refreshToken));
    }
    return response.accessToken;
  }

  /** Best effort: the user must be able to disconnect while offline. */
  private async tryRevoke(refreshToken: string): Promise<void> {
    const { oauthProvider } = this;
    if (!oauthProvider) return;
    await Promise.allSettled([
      runWithTimeout(this.clock, REVOCATION_TIMEOUT_MS, () => oauthProvider.revoke(refreshToken)),
    ]);
  }
}
