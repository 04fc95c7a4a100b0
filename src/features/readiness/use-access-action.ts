import { useTranslation } from 'react-i18next';

import type { DeviceConditionId, PermissionId, PermissionState } from '../../domain/device-status';
import { requestDeviceAccess } from '../../services/device-status';
import { showToast } from '../../ui/toast';
import { useAppState } from '../app-state/use-app-state';
import { useServices } from '../app-state/use-services';
import type { CheckAction } from './check-row';

type AccessTarget = PermissionId | DeviceConditionId;

/** Returns a function that gives the button for `target`: the OS prompt, or system settings. */
export function useAccessAction(): (target: AccessTarget) => CheckAction {
  const services = useServices();
  const { t } = useTranslation();
  const states: Partial<Record<AccessTarget, PermissionState>> = useAppState(
    (state) => state.deviceStatus.permissions,
  );

  async function requestAccess(target: AccessTarget): Promise<void> {
    try {
      await requestDeviceAccess(services, target);
    } catch (error) {
      services.logger.logError(`requestDeviceAccess failed for target ${target}`, error);
      showToast({ type: 'error', message: t('readiness.accessFailed') });
    }
  }

  return (target) => ({
    label: t(states[target] === 'notAsked' ? 'readiness.actions.allow' : 'shared.openSettings'),
    variant: states[target] === 'notAsked' ? 'primary' : 'tonal',
    onPress: () => void requestAccess(target),
  });
}
