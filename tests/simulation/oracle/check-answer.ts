import { MINUTE_MS } from '../../../src/domain/duration';
import { dismissRecord, findRing, snoozeRecord, type AlarmRecord } from './alarm-record';
import type { Oracle } from './oracle';

export type Answer = { type: 'dismiss' | 'snooze' } | { type: 'join'; key: string };

/** `untilMs` is the end of a snooze. */
type Outcome =
  | { type: 'keepRinging' }
  | { type: 'snooze'; untilMs: number }
  | { type: 'dismiss'; endsAllRings: boolean };

function getOutcome(
  { clock, known }: Oracle,
  answer: Answer,
  record: AlarmRecord,
  listed: AlarmRecord[],
): Outcome {
  const nowMs = clock.getNowMs();
  const hasStarted = nowMs >= record.startMs;
  switch (answer.type) {
    case 'dismiss':
      return { type: 'dismiss', endsAllRings: hasStarted };
    case 'snooze': {
      const untilMs = Math.min(nowMs + known.settings.snoozeMin * MINUTE_MS, record.startMs);
      const hasSnoozeLeft = record.snoozeCount < known.getChoices(record.key).snoozeMax;
      return hasSnoozeLeft && !hasStarted ? { type: 'snooze', untilMs } : { type: 'keepRinging' };
    }
    case 'join': {
      const joined = listed.find(({ key }) => key === answer.key) ?? record;
      return record.startMs > joined.startMs && !hasStarted
        ? { type: 'snooze', untilMs: record.startMs }
        : { type: 'dismiss', endsAllRings: true };
    }
  }
}

/**
 * Records the user's `answer` to the rings with `listedIds`, and checks that it stopped them. If the
 * process was killed meanwhile, a ring that still sounds tells the user that the answer was lost.
 */
export function checkAnswer(
  oracle: Oracle,
  answer: Answer,
  listedIds: Set<string>,
  wasKilled: boolean,
): void {
  const soundingIds = oracle.getSoundingIds();
  const listed = [...oracle.records].filter(([id]) => listedIds.has(id));
  const records = listed.map(([, record]) => record);
  for (const [id, record] of listed) {
    const outcome = getOutcome(oracle, answer, record, records);
    if (record.isSilent || (record.isExempt && answer.type === 'snooze')) continue;
    if (soundingIds.has(id)) {
      // The ring at the start has no Snooze, even if the clock has since been set back.
      if (answer.type === 'snooze' && record.finishedKinds.includes('atStart')) continue;
      if (outcome.type !== 'keepRinging' && !wasKilled)
        oracle.reportRecord('answerIgnored', record);
    } else if (outcome.type === 'snooze') {
      snoozeRecord(record, outcome.untilMs);
    } else if (outcome.type === 'dismiss') {
      dismissRecord(record, outcome.endsAllRings);
    } else {
      oracle.reportRecord('stoppedEarly', record);
    }
  }
}

/** Checks the OS entries of the snoozed meetings, so that a late snooze fails before it is due. */
export function checkSnoozeEnds(oracle: Oracle, entries: { id: string; fireAtMs: number }[]): void {
  for (const { id, fireAtMs } of entries) {
    const record = oracle.records.get(id);
    if (record?.snoozeCount && findRing(record, 'lead') && fireAtMs > record.startMs) {
      oracle.reportRecord('snoozeAfterStart', record);
    }
  }
}
