import type { ToneId } from '../../src/domain/settings';
import type { TonePlayer } from '../../src/ports/tone-player';

export class FakeTonePlayer implements TonePlayer {
  playingToneId: ToneId | null = null;
  /** While true, `play` rejects. */
  isFailing = false;

  async play(toneId: ToneId): Promise<void> {
    if (this.isFailing) throw new Error(`Cannot play toneId ${toneId}`);
    this.playingToneId = toneId;
  }

  stop(): void {
    this.playingToneId = null;
  }
}
