import assert from 'node:assert/strict';

import { exportReleaseBundles } from './export-release-bundles';

const DEVELOPMENT_SOURCE = /^\/(dev|tests)\/|\/node_modules\/(sql\.js|react-native-web)\//;

async function checkReleaseBundles(): Promise<void> {
  for (const { platform, byteCount, sourcePaths } of await exportReleaseBundles()) {
    console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sourcePaths.length} modules`);
    // If the form of the paths changed, the pattern would match nothing and the check would pass.
    assert.ok(sourcePaths.includes('/index.tsx'), `Expected /index.tsx in the ${platform} bundle`);
    const developmentPaths = sourcePaths.filter((sourcePath) =>
      DEVELOPMENT_SOURCE.test(sourcePath),
    );
    assert.ok(
      developmentPaths.length === 0,
      `The ${platform} bundle contains development code:\n${developmentPaths.join('\n')}`,
    );
  }
}

checkReleaseBundles().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
