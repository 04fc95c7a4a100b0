import type { DismissMode, ToneId, VibrationLevel } from './settings';

/** Translated texts of a plan entry. They are plain text, never markup or a format string. */
export interface AlarmTexts {
  title: string;
  body: string;
  /** Body of the notification left after `timedOut` or `expired`; null leaves none. */
  missedBody: string | null;
  dismissLabel: string;
  openLabel: string;
  alarmChannelName: string;
  missedChannelName: string;
}

/** Everything that the phone needs to ring one alarm with JavaScript stopped. */
export interface PlanEntry extends AlarmTexts {
  alarmId: string;
  meetingId: string;
  /**
   * Dismissing an entry also discards, with no event, the other entries of its group and any entry
   * of its meeting that is due but not yet delivered.
   */
  groupId: string;
  /** May be in the past: the entry then rings at once. */
  fireAtMs: number;
  /** The entry never rings at or after this instant. */
  expiresAtMs: number;
  /** The ring ends at the earlier of its actual start plus `maxRingMs`, and `expiresAtMs`. */
  maxRingMs: number;
  toneId: ToneId;
  vibration: VibrationLevel | 'off';
  dismissMode: DismissMode;
}

/** `expired` means that the entry never rang; `timedOut` that it rang and was not answered. */
export type AlarmEventType = 'fired' | 'dismissed' | 'timedOut' | 'expired';

export interface AlarmEvent {
  /** Unique in the log; the key of `acknowledgeEvents`. */
  eventId: string;
  alarmId: string;
  type: AlarmEventType;
  occurredAtMs: number;
}
