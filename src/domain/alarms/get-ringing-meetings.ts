import { MINUTE_MS } from '../duration';
import type { Meeting } from '../meeting';
import { isRinging, type AlarmInstance } from './alarm-instance';
import type { PlanInputs } from './plan-alarms';
import { resolveAlarmChoices } from './resolve-alarm-choices';

export interface SnoozeOffer {
  untilMs: number;
  /** True if the snooze ends at the meeting's start. */
  endsAtStart: boolean;
  /** The snoozes left, including this one. */
  remainingCount: number;
}

export interface RingingMeeting {
  meetingId: string;
  /** Null for the test alarm, and for a removed meeting until the OS has stopped its alarm. */
  meeting: Meeting | null;
  /** One of the meeting's ringing instances. */
  alarm: AlarmInstance;
  /** Null if no snooze is left or the meeting has started. */
  snooze: SnoozeOffer | null;
}

function getSnoozeOffer(
  meeting: Meeting,
  alarm: AlarmInstance,
  inputs: PlanInputs,
): SnoozeOffer | null {
  const remainingCount = resolveAlarmChoices(meeting, inputs).snoozeMax - alarm.snoozesUsed;
  if (remainingCount <= 0 || inputs.nowMs >= meeting.startMs || alarm.kind === 'atStart') {
    return null;
  }
  const untilMs = Math.min(inputs.nowMs + inputs.settings.snoozeMin * MINUTE_MS, meeting.startMs);
  return { untilMs, endsAtStart: untilMs === meeting.startMs, remainingCount };
}

function compareForRingScreen(first: RingingMeeting, second: RingingMeeting): number {
  const getLinkRank = ({ meeting }: RingingMeeting): number => (meeting?.joinUrl ? 0 : 1);
  return (
    first.alarm.meetingStartMs - second.alarm.meetingStartMs ||
    getLinkRank(first) - getLinkRank(second) ||
    first.meetingId.localeCompare(second.meetingId)
  );
}

/** Returns each meeting that is ringing once: the earliest first, and a call before the others. */
export function getRingingMeetings(inputs: PlanInputs): RingingMeeting[] {
  const ringingAlarms = [...inputs.alarmInstances.values()]
    .map((instances) => instances.find(isRinging))
    .filter((alarm) => alarm !== undefined);
  if (ringingAlarms.length === 0) return [];

  const meetingsById = new Map(inputs.meetings.map((meeting) => [meeting.id, meeting]));
  return ringingAlarms
    .map((alarm) => {
      const meeting = meetingsById.get(alarm.meetingId) ?? null;
      const snooze = meeting && getSnoozeOffer(meeting, alarm, inputs);
      return { meetingId: alarm.meetingId, meeting, alarm, snooze };
    })
    .sort(compareForRingScreen);
}

export function isAnyAlarmRinging({ alarmInstances }: PlanInputs): boolean {
  return [...alarmInstances.values()].some((instances) => instances.some(isRinging));
}
