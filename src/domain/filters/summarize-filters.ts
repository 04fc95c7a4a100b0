import { getAlarmStatus, type AlarmStatus } from '../alarms/get-alarm-status';
import type { PlanInputs } from '../alarms/plan-alarms';
import type { Meeting } from '../meeting';

export interface SilencedMeeting {
  meeting: Meeting;
  status: AlarmStatus;
}

export interface FilterSummary {
  /** The meetings that have not started. All-day events never ring and are not counted. */
  upcomingCount: number;
  /** Those of them that a filter silences, in the order of `inputs.meetings`. */
  silencedMeetings: SilencedMeeting[];
}

/** For a timed meeting, only its own switch or a filter turns `isSwitchOn` off. */
function isSilencedByFilter({ status: { isSwitchOn, phase } }: SilencedMeeting): boolean {
  return !isSwitchOn && phase.type === 'silent' && phase.reason !== 'switchedOff';
}

/** Returns the effect of the `MeetingFilters`. "All alarms" and a pause do not change it. */
export function summarizeFilters(inputs: PlanInputs): FilterSummary {
  const upcomingMeetings = inputs.meetings.filter(
    ({ allDay, startMs }) => !allDay && startMs > inputs.nowMs,
  );
  return {
    upcomingCount: upcomingMeetings.length,
    silencedMeetings: upcomingMeetings
      .map((meeting) => ({ meeting, status: getAlarmStatus(meeting, inputs) }))
      .filter(isSilencedByFilter),
  };
}
