import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import * as v from 'valibot';

import { runExpo } from './run-expo';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'] as const;

const sourceMapSchema = v.object({ sources: v.array(v.string()) });

export interface ReleaseBundle {
  platform: (typeof PLATFORMS)[number];
  /** The size of the Hermes bytecode. */
  byteCount: number;
  /** The modules in the bundle, as paths from the project's root such as `/src/app-root.tsx`. */
  sourcePaths: string[];
}

async function readBundle(
  outputDirectory: string,
  platform: ReleaseBundle['platform'],
): Promise<ReleaseBundle> {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.hbc'));
  assert.ok(fileName, `Expected a Hermes bundle for platform ${platform}, found none`);
  const bundlePath = path.join(bundleDirectory, fileName);
  const { sources } = v.parse(
    sourceMapSchema,
    JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')),
  );
  return { platform, byteCount: (await stat(bundlePath)).size, sourcePaths: sources };
}

/** Builds the release bundles of both platforms in a temporary directory and describes them. */
export async function exportReleaseBundles(): Promise<ReleaseBundle[]> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'meeting-alarm-export-'));
  try {
    const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    await runExpo(
      'cli',
      ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
      PROJECT_DIRECTORY,
    );
    return await Promise.all(PLATFORMS.map((platform) => readBundle(outputDirectory, platform)));
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
