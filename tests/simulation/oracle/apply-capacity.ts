import { DAY_MS } from '../../../src/domain/duration';
import { findRing, getRecordId, LATE_RING_LIMIT_MS, type AlarmRecord } from './alarm-record';

const HORIZON_MS = 14 * DAY_MS;
const MAX_ENTRY_COUNT = 50;
const MAX_ENTRIES_PER_MEETING = 3;

function getFirstRingMs(record: AlarmRecord): number {
  const isUnderWay = record.isExempt || record.snoozeCount > 0;
  return (isUnderWay ? null : findRing(record, 'lead')?.atMs) ?? -Infinity;
}

/** An upper bound: while a meeting sounds, each of its rings so far may still hold an entry. */
function countEntries(record: AlarmRecord, soundingIds: Set<string>): number {
  if (record.isExempt) return MAX_ENTRIES_PER_MEETING;
  const isSounding = soundingIds.has(getRecordId(record));
  return record.expectedRings.length + (isSounding ? new Set(record.finishedKinds).size : 0);
}

/** Makes the rings beyond the OS's 14 days and 50 entries optional. */
export function applyCapacity(
  records: AlarmRecord[],
  soundingIds: Set<string>,
  nowMs: number,
): void {
  const current = records
    .filter((record) => !record.isSilent && nowMs < record.startMs + LATE_RING_LIMIT_MS)
    .map((record) => ({ record, firstRingMs: getFirstRingMs(record) }))
    .sort((first, second) => first.firstRingMs - second.firstRingMs || 0);
  let entryCount = 0;
  const overflow = current.find(
    ({ record }) => (entryCount += countEntries(record, soundingIds)) > MAX_ENTRY_COUNT,
  );
  for (const { record, firstRingMs } of current) {
    const isBeyondHorizon =
      firstRingMs >= (overflow?.firstRingMs ?? Infinity) || record.startMs > nowMs + HORIZON_MS;
    if (!isBeyondHorizon || firstRingMs === -Infinity) continue;
    record.expectedRings = record.expectedRings.map((ring) => ({ ...ring, isRequired: false }));
  }
}
