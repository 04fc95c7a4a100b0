import { MINUTE_MS } from '../duration';
import { groupBy } from '../group-by';
import { getLocalDay, type LocalDay, type TimeZone } from '../local-time';
import type { AlarmInstance, EndedState } from './alarm-instance';

export interface HistoryEntry extends AlarmInstance {
  state: EndedState;
}

export interface HistoryDay {
  day: LocalDay;
  entries: HistoryEntry[];
}

/** A `repeat` only backs up an unanswered ring, so one that was called off is not an event. */
function isHistoryEntry(alarm: AlarmInstance): alarm is HistoryEntry {
  const isUnusedRepeat =
    alarm.kind === 'repeat' && alarm.firedAtMs === null && alarm.state !== 'missed';
  return alarm.endedAtMs !== null && !isUnusedRepeat;
}

/** Groups the ended `alarms` by the local day of their planned time, and keeps their order. */
export function getHistoryDays(alarms: readonly AlarmInstance[], timeZone: TimeZone): HistoryDay[] {
  const entriesByDay = groupBy(alarms.filter(isHistoryEntry), ({ fireAtMs }) =>
    getLocalDay(fireAtMs, timeZone),
  );
  return [...entriesByDay].map(([day, entries]) => ({ day, entries }));
}

/** Returns the whole minutes by which the alarm rang late; 0 if it was on time or never rang. */
export function getDelayMin({ fireAtMs, firedAtMs }: AlarmInstance): number {
  return Math.max(0, Math.floor(((firedAtMs ?? fireAtMs) - fireAtMs) / MINUTE_MS));
}
