import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { launchChromium } from './launch-chromium';
import { listCaptures, type Capture } from './list-captures';
import { PreviewPage } from './preview-page';
import { startPreviewServer } from './start-preview-server';
import { VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Loading a page costs as much as several captures, so a short run uses one page. */
const MIN_CAPTURES_PER_PAGE = 25;
const MAX_PAGE_COUNT = Math.min(4, availableParallelism());

/** Returns the errors. A failed capture still writes its picture, as `<name>.failed.png`. */
async function captureState(app: PreviewPage, capture: Capture): Promise<string[]> {
  const { name, state, variantName } = capture;
  const errors: string[] = [];
  try {
    await app.reset(state.scenario, VARIANTS[variantName]);
    if (state.setUp) await app.run(state.setUp);
    if (state.path) await app.run((preview, route: string) => preview.navigate(route), state.path);
    if (state.steps) {
      await state.steps(app);
      await app.waitUntilIdle();
    }
  } catch (error) {
    errors.push(String(error));
  }
  const failedPath = path.join(OUTPUT_DIRECTORY, `${name}.failed.png`);
  await rm(failedPath, { force: true });
  await app.page.screenshot({
    path: errors.length > 0 ? failedPath : path.join(OUTPUT_DIRECTORY, `${name}.png`),
    animations: 'disabled',
  });
  const isUnexpected = (error: string): boolean =>
    !state.expectedErrors?.some((pattern) => pattern.test(error));
  return [...errors, ...app.takeErrors().filter(isUnexpected)];
}

/** Takes captures from `queue` until it is empty. Returns the number that failed. */
async function runWorker(browser: Browser, url: string, queue: Capture[]): Promise<number> {
  let app: PreviewPage | null = null;
  let failureCount = 0;
  for (let capture = queue.shift(); capture; capture = queue.shift()) {
    app ??= await PreviewPage.open(browser, url);
    const errors = await captureState(app, capture);
    if (errors.length > 0) {
      failureCount += 1;
      // An uncaught error can leave the page unusable for the next state.
      await app.page.close();
      app = null;
    }
    console.log([`${errors.length > 0 ? 'FAIL' : 'ok  '} ${capture.name}`, ...errors].join('\n  '));
  }
  return failureCount;
}

async function captureScreenshots(filters: string[]): Promise<void> {
  const queue = listCaptures(filters);
  const captureCount = queue.length;
  if (captureCount === 0) throw new Error(`No state matches the filters [${filters.join(', ')}]`);
  const pageCount = Math.min(MAX_PAGE_COUNT, Math.ceil(captureCount / MIN_CAPTURES_PER_PAGE));

  const browser = await launchChromium();
  const server = await startPreviewServer();
  try {
    const failureCounts = await Promise.all(
      Array.from({ length: pageCount }, () => runWorker(browser, server.url, queue)),
    );
    const failureCount = failureCounts.reduce((sum, count) => sum + count);
    console.log(`${captureCount} screenshots in ${OUTPUT_DIRECTORY}, ${failureCount} failed`);
    if (failureCount > 0) process.exitCode = 1;
  } finally {
    await browser.close();
    server.stop();
  }
}

captureScreenshots(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
