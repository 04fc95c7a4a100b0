import type { ExpoConfig } from 'expo/config';

/** The Android package, the iOS bundle identifier and the scheme of the OAuth redirect. */
const applicationId = process.env.APPLICATION_ID || 'com.example.meetingalarm';
if (!/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/.test(applicationId)) {
  throw new Error(
    `APPLICATION_ID must be a reverse-DNS name of lower-case letters and digits, got "${applicationId}"`,
  );
}
const oauthRedirectUrl = `${applicationId}:/oauth2redirect`;

const ACCENT_COLOR = '#4144D6';
const DARK_ACCENT_COLOR = '#AEB2FF';
const LIGHT_BACKGROUND_COLOR = '#F3F4F9';
const DARK_BACKGROUND_COLOR = '#0C0D18';

/** The text of iOS's AlarmKit prompt, by language tag. */
const ALARM_USAGE_DESCRIPTIONS = {
  en: 'Meeting Alarm rings before your meetings, even in silent mode or a Focus.',
  de: 'Meeting Alarm klingelt vor deinen Terminen, auch im Stummmodus oder bei aktivem Fokus.',
  es: 'Meeting Alarm suena antes de tus reuniones, incluso en silencio o con un modo de concentración.',
  fr: 'Meeting Alarm sonne avant vos réunions, même en mode silencieux ou avec un mode de concentration.',
  it: 'Meeting Alarm suona prima delle tue riunioni, anche in modalità silenziosa o con una full immersion attiva.',
  'pt-BR':
    'O Meeting Alarm toca antes das suas reuniões, mesmo no modo silencioso ou com um Foco ativo.',
  'zh-Hans': 'Meeting Alarm 会在会议开始前响铃，即使处于静音模式或专注模式。',
};

/** Permissions that the template or a library declares and the app never uses. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push messages: expo-notifications depends on firebase-messaging.
  'com.google.android.c2dm.permission.RECEIVE',
  // Launcher badges: expo-notifications depends on ShortcutBadger.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Meeting Alarm',
  slug: 'meeting-alarm',
  version: '1.0.0',
  // It must differ from the redirect's scheme, or two Android activities claim the redirect.
  scheme: 'meetingalarm',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLOR,
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    Object.entries(ALARM_USAGE_DESCRIPTIONS).map(([languageTag, description]) => [
      languageTag,
      { ios: { NSAlarmKitUsageDescription: description } },
    ]),
  ),
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    // The permissions for ringing are in the manifest of modules/meeting-alarm.
    permissions: ['android.permission.ACCESS_NETWORK_STATE', 'android.permission.INTERNET'],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: applicationId,
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { NSAlarmKitUsageDescription: ALARM_USAGE_DESCRIPTIONS.en },
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    ['expo-localization', { supportedLocales: { ios: Object.keys(ALARM_USAGE_DESCRIPTIONS) } }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: ACCENT_COLOR,
        enableRemoteNotifications: false,
        // Copied to res/raw and to the iOS bundle, where modules/meeting-alarm also reads them.
        sounds: [1, 2, 3, 4, 5].map((toneNumber) => `./assets/tones/tone_t${toneNumber}.wav`),
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: {
          image: './assets/images/splash-icon-dark.png',
          backgroundColor: DARK_BACKGROUND_COLOR,
        },
      },
    ],
    ['react-native-app-auth', { redirectUrls: [oauthRedirectUrl] }],
    ['./plugins/with-android-accent', { light: ACCENT_COLOR, dark: DARK_ACCENT_COLOR }],
    './plugins/with-android-privacy',
    './plugins/with-ios-background-start',
  ],
  extra: { oauthRedirectUrl },
};

export default config;
