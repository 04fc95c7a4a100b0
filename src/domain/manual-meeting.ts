import type { AlarmInputs } from './alarms/alarm-inputs';
import { rearmOnOffsetChange, resolveAlarmChoices } from './alarms/resolve-alarm-choices';
import type { Meeting } from './meeting';

/** What the editor sets. Its switch is always the meeting's own, so no filter silences it. */
export interface ManualMeetingFields extends Pick<
  Meeting,
  'title' | 'startMs' | 'endMs' | 'joinUrl' | 'offsetMin'
> {
  alarmEnabled: boolean;
}

export function createManualMeeting(
  id: string,
  fields: ManualMeetingFields,
  nowMs: number,
): Meeting {
  return {
    id,
    source: 'manual',
    externalId: null,
    calendarId: null,
    iCalUid: null,
    seriesKey: null,
    originalStartMs: null,
    allDay: false,
    location: null,
    ownResponse: null,
    eventType: 'default',
    status: 'confirmed',
    snoozeCountOverride: null,
    alarmGeneration: 0,
    updatedAtMs: nowMs,
    deletedAtMs: null,
    ...fields,
  };
}

export function editManualMeeting(
  meeting: Meeting,
  fields: ManualMeetingFields,
  inputs: AlarmInputs,
): Meeting {
  const edited = { ...meeting, ...fields, updatedAtMs: inputs.nowMs };
  return rearmOnOffsetChange(edited, resolveAlarmChoices(meeting, inputs).offsetMin, inputs);
}
