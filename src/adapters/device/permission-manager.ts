import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { MeetingAlarm } from '../../../modules/meeting-alarm';
import type { PermissionState } from '../../domain/device-status';
import type { PermissionManager } from '../../ports/permission-manager';

/** Android reports `denied` before its first prompt, so only `canAskAgain` tells the two apart. */
async function getNotificationState(isAlarmChannelBlocked: boolean): Promise<PermissionState> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) {
    return isAlarmChannelBlocked ? 'denied' : 'granted';
  }
  return canAskAgain ? 'notAsked' : 'denied';
}

export const permissionManager: PermissionManager = {
  async getStatus() {
    const { isAlarmChannelBlocked, ...status } = await MeetingAlarm.getPermissionStatus();
    const notifications = await getNotificationState(isAlarmChannelBlocked);
    return { ...status, permissions: { notifications, ...status.permissions } };
  },
  async requestPermission(permissionId) {
    if (permissionId === 'notifications') {
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    } else {
      await MeetingAlarm.requestPermission(permissionId);
    }
  },
  openSettings: (target) => MeetingAlarm.openPermissionSettings(target),
};
