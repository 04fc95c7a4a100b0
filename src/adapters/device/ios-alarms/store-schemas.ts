import * as v from 'valibot';

import { DISMISS_MODES, TONE_IDS, VIBRATION_LEVELS } from '../../../domain/settings';
import type { AlarmQueue } from './alarm-queue';
import type { AlarmNotification } from './allocate-notifications';

const planEntrySchema = v.object({
  alarmId: v.string(),
  meetingId: v.string(),
  groupId: v.string(),
  fireAtMs: v.number(),
  expiresAtMs: v.number(),
  maxRingMs: v.number(),
  toneId: v.picklist(TONE_IDS),
  vibration: v.picklist([...VIBRATION_LEVELS, 'off']),
  dismissMode: v.picklist(DISMISS_MODES),
  title: v.string(),
  body: v.string(),
  missedBody: v.nullable(v.string()),
  dismissLabel: v.string(),
  openLabel: v.string(),
  alarmChannelName: v.string(),
  missedChannelName: v.string(),
});

export const alarmIdsSchema = v.array(v.string());

export const alarmQueueSchema: v.GenericSchema<AlarmQueue> = v.object({
  alarms: v.array(v.object({ entry: planEntrySchema, ringStartMs: v.nullable(v.number()) })),
  events: v.array(
    v.object({
      eventId: v.string(),
      alarmId: v.string(),
      type: v.picklist(['fired', 'dismissed', 'timedOut', 'expired']),
      occurredAtMs: v.number(),
    }),
  ),
  finishedIds: alarmIdsSchema,
});

export const alarmNotificationsSchema: v.GenericSchema<AlarmNotification[]> = v.array(
  v.object({
    id: v.string(),
    alarmId: v.string(),
    atMs: v.number(),
    title: v.string(),
    body: v.string(),
    toneId: v.nullable(v.picklist(TONE_IDS)),
  }),
);
