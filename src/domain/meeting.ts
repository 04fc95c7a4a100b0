import type { CalendarEvent } from './calendar';

/** Alarm choices for one meeting or one series. Null defers to the next level. */
export interface AlarmOverrides {
  alarmEnabled: boolean | null;
  offsetMin: number | null;
  snoozeCountOverride: number | null;
}

export const NO_OVERRIDES: AlarmOverrides = {
  alarmEnabled: null,
  offsetMin: null,
  snoozeCountOverride: null,
};

export interface Meeting extends Omit<CalendarEvent, 'externalId'>, AlarmOverrides {
  /** Shared by the copies of a meeting that is on several calendars. */
  id: string;
  source: 'google' | 'manual';
  externalId: string | null;
  calendarId: string | null;
  status: 'confirmed' | 'cancelled';
  /** Incremented when a new offset re-arms the alarm for the same start. */
  alarmGeneration: number;
  updatedAtMs: number;
  deletedAtMs: number | null;
}
