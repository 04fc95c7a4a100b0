import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ProblemId } from '../../domain/get-problems';
import { reconcileAlarms } from '../../services/alarms/reconcile-alarms';
import { updateSettings } from '../../services/update-settings';
import { showToast } from '../../ui/toast';
import { useConnectCalendar } from '../account/use-connect-calendar';
import { useSyncNow } from '../account/use-sync-now';
import { useRunWrite } from '../app-state/use-run-write';
import { useServices } from '../app-state/use-services';
import { usePause } from '../pause/use-pause';
import type { CheckAction } from './check-row';
import { useAccessAction } from './use-access-action';

/** Returns the button that fixes the problem `problemId`. */
export function useFixAction(problemId: ProblemId): CheckAction {
  const services = useServices();
  const { t } = useTranslation();
  const runWrite = useRunWrite();
  const getAccessAction = useAccessAction();
  const { connect, isConnecting } = useConnectCalendar();
  const { syncNow, isSyncing } = useSyncNow();
  const { endPause } = usePause();

  async function retryScheduling(): Promise<void> {
    await reconcileAlarms(services);
    showToast(
      services.store.getState().hasSchedulingError
        ? { type: 'error', message: t('readiness.retryFailed') }
        : { type: 'success', message: t('readiness.retrySucceeded') },
    );
  }

  switch (problemId) {
    case 'notifications':
    case 'alarmKit':
    case 'exactAlarms':
    case 'fullScreen':
    case 'doNotDisturb':
    case 'alarmVolume':
    case 'doNotDisturbMode':
    case 'battery':
      return getAccessAction(problemId);
    case 'notices':
    case 'notificationFallback':
      return getAccessAction('notifications');
    case 'scheduling':
      return { label: t('shared.retry'), onPress: () => void retryScheduling() };
    case 'reconnect':
      return {
        label: t('readiness.actions.signIn'),
        onPress: () => void connect(),
        isLoading: isConnecting,
      };
    case 'staleSync':
      return {
        label: t('readiness.actions.syncNow'),
        onPress: () => void syncNow(),
        isLoading: isSyncing,
      };
    case 'shortHorizon':
      return {
        label: t('readiness.actions.chooseMeetings'),
        onPress: () => router.navigate('/settings/filters'),
      };
    case 'allAlarmsOff':
      return {
        label: t('readiness.actions.turnOn'),
        onPress: () => void runWrite(updateSettings(services, { allAlarmsEnabled: true })),
      };
    case 'paused':
      return { label: t('readiness.actions.resume'), onPress: endPause };
  }
}
