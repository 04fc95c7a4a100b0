import type { AlarmKind } from '../alarms/alarm-instance';
import { getAlarmStatus, type AlarmStatus } from '../alarms/get-alarm-status';
import type { PlanInputs } from '../alarms/plan-alarms';
import { hasSameFields } from '../has-same-fields';
import { getLocalDay, type LocalDay } from '../local-time';
import type { Meeting } from '../meeting';
import { getFirstDay, hasEnded, isInProgress } from '../meeting-time';
import { normalizeText } from '../normalize-text';

/** Where a meeting is listed. It keeps its identity while only the meeting's content changes. */
export interface AgendaPosition {
  meetingId: string;
  /** The meeting's first day, or today if that has passed. */
  day: LocalDay;
}

export interface AgendaEntry {
  position: AgendaPosition;
  meeting: Meeting;
  status: Omit<AlarmStatus, 'alarms'>;
  isInProgress: boolean;
  normalizedTitle: string;
}

export interface Agenda {
  /** The meetings that have not ended: by day, all-day ones first, then by start. */
  entries: readonly AgendaEntry[];
  entriesByMeetingId: ReadonlyMap<string, AgendaEntry>;
  nextAlarm: NextAlarm | null;
}

export interface NextAlarm {
  meeting: Meeting;
  kind: AlarmKind;
  fireAtMs: number;
}

function reuseIfEqual<Value extends object>(previous: Value | undefined, next: Value): Value {
  if (previous === undefined) return next;
  return previous === next || hasSameFields(previous, next) ? previous : next;
}

function buildEntry(
  meeting: Meeting,
  inputs: PlanInputs,
  today: LocalDay,
  previous: AgendaEntry | undefined,
): AgendaEntry {
  const { nowMs, timeZone } = inputs;
  const { alarms: _alarms, ...status } = getAlarmStatus(meeting, inputs);
  status.phase = reuseIfEqual(previous?.status.phase, status.phase);
  const day = Math.max(today, getFirstDay(meeting, timeZone));
  return reuseIfEqual(previous, {
    position: reuseIfEqual(previous?.position, { meetingId: meeting.id, day }),
    meeting: reuseIfEqual(previous?.meeting, meeting),
    status: reuseIfEqual(previous?.status, status),
    isInProgress: isInProgress(meeting, nowMs, timeZone),
    normalizedTitle:
      previous?.meeting.title === meeting.title
        ? previous.normalizedTitle
        : normalizeText(meeting.title),
  });
}

/** An alarm that the OS refused will not ring, so it is not counted down to. */
function findNextAlarm(entries: readonly AgendaEntry[]): NextAlarm | null {
  let next: NextAlarm | null = null;
  for (const { meeting, status } of entries) {
    const { phase, hasSchedulingError } = status;
    if (phase.type !== 'scheduled' || hasSchedulingError) continue;
    if (next === null || phase.fireAtMs < next.fireAtMs) {
      next = { meeting, kind: phase.kind, fireAtMs: phase.fireAtMs };
    }
  }
  return next;
}

/** Every part that equals its counterpart in `previous` is that object, so that it is not rendered. */
export function buildAgenda(inputs: PlanInputs, previous?: Agenda): Agenda {
  const { meetings, nowMs, timeZone } = inputs;
  const today = getLocalDay(nowMs, timeZone);
  const entries = meetings
    .filter((meeting) => !hasEnded(meeting, nowMs, timeZone))
    .map((meeting) =>
      buildEntry(meeting, inputs, today, previous?.entriesByMeetingId.get(meeting.id)),
    )
    .sort(
      (first, second) =>
        first.position.day - second.position.day ||
        Number(second.meeting.allDay) - Number(first.meeting.allDay),
    );
  const nextAlarm = findNextAlarm(entries);
  return {
    entries,
    entriesByMeetingId: new Map(entries.map((entry) => [entry.meeting.id, entry])),
    nextAlarm: nextAlarm && reuseIfEqual(previous?.nextAlarm ?? undefined, nextAlarm),
  };
}
