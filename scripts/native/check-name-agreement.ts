import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { DEVICE_CONDITION_IDS, PERMISSION_IDS } from '../../src/domain/device-status';
import { assertSameMembers } from './project-assertions';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/meeting-alarm');

const TYPESCRIPT_FIELD = /^ {2}(\w+):/gm;
const RECORD_FIELD = /@Field(?:\(.*?\))? va[lr] (\w+)/g;
const KOTLIN_MAP_KEY = /"(\w+)" to /g;
const QUOTED_WORD = /['"](\w+)['"]/g;

interface Sources {
  typescript: string;
  kotlin: string;
  swift: string;
}

async function readSourceTree(directory: string, extension: string): Promise<string> {
  const names = (await readdir(directory, { recursive: true })).filter((name) =>
    name.endsWith(extension),
  );
  return readFiles(names.map((name) => path.join(directory, name)));
}

async function readFiles(filePaths: string[]): Promise<string> {
  return (await Promise.all(filePaths.map((filePath) => readFile(filePath, 'utf8')))).join('\n');
}

/** Returns the first capture of each match of `pattern`, sorted and without duplicates. */
function findNames(source: string, pattern: RegExp): string[] {
  return [...new Set([...source.matchAll(pattern)].map(([, name = '']) => name))].sort();
}

/** Returns the text from `header` to the next match of `end`: by default, the top-level closer. */
function findBlock(source: string, header: string, end = /^[})]/m): string {
  const startIndex = source.indexOf(header);
  assert.ok(startIndex >= 0, `Expected a declaration that starts with "${header}", found none`);
  const rest = source.slice(startIndex + header.length);
  return rest.slice(0, rest.search(end));
}

function assertSameNames(
  subject: string,
  expected: string[],
  namesBySource: Record<string, string[]>,
): void {
  assert.ok(expected.length > 0, `Expected ${subject} in TypeScript, found none`);
  for (const [sourceName, names] of Object.entries(namesBySource)) {
    assertSameMembers(`${subject} in ${sourceName}`, names, expected);
  }
}

function checkModuleDefinition({ typescript, kotlin, swift }: Sources): void {
  function compare(subject: string, expected: string[], nativePattern: RegExp): void {
    assertSameNames(subject, expected, {
      Kotlin: findNames(kotlin, nativePattern),
      Swift: findNames(swift, nativePattern),
    });
  }
  const functionNames = findNames(
    findBlock(typescript, 'declare class MeetingAlarmModule'),
    /^ {2}(\w+)\(/gm,
  );
  const eventNames = findNames(findBlock(typescript, 'type MeetingAlarmEvents'), TYPESCRIPT_FIELD);
  compare(
    'Module names',
    findNames(typescript, /requireNativeModule<\w+>\('(\w+)'\)/g),
    /^ +Name\("(\w+)"\)/gm,
  );
  compare('Function names', functionNames, /\bAsyncFunction(?:<.*?>)?\("(\w+)"\)/g);
  compare('Declared events', eventNames, /\bEvents\("(\w+)"\)/g);
  compare('Sent events', eventNames, /\bsendEvent\("(\w+)"/g);
}

function checkFields({ typescript, kotlin, swift }: Sources): void {
  function findInterfaceFields(...names: string[]): string[] {
    return names.flatMap((name) =>
      findNames(findBlock(typescript, `interface ${name} `), TYPESCRIPT_FIELD),
    );
  }
  assertSameNames('PlanEntry fields', findInterfaceFields('PlanEntry', 'AlarmTexts'), {
    "Kotlin's record": findNames(findBlock(kotlin, 'class PlanEntryRecord'), RECORD_FIELD),
    "Kotlin's map": findNames(findBlock(kotlin, 'fun PlanEntry.toJavaScriptMap'), KOTLIN_MAP_KEY),
    Swift: findNames(findBlock(swift, 'struct PlanEntryRecord'), RECORD_FIELD),
  });
  assertSameNames('AlarmEvent fields', findInterfaceFields('AlarmEvent'), {
    Kotlin: findNames(findBlock(kotlin, 'fun AlarmEvent.toJavaScriptMap'), KOTLIN_MAP_KEY),
    Swift: findNames(findBlock(swift, 'struct AlarmEventRecord'), RECORD_FIELD),
  });
  assertSameNames('Status fields', findInterfaceFields('DeviceStatus', 'NativeDeviceStatus'), {
    Kotlin: findNames(findBlock(kotlin, 'fun readStatus', /^ {2}\)/m), KOTLIN_MAP_KEY),
    Swift: findNames(findBlock(swift, 'struct DeviceStatusRecord'), RECORD_FIELD),
  });
}

function checkValues({ typescript, kotlin, swift }: Sources): void {
  function findUnionMembers(name: string): string[] {
    return findNames(findBlock(typescript, `type ${name} =`, /;/), QUOTED_WORD);
  }
  assertSameNames('Event types', findUnionMembers('AlarmEventType'), {
    Kotlin: findNames(findBlock(kotlin, 'data class AlarmEvent(', /^}/m), QUOTED_WORD),
    Swift: findNames(findBlock(swift, 'enum AlarmEventType'), /case (\w+)/g),
  });
  assertSameNames('Permission states', findUnionMembers('PermissionState'), {
    Swift: findNames(findBlock(swift, 'enum PermissionState'), /case (\w+)/g),
  });
  // Each id belongs to one platform; `notifications` is read through expo-notifications.
  const statusIds = [...PERMISSION_IDS, ...DEVICE_CONDITION_IDS].filter(
    (id) => id !== 'notifications',
  );
  const statusSource =
    findBlock(kotlin, 'class DeviceStatusReader') +
    findBlock(swift, 'extension DeviceStatusRecord');
  const nativeIds = findNames(statusSource, /(?:\[|^ {6})"(\w+)"/gm);
  assertSameNames('Permission and condition ids', statusIds, { 'Kotlin and Swift': nativeIds });
}

/** Checks that the names that cross the native boundary are the same in the three languages. */
export async function checkNameAgreement(): Promise<void> {
  const sources: Sources = {
    typescript: await readFiles([
      path.join(MODULE_DIRECTORY, 'index.ts'),
      path.join(PROJECT_DIRECTORY, 'src/domain/alarm-plan.ts'),
      path.join(PROJECT_DIRECTORY, 'src/domain/device-status.ts'),
    ]),
    kotlin: await readSourceTree(path.join(MODULE_DIRECTORY, 'android/src/main'), '.kt'),
    swift: await readSourceTree(path.join(MODULE_DIRECTORY, 'ios'), '.swift'),
  };
  checkModuleDefinition(sources);
  checkFields(sources);
  checkValues(sources);
}
