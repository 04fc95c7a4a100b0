import DatabaseZap from 'lucide-react-native/icons/database-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { stopRingingAlarms } from '../../services/alarms/answer-alarms';
import type { ServiceDependencies } from '../../services/app-dependencies';
import { logFailure } from '../../services/log-failure';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

const ICONS = { database: DatabaseZap, crash: TriangleAlert };

interface FailureScreenProps {
  cause: keyof typeof ICONS;
  dependencies: ServiceDependencies;
  onRetry: () => void;
}

/** Asks the scheduler, not the database, which may be the part that failed. */
function useIsSchedulerRinging(dependencies: ServiceDependencies): boolean {
  const [isRinging, setIsRinging] = useState(false);
  useEffect(() => {
    const { alarmScheduler } = dependencies;
    function update(): void {
      const read = alarmScheduler.getRingingAlarms().then(async (alarms) => {
        setIsRinging(alarms.length > 0);
        // Over the lock screen, the native cover would otherwise hide the Stop alarm button.
        if (alarms.length > 0) await alarmScheduler.confirmRingScreenVisible();
      });
      void logFailure(dependencies, 'getRingingAlarms', read);
    }
    update();
    return alarmScheduler.onAlarmStateChanged(update);
  }, [dependencies]);
  return isRinging;
}

/** Scheduled alarms ring whatever has failed, so this screen can stop one. */
export function FailureScreen({ cause, dependencies, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const isRinging = useIsSchedulerRinging(dependencies);
  function stopAlarms(): void {
    void logFailure(dependencies, 'stopRingingAlarms', stopRingingAlarms(dependencies));
  }
  return (
    <Screen>
      <EmptyState
        icon={ICONS[cause]}
        tone="danger"
        title={t(`app.${cause}.title`)}
        message={t(`app.${cause}.message`)}
      >
        {isRinging && <Button size="ring" label={t('app.stopAlarm')} onPress={stopAlarms} />}
        <Button
          variant={isRinging ? 'tonal' : 'primary'}
          label={t('shared.retry')}
          onPress={onRetry}
        />
      </EmptyState>
    </Screen>
  );
}
