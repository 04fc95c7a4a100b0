export const TONE_IDS = ['t1', 't2', 't3', 't4', 't5'] as const;
export const VIBRATION_LEVELS = ['low', 'med', 'high'] as const;
export const DISMISS_MODES = ['tap', 'slide', 'sum'] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pt', 'zh'] as const;

export type ToneId = (typeof TONE_IDS)[number];
export type VibrationLevel = (typeof VIBRATION_LEVELS)[number];
export type DismissMode = (typeof DISMISS_MODES)[number];
export type ThemeSetting = (typeof THEME_SETTINGS)[number];
export type Language = (typeof LANGUAGES)[number];

/** The choices of "Which meetings ring". A meeting's or series' own switch overrides all of them. */
export interface MeetingFilters {
  ringDeclined: boolean;
  ringFocusTime: boolean;
  ringFromGmail: boolean;
  ringTentative: boolean;
  ringUnanswered: boolean;
  ringUnansweredAtNight: boolean;
  requireJoinUrl: boolean;
  silencedKeywords: string[];
}

export interface Settings extends MeetingFilters {
  defaultOffsetMin: number;
  toneId: ToneId;
  vibrate: boolean;
  vibration: VibrationLevel;
  repeatUntilDismissed: boolean;
  repeatIntervalSec: number;
  ringAgainAtStart: boolean;
  dismissMode: DismissMode;
  snoozeMin: number;
  snoozeMax: number;
  allAlarmsEnabled: boolean;
  /** The end of the latest pause. It stays set after that instant, so the plan does not change. */
  pausedUntilMs: number | null;
  theme: ThemeSetting;
  language: Language | 'system';
  isOnboarded: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultOffsetMin: 5,
  toneId: 't1',
  vibrate: true,
  vibration: 'med',
  repeatUntilDismissed: true,
  repeatIntervalSec: 60,
  ringAgainAtStart: false,
  dismissMode: 'slide',
  snoozeMin: 5,
  snoozeMax: 3,
  allAlarmsEnabled: true,
  pausedUntilMs: null,
  theme: 'system',
  language: 'system',
  isOnboarded: false,
  ringDeclined: false,
  ringFocusTime: false,
  ringFromGmail: false,
  ringTentative: true,
  ringUnanswered: true,
  ringUnansweredAtNight: false,
  requireJoinUrl: false,
  silencedKeywords: [],
};
