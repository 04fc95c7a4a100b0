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
import { useRingConfirmation } from '../ring/use-ring-confirmation';

const ICONS = { database: DatabaseZap, crash: TriangleAlert };

interface FailureScreenProps {
  cause: keyof typeof ICONS;
  dependencies: ServiceDependencies;
  onRetry: () => void;
}

/** Returns the ringing alarms' ids, joined. It asks the scheduler, because the database may have failed. */
function useAlarmSetKey(dependencies: ServiceDependencies): string {
  const [alarmSetKey, setAlarmSetKey] = useState('');
  useEffect(() => {
    const { alarmScheduler, appLifecycle } = dependencies;
    function readAlarms(): void {
      const read = alarmScheduler
        .getRingingAlarms()
        .then((alarms) => setAlarmSetKey(alarms.map(({ alarmId }) => alarmId).join()));
      void logFailure(dependencies, 'getRingingAlarms', read);
    }
    readAlarms();
    const unsubscribers = [
      alarmScheduler.onAlarmStateChanged(readAlarms),
      appLifecycle.onChange(readAlarms),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [dependencies]);
  return alarmSetKey;
}

/** Scheduled alarms ring whatever has failed, so this screen can stop one. */
export function FailureScreen({ cause, dependencies, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const alarmSetKey = useAlarmSetKey(dependencies);
  const isRinging = alarmSetKey !== '';
  useRingConfirmation(dependencies, alarmSetKey);
  function stopAlarms(): void {
    void logFailure(dependencies, 'stopRingingAlarms', stopRingingAlarms(dependencies));
  }
  return (
    <Screen
      footer={isRinging && <Button size="ring" label={t('app.stopAlarm')} onPress={stopAlarms} />}
    >
      <EmptyState
        icon={ICONS[cause]}
        tone="danger"
        title={t(`app.${cause}.title`)}
        message={t(`app.${cause}.message`)}
      >
        <Button
          variant={isRinging ? 'tonal' : 'primary'}
          label={t('shared.retry')}
          onPress={onRetry}
        />
      </EmptyState>
    </Screen>
  );
}
