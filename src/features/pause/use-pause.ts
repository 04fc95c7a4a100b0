import { useTranslation } from 'react-i18next';

import { getActivePauseEndMs, getPauseEndMs, type PauseLength } from '../../domain/alarms/pause';
import { useFormatters } from '../../i18n/i18n-provider';
import { updateSettings } from '../../services/update-settings';
import { useAppState } from '../app-state/use-app-state';
import { useRunWrite } from '../app-state/use-run-write';
import { useServices } from '../app-state/use-services';

interface Pause {
  /** "Resumes today at 10:30"; null unless alarms are paused. */
  resumeText: string | null;
  startPause: (length: PauseLength) => void;
  endPause: () => void;
}

export function usePause(): Pause {
  const services = useServices();
  const runWrite = useRunWrite();
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const resumeText = useAppState((state) => {
    const endMs = getActivePauseEndMs(state);
    if (endMs === null) return null;
    return t('pause.resumesAt', { when: formatDayAndTime(endMs, state.nowMs) });
  });

  function setPauseEnd(pausedUntilMs: number | null): void {
    void runWrite(updateSettings(services, { pausedUntilMs }));
  }

  return {
    resumeText,
    startPause(length) {
      const { clock } = services;
      setPauseEnd(getPauseEndMs(length, clock.getNowMs(), clock.getTimeZone()));
    },
    endPause: () => setPauseEnd(null),
  };
}
