import Constants from 'expo-constants';
import { Platform } from 'react-native';
import * as v from 'valibot';

const extraSchema = v.object({ oauthRedirectUrl: v.string() });

/** Returns the values that app.config.ts and the environment gave this build. */
export function readOAuthConfig(): { clientId: string | undefined; redirectUrl: string } {
  const clientId =
    Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
      : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
  return {
    // A variable that is copied from .env.example and left blank is an empty string.
    clientId: clientId?.trim() || undefined,
    redirectUrl: v.parse(extraSchema, Constants.expoConfig?.extra).oauthRedirectUrl,
  };
}
