export type SignInResult =
  'signedIn' | 'cancelled' | 'accessDenied' | 'noBrowser' | 'misconfigured';

/** Owns the tokens. Every method rejects with a `SyncError`. */
export interface AuthClient {
  /** False if the build has no OAuth client id for this platform. */
  readonly isConfigured: boolean;
  signIn(): Promise<SignInResult>;
  /**
   * Returns an access token, refreshed if it expires within a minute or equals `rejectedToken`.
   * Concurrent callers share one refresh.
   */
  getAccessToken(rejectedToken?: string): Promise<string>;
  /** Deletes the tokens, then revokes the grant. A failed revocation is not an error. */
  signOut(): Promise<void>;
  /** Deletes the tokens without revocation. iOS keeps keychain items across a reinstall. */
  deleteTokens(): Promise<void>;
}
