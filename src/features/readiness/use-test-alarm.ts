import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { isPending, type AlarmInstance } from '../../domain/alarms/alarm-instance';
import { TEST_MEETING_ID } from '../../domain/alarms/test-alarm';
import { cancelAlarm, startTestAlarm } from '../../services/alarms/answer-alarms';
import type { AppState } from '../../services/app-state';
import { showToast } from '../../ui/toast';
import { useAppState } from '../app-state/use-app-state';
import { useServices } from '../app-state/use-services';

interface TestAlarm {
  /** Null unless a test alarm is waiting to ring. */
  fireAtMs: number | null;
  startTest: () => void;
  cancelTest: () => void;
}

function findPendingTest(state: AppState): AlarmInstance | undefined {
  return state.alarmInstances.get(TEST_MEETING_ID)?.find(isPending);
}

export function useTestAlarm(): TestAlarm {
  const services = useServices();
  const { t } = useTranslation();
  const fireAtMs = useAppState((state) => findPendingTest(state)?.fireAtMs ?? null);

  async function cancelTest(): Promise<void> {
    const alarm = findPendingTest(services.store.getState());
    if (alarm) await cancelAlarm(services, alarm.id);
  }

  async function startTest(): Promise<void> {
    if (await startTestAlarm(services)) {
      AccessibilityInfo.announceForAccessibility(t('readiness.test.lockHint'));
      return;
    }
    // A refused alarm stays in the plan, and would ring whenever the OS next accepts it.
    await cancelTest();
    showToast({ type: 'error', message: t('readiness.test.failed') });
  }

  return { fireAtMs, startTest: () => void startTest(), cancelTest: () => void cancelTest() };
}
