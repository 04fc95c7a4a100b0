export const CALENDAR_SCOPE = 'https://www.googleapis.com/auth/calendar.readonly';

export interface TokenResponse {
  accessToken: string;
  /** ISO 8601. */
  accessTokenExpirationDate: string;
  /** After a refresh it is `''` on iOS and null on Android. */
  refreshToken: string | null;
}

export interface AuthorizationResponse extends TokenResponse {
  /** Empty if the redirect did not name the granted scopes. */
  scopes: string[];
}

/** The OAuth operations. They reject with react-native-app-auth's errors, which have a `code`. */
export interface OAuthProvider {
  authorize(): Promise<AuthorizationResponse>;
  refresh(refreshToken: string): Promise<TokenResponse>;
  revoke(token: string): Promise<void>;
}
