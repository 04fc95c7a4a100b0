import { parseArgs } from 'node:util';
import initSqlJs from 'sql.js';

import { DAY_MS } from '../../src/domain/duration';
import { simulateWeek } from './simulate-week';
import { formatFailure, simulateWeeks } from './simulate-weeks';
import type { Week } from './week-arbitrary';

function parseInteger(name: string, text: string, min: number): number {
  if (!/^\d+$/.test(text) || Number(text) < min) {
    throw new RangeError(`--${name} must be an integer of at least ${min}, got ${text}`);
  }
  return Number(text);
}

/** Resolves to true if there was no violation. */
async function replayWeek(week: Week): Promise<boolean> {
  const result = await simulateWeek(await initSqlJs(), week);
  console.log(result.violation ? formatFailure(week, result) : 'Violations: 0');
  return result.violation === null;
}

/** Resolves to true if there was no violation. */
async function runWeeks(runCount: number, seed: number): Promise<boolean> {
  console.log(`Seed: ${seed}`);
  const summary = await simulateWeeks(runCount, seed);
  console.log(`Runs: ${summary.runCount} (${Math.round(summary.durationMs / DAY_MS)} days)`);
  console.log(`Alarms rung: ${summary.ringCount} (${summary.exemptRingCount} exempt after a kill)`);
  console.log('Answers given and faults injected:');
  for (const [name, count] of Object.entries(summary.eventCounts).sort()) {
    console.log(`  ${name}: ${count}`);
  }
  console.log(`Violations: ${summary.failureReport === null ? 0 : 1}`);
  if (summary.failureReport !== null) console.log(summary.failureReport);
  return summary.failureReport === null;
}

async function main(): Promise<void> {
  const { runs, seed, replay } = parseArgs({
    options: {
      runs: { type: 'string', default: '100' },
      seed: { type: 'string', default: String(Date.now() % 1_000_000) },
      replay: { type: 'string' },
    },
  }).values;
  const isPassing =
    replay === undefined
      ? await runWeeks(parseInteger('runs', runs, 1), parseInteger('seed', seed, 0))
      : await replayWeek(JSON.parse(replay));
  process.exitCode = isPassing ? 0 : 1;
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
