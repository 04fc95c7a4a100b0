import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../run-expo';
import { checkAndroidProject } from './check-android-project';
import { checkIosProject } from './check-ios-project';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

/** Generates both native projects in a temporary copy and checks what they declare. */
export async function checkPrebuild(): Promise<void> {
  const copyDirectory = await mkdtemp(path.join(tmpdir(), 'meeting-alarm-prebuild-'));
  try {
    for (const name of PREBUILD_INPUTS) {
      await cp(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), {
        recursive: true,
      });
    }
    await symlink(
      path.join(PROJECT_DIRECTORY, 'node_modules'),
      path.join(copyDirectory, 'node_modules'),
      'junction',
    );
    await runExpo('cli', ['prebuild', '--no-install'], copyDirectory);
    await checkAndroidProject(copyDirectory);
    await checkIosProject(copyDirectory);
  } finally {
    await rm(copyDirectory, { recursive: true });
  }
}
