import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { logFailure } from '../../services/log-failure';
import { hideToast } from '../../ui/toast';
import { useServices } from '../app-state/use-services';

/** Keeps the ring screen in front of the keyboard, a toast and the native cover, and ignores Back. */
export function useRingPresentation(alarmSetKey: string): void {
  const context = useServices();

  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  // The native side covers the app again for each new alarm and each return to the foreground.
  useEffect(() => {
    function confirmVisible(): void {
      const confirmation = context.alarmScheduler.confirmRingScreenVisible();
      void logFailure(context, 'confirmRingScreenVisible', confirmation);
    }
    let frameId = requestAnimationFrame(confirmVisible);
    const unsubscribe = context.appLifecycle.onChange((isForeground) => {
      cancelAnimationFrame(frameId);
      if (isForeground) frameId = requestAnimationFrame(confirmVisible);
    });
    return () => {
      unsubscribe();
      cancelAnimationFrame(frameId);
    };
  }, [context, alarmSetKey]);
}
