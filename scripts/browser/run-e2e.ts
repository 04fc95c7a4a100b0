import assert from 'node:assert/strict';

import type { Locator } from 'playwright-core';

import { installAudioProbe, type AudioProbe } from './audio-probe';
import { launchChromium } from './launch-chromium';
import { PreviewPage } from './preview-page';
import { startPreviewServer } from './start-preview-server';

const FIRST_MEETING_TITLE = 'Design review';

interface Step {
  name: string;
  run(app: PreviewPage, audio: AudioProbe): Promise<unknown>;
}

function getRingScreen({ page }: PreviewPage): Locator {
  return page.getByTestId('ring-screen');
}

function getRingingTitles({ run }: PreviewPage): Promise<string[]> {
  return run(({ phone }) => phone.alarmScheduler.getRingingEntries().map(({ title }) => title));
}

async function getBox(locator: Locator): Promise<{ x: number; width: number; height: number }> {
  const box = await locator.boundingBox();
  assert.ok(box, `locator is not visible: ${locator.toString()}`);
  return box;
}

/** Drags the thumb over `fraction` of its travel. Returns its x before and during the drag. */
async function dragThumb(app: PreviewPage, fraction: number): Promise<[number, number]> {
  const thumb = app.page.getByTestId('dismiss-thumb');
  const track = await getBox(getRingScreen(app).getByLabel(app.t('notifications.dismiss')));
  const { x: startX } = await getBox(thumb);
  await app.drag(thumb, fraction * (track.width - track.height));
  // The screen renders on each second, which must not end the drag.
  await app.run((preview) => preview.advance(1000));
  const { x: draggedX } = await getBox(thumb);
  await app.page.mouse.up();
  await app.waitUntilIdle();
  return [startX, draggedX];
}

const STEPS: Step[] = [
  {
    name: 'a first launch opens onboarding',
    async run(app) {
      await app.reset({ isOnboarded: false });
      await app.find(app.t('onboarding.signIn.title')).waitFor();
    },
  },
  {
    name: 'signing in leads to the permissions',
    async run({ press, find, t }) {
      await press(t('onboarding.signIn.start'));
      await find(t('onboarding.permissions.title')).waitFor();
    },
  },
  {
    name: 'finishing onboarding shows the synced meetings on Home',
    async run({ press, find, t }) {
      await press(t('onboarding.continue'));
      await press(t('onboarding.offset.finish'));
      await find(FIRST_MEETING_TITLE).waitFor();
    },
  },
  {
    name: 'the ring screen appears at the ring time and not before',
    async run(app) {
      assert.equal(await getRingScreen(app).count(), 0);
      await app.run((preview) => preview.advanceToNextAlarm());
      await getRingScreen(app).getByText(FIRST_MEETING_TITLE).waitFor();
    },
  },
  { name: 'the tone plays', run: (_app, audio) => audio.waitUntilPlaying() },
  {
    name: 'a drag of 70% springs back and keeps ringing',
    async run(app, audio) {
      const [startX, draggedX] = await dragThumb(app, 0.7);
      assert.ok(draggedX > startX + 100, `The thumb moved from x ${startX} to ${draggedX}`);
      await app.page.waitForFunction(
        ({ element, x }) => Math.abs((element?.getBoundingClientRect().x ?? NaN) - x) < 1,
        { element: await app.page.getByTestId('dismiss-thumb').elementHandle(), x: startX },
      );
      assert.deepEqual(await getRingingTitles(app), [FIRST_MEETING_TITLE]);
      await audio.waitUntilPlaying();
    },
  },
  {
    name: 'a drag of 90% dismisses the alarm',
    async run(app) {
      await dragThumb(app, 0.9);
      await getRingScreen(app).waitFor({ state: 'detached' });
      assert.deepEqual(await getRingingTitles(app), []);
    },
  },
  { name: 'the tone stops', run: (_app, audio) => audio.waitUntilSilent() },
  {
    name: 'the dismissed alarm stays silent after a restart',
    async run(app) {
      await app.run((preview) => preview.restartApp());
      await app.find(FIRST_MEETING_TITLE).waitFor();
      await app.run((preview) => preview.advance(6 * 60_000));
      const ringCount = await app.run(({ phone }) => phone.alarmScheduler.rings.length);
      assert.equal(ringCount, 1);
    },
  },
];

/** Returns the number of steps that passed. Each builds on the last, so a failure ends the run. */
async function runSteps(app: PreviewPage): Promise<number> {
  const audio = await installAudioProbe(app.page);
  for (const [index, step] of STEPS.entries()) {
    try {
      await step.run(app, audio);
      assert.deepEqual(app.takeErrors(), [], 'The page logged errors');
      console.log(`ok   ${step.name}`);
    } catch (error) {
      console.error(`FAIL ${step.name}\n`, error, ...app.takeErrors());
      return index;
    }
  }
  return STEPS.length;
}

async function runEndToEndTest(): Promise<number> {
  const server = await startPreviewServer();
  const browser = await launchChromium();
  try {
    return await runSteps(await PreviewPage.open(browser, server.url, 'no-preference'));
  } finally {
    await browser.close();
    server.stop();
  }
}

void runEndToEndTest()
  .catch((error: unknown) => {
    console.error(error);
    return 0;
  })
  .then((passedCount) => {
    console.log(`${passedCount} passed, ${STEPS.length - passedCount} failed`);
    process.exit(passedCount === STEPS.length ? 0 : 1);
  });
