import type { FakeClock } from '../../../dev/fakes/fake-clock';
import { MINUTE_MS } from '../../../src/domain/duration';
import {
  createRecord,
  findRing,
  finishKinds,
  getRecordId,
  LATE_RING_LIMIT_MS,
  type AlarmRecord,
} from './alarm-record';
import { applyCapacity } from './apply-capacity';
import { KnownData } from './known-data';
import { LONG_LEAD_RING_MS, updateRecord } from './update-record';
import type { CheckName, ReportViolation } from './violation';

/** Compares what the OS rings with the rings that follow from `known` and the user's answers. */
export class Oracle {
  readonly known = new KnownData();
  records = new Map<string, AlarmRecord>();
  /** The rings that were checked for silence only. */
  exemptRingCount = 0;
  private canRing = true;
  /** No ring is late at this instant: the app last ran, or the OS became able to ring. */
  private baselineMs = 0;
  private isRepeatOn = true;

  constructor(
    readonly clock: FakeClock,
    /** Returns the record ids of the entries for which the speaker plays. */
    readonly getSoundingIds: () => Set<string>,
    readonly report: ReportViolation,
  ) {}

  /** The app has run, so everything in `known` applies from now on. */
  applyKnownData(): void {
    this.checkDeadlines();
    this.records = this.getUpdatedRecords();
    for (const record of this.records.values()) record.interruptedFromMs = null;
    this.baselineMs = this.clock.getNowMs();
    this.isRepeatOn = this.known.settings.repeatUntilDismissed;
  }

  /** The process has died. Marks the records for which the OS holds an outdated plan. */
  markInterruptedChanges(): void {
    const soundingIds = this.getSoundingIds();
    for (const [id, next] of this.getUpdatedRecords()) {
      const record = this.records.get(id) ?? createRecord(next.key, next.startMs, next.rearmCount);
      const describe = ({ expectedRings, isSilent, rearmCount }: AlarmRecord) =>
        JSON.stringify([expectedRings, isSilent, rearmCount]);
      if (describe(record) === describe(next)) continue;
      record.interruptedFromMs = Math.min(
        record.interruptedFromMs ?? Infinity,
        soundingIds.has(id) ? -Infinity : Infinity,
        ...[...record.expectedRings, ...next.expectedRings].map(({ atMs }) => atMs),
      );
      this.records.set(id, record);
    }
  }

  /** Call it after each change of the power, the OS's refusal or the clock. */
  setCanRing(canRing: boolean): void {
    this.canRing = canRing;
    this.baselineMs = this.clock.getNowMs();
  }

  /** The OS restarts a ring's timeout when the clock is set back, so one minute is certain. */
  handleClockSetBack(): void {
    for (const record of this.records.values()) {
      record.soundsUntilMs &&= Math.min(record.soundsUntilMs, this.clock.getNowMs() + MINUTE_MS);
    }
  }

  checkDeadlines(): void {
    const nowMs = this.clock.getNowMs();
    for (const record of this.records.values()) {
      if (nowMs >= (record.interruptedFromMs ?? Infinity)) record.isExempt = true;
      const expiresAtMs = record.startMs + LATE_RING_LIMIT_MS;
      for (const ring of record.expectedRings) {
        const isOverdue = Math.max(ring.atMs, this.baselineMs) < Math.min(nowMs, expiresAtMs);
        if (ring.isRequired && isOverdue && this.canRing && !record.isExempt) {
          this.reportRecord('missedOrLate', record);
        }
        if (nowMs >= expiresAtMs) ring.isRequired = false;
      }
      if (nowMs >= (record.soundsUntilMs ?? Infinity)) record.soundsUntilMs = null;
    }
  }

  checkRing(id: string): void {
    this.checkDeadlines();
    const nowMs = this.clock.getNowMs();
    const record = this.records.get(id);
    if (record === undefined) return this.report('rangWhileSilent', `${id} is not a known meeting`);
    if (record.isSilent) return this.reportRecord('rangWhileSilent', record);
    record.hasEverRung = true;
    if (record.isExempt) {
      this.exemptRingCount += 1;
      return;
    }
    const expiresAtMs = record.startMs + LATE_RING_LIMIT_MS;
    const dueRings = record.expectedRings.filter(({ atMs }) => atMs <= nowMs);
    const ring = dueRings.find(({ isRequired }) => isRequired) ?? dueRings[0];
    if (ring === undefined || nowMs >= expiresAtMs) {
      return this.reportRecord(
        record.isAnswered ? 'repeatedAfterAnswer' : 'unexpectedRing',
        record,
      );
    }
    if (ring.kind === 'lead') {
      record.rungLeadAtMs = ring.atMs;
      record.isRepeatPromised = findRing(record, 'repeat') !== undefined;
    }
    finishKinds(record, [ring.kind]);
    const minRingMs = this.isRepeatOn ? LONG_LEAD_RING_MS : MINUTE_MS;
    record.soundsUntilMs = Math.min(nowMs + minRingMs, expiresAtMs);
  }

  /** Checks that the speaker plays for every ring under way, and for no silent meeting. */
  checkSound(): void {
    this.checkDeadlines();
    const soundingIds = this.getSoundingIds();
    for (const [id, record] of this.records) {
      if (soundingIds.has(id)) {
        if (record.isSilent) this.reportRecord('rangWhileSilent', record);
      } else if (record.soundsUntilMs !== null && this.canRing && !record.isExempt) {
        this.reportRecord('stoppedEarly', record);
      }
    }
  }

  /** Disconnect deletes the alarm history of the Google meetings, so they start afresh. */
  disconnectAccount(): void {
    this.known.disconnectAccount();
    for (const [id, { key }] of this.records) {
      if (!key.startsWith('m')) this.records.delete(id);
    }
  }

  reportRecord(check: CheckName, record: AlarmRecord): void {
    const json = JSON.stringify(record, (name, value) =>
      name.endsWith('Ms') && Number.isFinite(value) ? new Date(value).toISOString() : value,
    );
    this.report(check, `${getRecordId(record)} ${json}`);
  }

  private getUpdatedRecords(): Map<string, AlarmRecord> {
    const { known, clock } = this;
    const meetings = known.getMeetings();
    const soundingIds = this.getSoundingIds();
    const inputs = { known, nowMs: clock.getNowMs(), timeZone: clock.getTimeZoneName() };
    const records = new Map(this.records);
    for (const meeting of meetings.values()) {
      const id = getRecordId(meeting);
      if (!records.has(id)) records.set(id, createRecord(meeting.key, meeting.startMs, 0));
    }
    for (const [id, record] of records) {
      const meeting = meetings.get(record.key);
      const current = meeting?.startMs === record.startMs ? meeting : undefined;
      records.set(
        id,
        updateRecord(record, current, { ...inputs, isSounding: soundingIds.has(id) }),
      );
    }
    applyCapacity([...records.values()], soundingIds, inputs.nowMs);
    return records;
  }
}
