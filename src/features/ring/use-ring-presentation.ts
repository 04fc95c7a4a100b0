import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { hideToast } from '../../ui/toast';
import { useServices } from '../app-state/use-services';
import { useRingConfirmation } from './use-ring-confirmation';

/** Keeps the ring screen in front of the keyboard, a toast and the native cover, and ignores Back. */
export function useRingPresentation(alarmSetKey: string): void {
  useRingConfirmation(useServices(), alarmSetKey);

  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}
