import type { ToneId } from '../../src/domain/settings';

const toneAssets = require.context('../../assets/tones', false, /\.wav$/);

/** Loops one tone through the browser's audio output. */
export class BrowserSpeaker {
  private readonly audio = Object.assign(new Audio(), { loop: true });
  private toneId: ToneId | null = null;

  /** Null is silence. Repeating the current value changes nothing. */
  setTone(toneId: ToneId | null): void {
    if (toneId === this.toneId) return;
    this.toneId = toneId;
    this.audio.pause();
    if (toneId === null) return;
    this.audio.src = toneAssets(`./tone_${toneId}.wav`);
    // A browser refuses to play before the first click on the page.
    this.audio.play().catch((error: unknown) => console.warn(`Cannot play ${toneId}`, error));
  }
}
