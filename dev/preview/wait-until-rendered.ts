const QUIET_FRAME_COUNT = 4;
/** Bounds the wait on a screen with an endless animation. */
const MAX_FRAME_COUNT = 60;

/** Resolves when the fonts are loaded and the DOM has not changed for a few frames. */
export async function waitUntilRendered(): Promise<void> {
  let quietFrameCount = 0;
  const observer = new MutationObserver(() => (quietFrameCount = 0));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  for (let index = 0; index < MAX_FRAME_COUNT && quietFrameCount < QUIET_FRAME_COUNT; index += 1) {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    quietFrameCount += 1;
  }
  observer.disconnect();
}
