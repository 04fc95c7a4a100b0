import { DAY_MS, MINUTE_MS } from '../duration';
import type { AlarmInputs } from './alarm-inputs';
import { isRinging, type AlarmInstance } from './alarm-instance';

export const HORIZON_DAYS = 14;
const MAX_PLAN_ENTRY_COUNT = 50;

/** The active alarms of one meeting, earliest first. They enter the plan together or not at all. */
export type AlarmSequence = [AlarmInstance, ...AlarmInstance[]];

export interface HorizonResult {
  alarms: AlarmInstance[];
  /** The earliest ring time that is not in the plan; null if the plan holds every alarm. */
  firstUnplannedAtMs: number | null;
  /** When to ask the user to open the app, so that the horizon rolls. */
  horizonNoticeAtMs: number | null;
}

/** The horizon counts from the end of a pause, so that alarms resume with the app closed. */
export function getHorizonEndMs(pausedUntilMs: number | null, nowMs: number): number {
  return Math.max(nowMs, pausedUntilMs ?? nowMs) + HORIZON_DAYS * DAY_MS;
}

function hasReservedSlot([next]: AlarmSequence): boolean {
  return next.kind !== 'primary' || isRinging(next);
}

/** Selects the sequences to hand to the OS: those under way, then the earliest of the others. */
export function applyHorizon(
  sequences: AlarmSequence[],
  { settings, nowMs }: Pick<AlarmInputs, 'settings' | 'nowMs'>,
): HorizonResult {
  const horizonEndMs = getHorizonEndMs(settings.pausedUntilMs, nowMs);
  const alarms = sequences.filter(hasReservedSlot).flat();
  const candidates = sequences
    .filter((sequence) => !hasReservedSlot(sequence))
    .sort(([first], [second]) => first.fireAtMs - second.fireAtMs);

  let lastPlannedAtMs = nowMs;
  let firstUnplannedAtMs: number | null = null;
  for (const sequence of candidates) {
    const [lead] = sequence;
    const isFull = alarms.length + sequence.length > MAX_PLAN_ENTRY_COUNT;
    if (isFull || lead.meetingStartMs > horizonEndMs) {
      firstUnplannedAtMs ??= lead.fireAtMs;
      if (isFull) break;
    } else {
      alarms.push(...sequence);
      lastPlannedAtMs = Math.max(lastPlannedAtMs, lead.fireAtMs);
    }
  }

  return {
    alarms: alarms.sort((first, second) => first.fireAtMs - second.fireAtMs),
    firstUnplannedAtMs,
    horizonNoticeAtMs:
      firstUnplannedAtMs === null
        ? null
        : Math.max(firstUnplannedAtMs - DAY_MS, lastPlannedAtMs + MINUTE_MS),
  };
}
