import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { isAnyAlarmRinging } from '../../domain/alarms/get-ringing-meetings';
import type { ToneId } from '../../domain/settings';
import { useServices } from '../app-state/use-services';

interface TonePreview {
  playingToneId: ToneId | null;
  /** True if the latest preview could not be played. */
  hasFailed: boolean;
  playTone: (toneId: ToneId) => Promise<void>;
  stopTone: () => void;
}

/** A preview also stops when the screen or the app loses focus, and when an alarm rings. */
export function useTonePreview(): TonePreview {
  const { appLifecycle, logger, store, tonePlayer } = useServices();
  const [playingToneId, setPlayingToneId] = useState<ToneId | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const stopTone = useCallback(() => {
    tonePlayer.stop();
    setPlayingToneId(null);
    setHasFailed(false);
  }, [tonePlayer]);

  useFocusEffect(
    useCallback(() => {
      const stopFunctions = [
        appLifecycle.onChange(stopTone),
        store.subscribe((state) => isAnyAlarmRinging(state) && stopTone()),
        stopTone,
      ];
      return () => stopFunctions.forEach((stop) => stop());
    }, [appLifecycle, store, stopTone]),
  );

  async function playTone(toneId: ToneId): Promise<void> {
    setPlayingToneId(toneId);
    setHasFailed(false);
    try {
      await tonePlayer.play(toneId);
    } catch (error) {
      logger.logError(`Preview of toneId ${toneId} failed`, error);
      stopTone();
      setHasFailed(true);
    }
  }

  return { playingToneId, hasFailed, playTone, stopTone };
}
