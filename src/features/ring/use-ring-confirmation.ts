import { useEffect } from 'react';

import type { ServiceDependencies } from '../../services/app-dependencies';
import { logFailure } from '../../services/log-failure';

/**
 * Removes the native lock-screen cover once the caller has drawn the alarms of `alarmSetKey`. The
 * cover returns for each new alarm and each return to the foreground. An empty key keeps it.
 */
export function useRingConfirmation(dependencies: ServiceDependencies, alarmSetKey: string): void {
  useEffect(() => {
    if (alarmSetKey === '') return undefined;
    function confirmVisible(): void {
      const confirmation = dependencies.alarmScheduler.confirmRingScreenVisible();
      void logFailure(dependencies, 'confirmRingScreenVisible', confirmation);
    }
    let frameId = requestAnimationFrame(confirmVisible);
    const unsubscribe = dependencies.appLifecycle.onChange((isForeground) => {
      cancelAnimationFrame(frameId);
      if (isForeground) frameId = requestAnimationFrame(confirmVisible);
    });
    return () => {
      unsubscribe();
      cancelAnimationFrame(frameId);
    };
  }, [dependencies, alarmSetKey]);
}
