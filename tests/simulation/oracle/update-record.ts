import { MINUTE_MS } from '../../../src/domain/duration';
import {
  createRecord,
  findRing,
  type AlarmRecord,
  type ExpectedRing,
  type RingKind,
} from './alarm-record';
import type { KnownData, KnownMeeting } from './known-data';
import { applyPause, FINAL_LEAD_MS, getRingTimeMs, isSilenced } from './meeting-rules';

export const LONG_LEAD_RING_MS = 15 * MINUTE_MS;

export interface UpdateInputs {
  known: KnownData;
  nowMs: number;
  timeZone: string;
  isSounding: boolean;
}

function requireRing(kind: RingKind, atMs: number): ExpectedRing {
  return { kind, atMs, isRequired: true };
}

/** A ring whose time has passed is expected only if it was expected before, and is now late. */
function expectRing(record: AlarmRecord, kind: RingKind, atMs: number, nowMs: number) {
  const previous = findRing(record, kind);
  return atMs > nowMs ? requireRing(kind, atMs) : previous && { ...previous, atMs };
}

function expectLead(record: AlarmRecord, ringAtMs: number, { known, nowMs }: UpdateInputs) {
  const { startMs, snoozedUntilMs } = record;
  if (record.finishedKinds.includes('lead')) return undefined;
  if (snoozedUntilMs !== null) {
    const atMs = applyPause(snoozedUntilMs, startMs, known.settings);
    return nowMs < startMs ? requireRing('lead', atMs) : expectRing(record, 'lead', atMs, nowMs);
  }
  if (ringAtMs > nowMs) return requireRing('lead', ringAtMs);
  const previous = findRing(record, 'lead');
  const lateRing = previous !== undefined && previous.atMs <= nowMs ? previous : undefined;
  const isTooSoon = !record.hasEverRung && nowMs < startMs && !lateRing?.isRequired;
  return isTooSoon ? requireRing('lead', nowMs) : lateRing;
}

function expectRepeat(record: AlarmRecord, lead: ExpectedRing | undefined, inputs: UpdateInputs) {
  const { settings } = inputs.known;
  const resumeAtMs = record.startMs - FINAL_LEAD_MS;
  const leadAtMs = lead?.atMs ?? (record.isRepeatPromised ? record.rungLeadAtMs : null);
  if (!settings.repeatUntilDismissed || record.finishedKinds.includes('repeat')) return undefined;
  if (leadAtMs === null || leadAtMs + LONG_LEAD_RING_MS >= resumeAtMs) return undefined;
  const atMs = applyPause(resumeAtMs, record.startMs, settings);
  return lead
    ? { ...lead, kind: 'repeat' as const, atMs }
    : expectRing(record, 'repeat', atMs, inputs.nowMs);
}

function expectAtStart(record: AlarmRecord, lead: ExpectedRing | undefined, inputs: UpdateInputs) {
  const { known, nowMs } = inputs;
  const { startMs } = record;
  if (!known.settings.ringAgainAtStart || record.finishedKinds.includes('atStart'))
    return undefined;
  const leadAtMs = lead?.atMs ?? record.rungLeadAtMs;
  if (leadAtMs !== null && leadAtMs >= startMs) return undefined;
  const hasEarlyAlarm = lead || record.isAtStartPromised || findRing(record, 'atStart');
  return hasEarlyAlarm ? expectRing(record, 'atStart', startMs, nowMs) : undefined;
}

function silenceRecord(record: AlarmRecord, isSounding: boolean): AlarmRecord {
  // A ring that was stopped does not return when its meeting does.
  const stoppedKinds: RingKind[] = isSounding ? ['lead', 'repeat'] : [];
  const finishedKinds = [...record.finishedKinds, ...stoppedKinds];
  return { ...record, finishedKinds, expectedRings: [], isSilent: true, soundsUntilMs: null };
}

/** Returns the record after a run of the app. `meeting` is undefined if it is gone or has moved. */
export function updateRecord(
  previous: AlarmRecord,
  meeting: KnownMeeting | undefined,
  inputs: UpdateInputs,
): AlarmRecord {
  const { known, nowMs, timeZone } = inputs;
  const { key, startMs, hasEverRung, isExempt } = previous;
  previous.isAtStartPromised ||= hasEverRung && findRing(previous, 'atStart') !== undefined;
  if (meeting === undefined) return silenceRecord(previous, inputs.isSounding);
  const rearmCount = known.rearmCounts.get(key) ?? 0;
  const record =
    rearmCount === previous.rearmCount
      ? previous
      : { ...createRecord(key, startMs, rearmCount), hasEverRung, isExempt };

  const ringAtMs = getRingTimeMs(meeting, known);
  const isNew = !hasEverRung && !previous.expectedRings.some(({ isRequired }) => isRequired);
  const ringTimesMs = isNew && ringAtMs < nowMs && nowMs < startMs ? [ringAtMs, nowMs] : [ringAtMs];
  const { repeatUntilDismissed, ringAgainAtStart } = known.settings;
  if (repeatUntilDismissed && startMs - ringAtMs > 30 * MINUTE_MS) {
    ringTimesMs.push(startMs - FINAL_LEAD_MS);
  }
  if (ringAgainAtStart) ringTimesMs.push(startMs);
  if (isSilenced(meeting, known, { nowMs, timeZone, ringTimesMs })) {
    return silenceRecord(record, inputs.isSounding && record === previous);
  }
  const lead = expectLead(record, ringAtMs, inputs);
  const rings = [lead, expectRepeat(record, lead, inputs), expectAtStart(record, lead, inputs)];
  return { ...record, isSilent: false, expectedRings: rings.filter((ring) => ring !== undefined) };
}
