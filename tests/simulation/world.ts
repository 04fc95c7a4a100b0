import type { FakePhone } from '../../dev/fake-phone';
import type { PlanEntry } from '../../src/domain/alarm-plan';
import { MINUTE_MS } from '../../src/domain/duration';
import type { AppDriver } from './app-driver';
import { getRecordId, LATE_RING_LIMIT_MS } from './oracle/alarm-record';
import { getMeetingKey } from './oracle/known-data';
import type { Oracle } from './oracle/oracle';

export const TEAM_CALENDAR_ID = 'team@example.com';
export const JOIN_URL = 'https://meet.google.com/abc-defg-hij';

/** Everything that a step acts on. */
export interface World {
  phone: FakePhone;
  app: AppDriver;
  oracle: Oracle;
  /** Adds one to the statistic `name`. */
  count(name: string): void;
  /** The number in the key of the latest meeting or series. */
  meetingSerial: number;
  /** How far each Google series is from the time at which it was created. */
  seriesShiftsMs: Map<string, number>;
}

export function getEntryRecordId({ title, expiresAtMs }: PlanEntry): string {
  return getRecordId({ key: getMeetingKey(title), startMs: expiresAtMs - LATE_RING_LIMIT_MS });
}

/** Starts are multiples of five minutes, so that some alarms are simultaneous. */
export function getStartMs({ phone }: World, startsInMin: number): number {
  const gridMs = 5 * MINUTE_MS;
  return Math.round((phone.clock.getNowMs() + startsInMin * MINUTE_MS) / gridMs) * gridMs;
}

/** Selects among the meetings that can still ring, earliest first. `target` wraps around. */
export function selectUpcoming<Item extends { startMs: number }>(
  { phone }: World,
  items: Iterable<Item>,
  target: number,
): Item | undefined {
  const upcoming = [...items]
    .filter(({ startMs }) => startMs + LATE_RING_LIMIT_MS > phone.clock.getNowMs())
    .sort((first, second) => first.startMs - second.startMs);
  return upcoming[target % upcoming.length];
}
