import type { Page } from 'playwright-core';

const MIN_PLAYED_SEC = 0.3;

export interface AudioProbe {
  /** Resolves once an audible element has played for a moment. Rejects after the page's timeout. */
  waitUntilPlaying(): Promise<unknown>;
  waitUntilSilent(): Promise<unknown>;
}

/** Records each element that starts to play, because the preview's is not in the document. */
export async function installAudioProbe(page: Page): Promise<AudioProbe> {
  const elementsHandle = await page.evaluateHandle(() => {
    const elements = new Set<HTMLMediaElement>();
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function recordAndPlay(this: HTMLMediaElement) {
      elements.add(this);
      return play.call(this);
    };
    return elements;
  });
  return {
    waitUntilPlaying: () =>
      page.waitForFunction(
        ({ elements, minPlayedSec }) =>
          [...elements].some(
            ({ paused, muted, volume, currentTime }) =>
              !paused && !muted && volume > 0 && currentTime >= minPlayedSec,
          ),
        { elements: elementsHandle, minPlayedSec: MIN_PLAYED_SEC },
      ),
    waitUntilSilent: () =>
      page.waitForFunction(
        (elements) => [...elements].every(({ paused }) => paused),
        elementsHandle,
      ),
  };
}
