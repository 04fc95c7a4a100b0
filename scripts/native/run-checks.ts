import { checkKotlinContract } from './check-kotlin-contract';
import { checkKotlinLint } from './check-kotlin-lint';
import { checkNameAgreement } from './check-name-agreement';
import { checkPrebuild } from './check-prebuild';
import { checkSwiftSyntax } from './check-swift-syntax';

const CHECKS: Record<string, () => Promise<unknown>> = {
  'Kotlin syntax and style': checkKotlinLint,
  'Kotlin queue contract': checkKotlinContract,
  'Swift syntax': checkSwiftSyntax,
  'Prebuild output': checkPrebuild,
  'Names in TypeScript, Kotlin and Swift': checkNameAgreement,
};

/** Runs every check, also after a failure, and resolves to the number that failed. */
async function runChecks(): Promise<number> {
  let failedCount = 0;
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    try {
      await runCheck();
      console.log(`PASS ${name}`);
    } catch (error) {
      failedCount += 1;
      console.log(`FAIL ${name}\n${error instanceof Error ? error.message : String(error)}`);
    }
  }
  console.log(`${Object.keys(CHECKS).length - failedCount} passed, ${failedCount} failed`);
  return failedCount;
}

void runChecks().then((failedCount) => {
  process.exitCode = failedCount === 0 ? 0 : 1;
});
