import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import type { ToneId } from '../../domain/settings';
import type { TonePlayer } from '../../ports/tone-player';

const TONE_ASSETS: Record<ToneId, number> = {
  t1: require('../../../assets/tones/tone_t1.wav'),
  t2: require('../../../assets/tones/tone_t2.wav'),
  t3: require('../../../assets/tones/tone_t3.wav'),
  t4: require('../../../assets/tones/tone_t4.wav'),
  t5: require('../../../assets/tones/tone_t5.wav'),
};

export function createTonePlayer(): TonePlayer {
  let player: AudioPlayer | null = null;
  let stopCount = 0;

  function stop(): void {
    stopCount += 1;
    player?.pause();
    player?.release();
    player = null;
  }

  return {
    async play(toneId) {
      stop();
      const expectedStopCount = stopCount;
      // Android plays in silent mode by default, and there this call would reroute a phone call.
      if (Platform.OS === 'ios') {
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      }
      if (stopCount === expectedStopCount) {
        player = createAudioPlayer(TONE_ASSETS[toneId]);
        player.loop = true;
        player.play();
      }
    },
    stop,
  };
}
