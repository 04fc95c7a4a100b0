import { and, desc, gte, inArray, isNotNull, isNull, lt, or } from 'drizzle-orm';

import type { AlarmInstance } from '../domain/alarms/alarm-instance';
import { hasSameFields } from '../domain/has-same-fields';
import type { Database } from './database';
import { alarmInstances } from './schema';
import { upsertRows } from './upsert-rows';

/** Returns the active instances, and the ended ones of meetings that start at or after `fromMs`. */
export function readCurrentAlarmInstances(database: Database, fromMs: number): AlarmInstance[] {
  return database
    .select()
    .from(alarmInstances)
    .where(or(gte(alarmInstances.meetingStartMs, fromMs), isNull(alarmInstances.endedAtMs)))
    .orderBy(alarmInstances.fireAtMs, alarmInstances.id)
    .all();
}

/** Returns the ended instances planned for `fromMs` or later, latest first. */
export function readEndedAlarmInstances(database: Database, fromMs: number): AlarmInstance[] {
  return database
    .select()
    .from(alarmInstances)
    .where(and(isNotNull(alarmInstances.endedAtMs), gte(alarmInstances.fireAtMs, fromMs)))
    .orderBy(desc(alarmInstances.fireAtMs), alarmInstances.id)
    .all();
}

/** Writes only the difference between `previous` and `next`. Returns true if there was one. */
export function replaceAlarmInstances(
  database: Database,
  previous: readonly AlarmInstance[],
  next: readonly AlarmInstance[],
): boolean {
  const previousById = new Map(previous.map((instance) => [instance.id, instance]));
  const nextIds = new Set(next.map(({ id }) => id));
  const removedIds = [...previousById.keys()].filter((id) => !nextIds.has(id));
  const changed = next.filter((instance) => {
    const stored = previousById.get(instance.id);
    return stored === undefined || !hasSameFields(stored, instance);
  });
  if (removedIds.length === 0 && changed.length === 0) return false;
  database.transaction((transaction) => {
    transaction.delete(alarmInstances).where(inArray(alarmInstances.id, removedIds)).run();
    upsertRows(transaction, alarmInstances, [alarmInstances.id], changed);
  });
  return true;
}

export function pruneAlarmInstances(database: Database, meetingStartBeforeMs: number): void {
  database
    .delete(alarmInstances)
    .where(lt(alarmInstances.meetingStartMs, meetingStartBeforeMs))
    .run();
}
