import { shallow } from 'zustand/vanilla/shallow';

import { PERMISSION_IDS, type DeviceConditionId, type PermissionId } from '../domain/device-status';
import { reconcileAlarms } from './alarms/reconcile-alarms';
import { logFailure } from './log-failure';
import type { ServiceContext } from './service-context';

function refreshLocalePreferences({ deviceLocale, store }: ServiceContext): void {
  const previous = store.getState().localePreferences;
  const next = deviceLocale.getPreferences();
  const isUnchanged =
    next.uses24HourClock === previous.uses24HourClock &&
    shallow(next.languageTags, previous.languageTags);
  if (!isUnchanged) store.setState({ localePreferences: next });
}

async function loadDeviceStatus({ permissionManager, store }: ServiceContext): Promise<void> {
  store.setState({ deviceStatus: await permissionManager.getStatus() });
}

/** Reads the permissions, conditions and locale again, then reconciles. It never rejects. */
export async function refreshDeviceStatus(context: ServiceContext): Promise<void> {
  refreshLocalePreferences(context);
  await logFailure(context, 'getStatus', loadDeviceStatus(context));
  await reconcileAlarms(context);
}

/**
 * Asks in the app where the OS still allows it, and otherwise opens system settings. The status is
 * read again when the user returns. Rejects if the OS can do neither.
 */
export async function requestDeviceAccess(
  context: ServiceContext,
  target: PermissionId | DeviceConditionId,
): Promise<void> {
  const { permissionManager, store } = context;
  const { permissions } = store.getState().deviceStatus;
  const askableId = PERMISSION_IDS.find((id) => id === target && permissions[id] === 'notAsked');
  if (askableId === undefined) {
    await permissionManager.openSettings(target);
  } else {
    await permissionManager.requestPermission(askableId);
  }
  await refreshDeviceStatus(context);
}

/** Shows each OS prompt that the user has not answered yet, in turn. It never rejects. */
export async function requestUnaskedPermissions(context: ServiceContext): Promise<void> {
  const { permissions } = context.store.getState().deviceStatus;
  for (const id of PERMISSION_IDS.filter((id) => permissions[id] === 'notAsked')) {
    await logFailure(context, `requestDeviceAccess for ${id}`, requestDeviceAccess(context, id));
  }
}
