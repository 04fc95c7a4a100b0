import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  assertObservations,
  loadContractCases,
  type ContractStep,
  type Observation,
} from '../../modules/meeting-alarm/contract/contract-cases';
import { runTool } from './run-tool';

const SOURCE_PATHS = [
  'modules/meeting-alarm/android/src/main/java/expo/modules/meetingalarm/queue',
  'modules/meeting-alarm/contract/ContractDriver.kt',
];

/** An array becomes a repeated key and an object a nested query string. Null is left out. */
function encodeQuery(fields: object): string {
  const query = new URLSearchParams();
  for (const [key, field] of Object.entries(fields)) {
    for (const value of [field].flat()) {
      if (value === null || value === undefined) continue;
      query.append(key, typeof value === 'object' ? encodeQuery(value) : String(value));
    }
  }
  return query.toString();
}

function parseObservation(line: string): Observation {
  const query = new URLSearchParams(line);
  return {
    result: query.getAll('result'),
    ringingIds: query.getAll('ringingIds'),
    osAlarmIds: query.getAll('osAlarmIds'),
    missedNotifications: query.getAll('missedNotifications'),
    osCallCount: Number(query.get('osCallCount')),
    stateChangeCount: Number(query.get('stateChangeCount')),
  };
}

function runSteps(jarPath: string, steps: ContractStep[]): Observation[] {
  const storeDirectory = mkdtempSync(path.join(path.dirname(jarPath), 'store-'));
  const input = steps.map((step) => encodeQuery({ ...step, expected: null })).join('\n');
  const output = runTool('java', ['-jar', jarPath, storeDirectory], input);
  return output.trimEnd().split(/\r?\n/).map(parseObservation);
}

/** Compiles the Android-free queue package and runs every contract case on it. */
export async function checkKotlinContract(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'meeting-alarm-contract-'));
  try {
    const jarPath = path.join(outputDirectory, 'contract-driver.jar');
    runTool('kotlinc', [...SOURCE_PATHS, '-Werror', '-include-runtime', '-d', jarPath]);
    const contractCases = loadContractCases();
    for (const contractCase of contractCases) {
      assertObservations(contractCase, runSteps(jarPath, contractCase.steps));
    }
    console.log(`The Kotlin queue passes ${contractCases.length} contract cases.`);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
