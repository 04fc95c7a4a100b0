import { globSync } from 'node:fs';

import { runTool } from './run-tool';

const KOTLIN_FILES_PATTERN = 'modules/*/{android/src,contract}/**/*.kt';

/** Checks syntax and style. Types and API names need the Android SDK and are not checked. */
export async function checkKotlinLint(): Promise<void> {
  const filePaths = globSync(KOTLIN_FILES_PATTERN);
  if (filePaths.length === 0) throw new Error(`No file matches ${KOTLIN_FILES_PATTERN}`);
  runTool('ktlint', ['--relative', ...filePaths]);
}
