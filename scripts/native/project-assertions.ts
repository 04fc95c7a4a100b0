import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { TONE_IDS } from '../../src/domain/settings';

export const TONE_FILE_NAMES = TONE_IDS.map((toneId) => `tone_${toneId}.wav`);

export function assertSameMembers(subject: string, actual: string[], expected: string[]): void {
  const missingMembers = expected.filter((member) => !actual.includes(member));
  const extraMembers = actual.filter((member) => !expected.includes(member));
  assert.ok(
    missingMembers.length + extraMembers.length === 0,
    `${subject}: missing [${missingMembers}], extra [${extraMembers}]`,
  );
}

/** Checks that `resourceDirectory` holds a copy of every tone in assets/tones. */
export async function assertTonesCopied(
  projectDirectory: string,
  resourceDirectory: string,
): Promise<void> {
  for (const fileName of TONE_FILE_NAMES) {
    const source = await readFile(path.join(projectDirectory, 'assets/tones', fileName));
    const copy = await readFile(path.join(resourceDirectory, fileName));
    assert.ok(source.equals(copy), `${fileName} in ${resourceDirectory} differs from its source`);
  }
}
