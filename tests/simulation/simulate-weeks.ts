import * as fc from 'fast-check';
import initSqlJs from 'sql.js';

import { shrinkWeek } from './shrink-week';
import { simulateWeek, type WeekResult } from './simulate-week';
import { weekArbitrary, type Week } from './week-arbitrary';

export interface SimulationSummary {
  runCount: number;
  durationMs: number;
  ringCount: number;
  exemptRingCount: number;
  eventCounts: Record<string, number>;
  /** The first violation with its shrunk counterexample; null if there is none. */
  failureReport: string | null;
}

export function formatFailure(week: Week, { violation, trace }: WeekResult): string {
  return [
    ...trace,
    `${violation?.check}: ${violation?.detail}`,
    `Replay: npm run simulate -- --replay '${JSON.stringify(week)}'`,
  ].join('\n');
}

/** Simulates `runCount` random weeks, and stops at the first one with a violation. */
export async function simulateWeeks(runCount: number, seed: number): Promise<SimulationSummary> {
  const sqlJs = await initSqlJs();
  const summary: SimulationSummary = {
    runCount: 0,
    durationMs: 0,
    ringCount: 0,
    exemptRingCount: 0,
    eventCounts: {},
    failureReport: null,
  };
  const property = fc.property(weekArbitrary, async (week) => {
    const result = await simulateWeek(sqlJs, week);
    summary.runCount += 1;
    summary.durationMs += result.durationMs;
    summary.ringCount += result.ringCount;
    summary.exemptRingCount += result.exemptRingCount;
    for (const [name, count] of result.eventCounts) {
      summary.eventCounts[name] = (summary.eventCounts[name] ?? 0) + count;
    }
    if (result.violation === null) return true;
    const { check } = result.violation;
    const shrunk = await shrinkWeek(
      week,
      async (candidate) => (await simulateWeek(sqlJs, candidate)).violation?.check === check,
    );
    summary.failureReport = formatFailure(shrunk, await simulateWeek(sqlJs, shrunk));
    return false;
  });
  // A week has a fixed length, which fast-check would not shrink, so `shrinkWeek` does it.
  try {
    await fc.assert(property, { numRuns: runCount, seed, endOnFailure: true });
  } catch (error) {
    if (summary.failureReport === null) throw error;
  }
  return summary;
}
