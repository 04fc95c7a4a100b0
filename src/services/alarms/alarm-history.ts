import { pruneAlarmInstances, readEndedAlarmInstances } from '../../database/alarm-queries';
import { pruneMeetingRows } from '../../database/meeting-queries';
import type { AlarmInstance } from '../../domain/alarms/alarm-instance';
import { DAY_MS } from '../../domain/duration';
import type { ServiceContext } from '../service-context';

export const HISTORY_DAYS = 30;

function getHistoryStartMs({ clock }: ServiceContext): number {
  return clock.getNowMs() - HISTORY_DAYS * DAY_MS;
}

/** Returns the alarms of the last 30 days that have ended, latest first. */
export function getAlarmHistory(context: ServiceContext): AlarmInstance[] {
  return readEndedAlarmInstances(context.database, getHistoryStartMs(context));
}

/**
 * Deletes older alarms, and the synced meetings that have been out of the snapshot for as long.
 * Until then a meeting that returns keeps its alarm settings.
 */
export function pruneHistory(context: ServiceContext): void {
  const historyStartMs = getHistoryStartMs(context);
  pruneAlarmInstances(context.database, historyStartMs);
  pruneMeetingRows(context.database, historyStartMs);
}
