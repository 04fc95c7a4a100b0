import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../domain/duration';
import { useServices } from './use-services';

/** Returns the time, renewed on each whole second while the app is in the foreground. */
export function useCurrentSecond(): number {
  const { appLifecycle, clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    let cancelTimer = (): void => {};
    function update(): void {
      cancelTimer();
      const currentMs = clock.getNowMs();
      setNowMs(currentMs);
      if (appLifecycle.isForeground()) {
        cancelTimer = clock.startTimer(SECOND_MS - (currentMs % SECOND_MS), update);
      }
    }
    update();
    const unsubscribe = appLifecycle.onChange(update);
    return () => {
      unsubscribe();
      cancelTimer();
    };
  }, [appLifecycle, clock]);

  return nowMs;
}
