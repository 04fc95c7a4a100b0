import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { ALARM_KINDS, ALARM_STATES } from '../domain/alarms/alarm-instance';
import type { Account, EventType, OwnResponse, SyncErrorCode } from '../domain/calendar';
import type { Meeting } from '../domain/meeting';
import type { Settings } from '../domain/settings';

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
    allDay: integer({ mode: 'boolean' }).notNull(),
    joinUrl: text(),
    location: text(),
    ownResponse: text().$type<OwnResponse>(),
    eventType: text().$type<EventType>().notNull(),
    status: text().$type<Meeting['status']>().notNull(),
    alarmEnabled: integer({ mode: 'boolean' }),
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
  alarmEnabled: integer({ mode: 'boolean' }),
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
    isTooSoon: integer({ mode: 'boolean' }).notNull(),
    title: text().notNull(),
    firedAtMs: integer(),
    endedAtMs: integer(),
    snoozedUntilMs: integer(),
    hasSchedulingError: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('alarm_instances_meeting_start').on(table.meetingStartMs)],
);

/** Holds at most one row. Without one, the defaults apply. */
export const settings = sqliteTable('settings', {
  defaultOffsetMin: integer().notNull(),
  toneId: text().$type<Settings['toneId']>().notNull(),
  vibrate: integer({ mode: 'boolean' }).notNull(),
  vibration: text().$type<Settings['vibration']>().notNull(),
  repeatUntilDismissed: integer({ mode: 'boolean' }).notNull(),
  repeatIntervalSec: integer().notNull(),
  ringAgainAtStart: integer({ mode: 'boolean' }).notNull(),
  dismissMode: text().$type<Settings['dismissMode']>().notNull(),
  snoozeMin: integer().notNull(),
  snoozeMax: integer().notNull(),
  allAlarmsEnabled: integer({ mode: 'boolean' }).notNull(),
  pausedUntilMs: integer(),
  theme: text().$type<Settings['theme']>().notNull(),
  language: text().$type<Settings['language']>().notNull(),
  isOnboarded: integer({ mode: 'boolean' }).notNull(),
  ringDeclined: integer({ mode: 'boolean' }).notNull(),
  ringFocusTime: integer({ mode: 'boolean' }).notNull(),
  ringFromGmail: integer({ mode: 'boolean' }).notNull(),
  ringTentative: integer({ mode: 'boolean' }).notNull(),
  ringUnanswered: integer({ mode: 'boolean' }).notNull(),
  ringUnansweredAtNight: integer({ mode: 'boolean' }).notNull(),
  requireJoinUrl: integer({ mode: 'boolean' }).notNull(),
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
  isOwned: integer({ mode: 'boolean' }).notNull(),
  isEnabled: integer({ mode: 'boolean' }).notNull(),
  syncToken: text(),
  lastSyncAtMs: integer(),
  lastSnapshotAtMs: integer(),
  lastError: text().$type<SyncErrorCode>(),
  failingSinceMs: integer(),
  retryAtMs: integer(),
  skippedEventCount: integer().notNull(),
});
