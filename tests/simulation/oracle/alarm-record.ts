import { MINUTE_MS } from '../../../src/domain/duration';
import { FINAL_LEAD_MS } from './meeting-rules';

/** `lead` is the first ring or a snooze. */
export type RingKind = 'lead' | 'repeat' | 'atStart';

export interface ExpectedRing {
  kind: RingKind;
  atMs: number;
  /** False beyond the horizon and after the ring's window: it may ring, but need not. */
  isRequired: boolean;
}

/** What has happened to one meeting at one start time, and which rings the user still expects. */
export interface AlarmRecord {
  key: string;
  startMs: number;
  rearmCount: number;
  expectedRings: ExpectedRing[];
  /** Whether the meeting is cancelled, moved or silenced, as of the app's latest run. */
  isSilent: boolean;
  hasEverRung: boolean;
  /** The kinds that have rung or been answered. A snooze removes `lead` and `repeat`. */
  finishedKinds: RingKind[];
  /** The planned time of the lead that rang last. */
  rungLeadAtMs: number | null;
  /** True if that lead rang with a repeat planned after it. */
  isRepeatPromised: boolean;
  /** True if a ring at the start was planned once the meeting had rung. */
  isAtStartPromised: boolean;
  isAnswered: boolean;
  snoozeCount: number;
  snoozedUntilMs: number | null;
  /** The current ring must sound until this instant unless it is answered or silenced. */
  soundsUntilMs: number | null;
  /** The earliest ring affected by a change that a killed process has not passed to the OS. */
  interruptedFromMs: number | null;
  /** True if that ring came due before the app ran again. Only silence is checked from then on. */
  isExempt: boolean;
}

export function getRecordId({ key, startMs }: { key: string; startMs: number }): string {
  return `${key}@${startMs}`;
}

export const LATE_RING_LIMIT_MS = 30 * MINUTE_MS;

export function createRecord(key: string, startMs: number, rearmCount: number): AlarmRecord {
  return {
    key,
    startMs,
    rearmCount,
    expectedRings: [],
    isSilent: false,
    hasEverRung: false,
    finishedKinds: [],
    rungLeadAtMs: null,
    isRepeatPromised: false,
    isAtStartPromised: false,
    isAnswered: false,
    snoozeCount: 0,
    snoozedUntilMs: null,
    soundsUntilMs: null,
    interruptedFromMs: null,
    isExempt: false,
  };
}

export function findRing(record: AlarmRecord, kind: RingKind): ExpectedRing | undefined {
  return record.expectedRings.find((ring) => ring.kind === kind);
}

export function finishKinds(record: AlarmRecord, kinds: RingKind[]): void {
  record.finishedKinds = [...record.finishedKinds, ...kinds];
  record.expectedRings = record.expectedRings.filter(({ kind }) => !kinds.includes(kind));
}

/** The ring at the start follows an early dismissal unless `endsAllRings` is set. */
export function dismissRecord(record: AlarmRecord, endsAllRings: boolean): void {
  finishKinds(record, endsAllRings ? ['lead', 'repeat', 'atStart'] : ['lead', 'repeat']);
  record.isAnswered = true;
  record.soundsUntilMs = null;
}

export function snoozeRecord(record: AlarmRecord, untilMs: number): void {
  record.snoozeCount += 1;
  record.snoozedUntilMs = untilMs;
  record.soundsUntilMs = null;
  record.rungLeadAtMs = null;
  record.isRepeatPromised = false;
  record.finishedKinds = record.finishedKinds.filter((kind) => kind === 'atStart');
  record.expectedRings = record.expectedRings.filter(({ kind }) => kind === 'atStart');
}

/** A snooze that ends at the start has replaced the ring at the start, which does not return. */
export function cancelRecordRing(record: AlarmRecord, kind: RingKind): void {
  if (kind === 'atStart') finishKinds(record, ['atStart']);
  else
    dismissRecord(
      record,
      findRing(record, kind)?.atMs === record.startMs && !findRing(record, 'atStart'),
    );
}

/** Join outside the ring screen counts in the last 15 minutes, or 5 before the first ring. */
export function joinRecordEarly(record: AlarmRecord, nowMs: number): void {
  const awaitsFirstRing = record.snoozeCount === 0 && findRing(record, 'lead') !== undefined;
  const leadMs = awaitsFirstRing ? 5 * MINUTE_MS : FINAL_LEAD_MS;
  if (nowMs >= record.startMs - leadMs) dismissRecord(record, true);
}
