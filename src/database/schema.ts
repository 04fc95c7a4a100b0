import {
  customType,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { ALARM_KINDS, ALARM_STATES } from '../domain/alarms/alarm-instance';
import type { Account, EventType, OwnResponse, SyncErrorCode } from '../domain/calendar';
import type { Meeting } from '../domain/meeting';
import type { Settings } from '../domain/settings';

/** Unlike drizzle's boolean mode, it keeps null when bound through a placeholder. */
const boolean = customType<{ data: boolean; driverData: number | null }>({
  dataType: () => 'integer',
  toDriver: (value: boolean | null) => (value === null ? null : Number(value)),
  fromDriver: (value) => value === 1,
});

/** A meeting that is on several calendars has one row for each, all with the same `id`. */
export const meetings = sqliteTable(
  'meetings',
  {
    id: text().notNull(),
    source: text().$type<Meeting['source']>().notNull(),
    externalId: text(),
    calendarId: text(),
    iCalUid: text(),
    seriesKey: text(),
    originalStartMs: integer(),
    title: text().notNull(),
    startMs: integer().notNull(),
    endMs: integer(),
    allDay: boolean().notNull(),
    joinUrl: text(),
    location: text(),
    ownResponse: text().$type<OwnResponse>(),
    eventType: text().$type<EventType>().notNull(),
    status: text().$type<Meeting['status']>().notNull(),
    alarmEnabled: boolean(),
    offsetMin: integer(),
    snoozeCountOverride: integer(),
    alarmGeneration: integer().notNull(),
    updatedAtMs: integer().notNull(),
    deletedAtMs: integer(),
  },
  (table) => [uniqueIndex('meetings_id_calendar').on(table.id, table.calendarId)],
);

export const seriesOverrides = sqliteTable('series_overrides', {
  seriesKey: text().primaryKey(),
  alarmEnabled: boolean(),
  offsetMin: integer(),
  snoozeCountOverride: integer(),
});

export const alarmInstances = sqliteTable(
  'alarm_instances',
  {
    id: text().primaryKey(),
    meetingId: text().notNull(),
    meetingStartMs: integer().notNull(),
    generation: integer().notNull(),
    kind: text({ enum: ALARM_KINDS }).notNull(),
    state: text({ enum: ALARM_STATES }).notNull(),
    fireAtMs: integer().notNull(),
    snoozesUsed: integer().notNull(),
    isTooSoon: boolean().notNull(),
    title: text().notNull(),
    firedAtMs: integer(),
    endedAtMs: integer(),
    snoozedUntilMs: integer(),
    hasSchedulingError: boolean().notNull(),
  },
  (table) => [index('alarm_instances_meeting_start').on(table.meetingStartMs)],
);

/** Holds at most one row. Without one, the defaults apply. */
export const settings = sqliteTable('settings', {
  defaultOffsetMin: integer().notNull(),
  toneId: text().$type<Settings['toneId']>().notNull(),
  vibrate: boolean().notNull(),
  vibration: text().$type<Settings['vibration']>().notNull(),
  repeatUntilDismissed: boolean().notNull(),
  repeatIntervalSec: integer().notNull(),
  ringAgainAtStart: boolean().notNull(),
  dismissMode: text().$type<Settings['dismissMode']>().notNull(),
  snoozeMin: integer().notNull(),
  snoozeMax: integer().notNull(),
  allAlarmsEnabled: boolean().notNull(),
  pausedUntilMs: integer(),
  theme: text().$type<Settings['theme']>().notNull(),
  language: text().$type<Settings['language']>().notNull(),
  isOnboarded: boolean().notNull(),
  ringDeclined: boolean().notNull(),
  ringFocusTime: boolean().notNull(),
  ringFromGmail: boolean().notNull(),
  ringTentative: boolean().notNull(),
  ringUnanswered: boolean().notNull(),
  ringUnansweredAtNight: boolean().notNull(),
  requireJoinUrl: boolean().notNull(),
  silencedKeywords: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** Holds one row while an account is connected. */
export const account = sqliteTable('account', {
  email: text().primaryKey(),
  notifiedProblem: text().$type<NonNullable<Account['notifiedProblem']>>(),
});

export const calendars = sqliteTable('calendars', {
  id: text().primaryKey(),
  name: text().notNull(),
  color: text().notNull(),
  isOwned: boolean().notNull(),
  isEnabled: boolean().notNull(),
  syncToken: text(),
  lastSyncAtMs: integer(),
  lastSnapshotAtMs: integer(),
  lastError: text().$type<SyncErrorCode>(),
  failingSinceMs: integer(),
  retryAtMs: integer(),
  skippedEventCount: integer().notNull(),
});
