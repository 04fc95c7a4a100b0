import { mockPhone } from '../../../tests/support/mock-phone-bindings';

import { permissionManager } from './permission-manager';

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'notAsked'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the notification permission %j to %s', async (permission, expectedState) => {
  mockPhone.notificationPermission = permission;
  expect((await permissionManager.getStatus()).permissions.notifications).toBe(expectedState);
});

test('reports notifications as denied while the alarm channel is blocked', async () => {
  mockPhone.nativeStatus.isAlarmChannelBlocked = true;
  expect((await permissionManager.getStatus()).permissions.notifications).toBe('denied');
});

test.each(['notifications', 'alarmKit'] as const)(
  'requests %s from its own binding',
  async (permissionId) => {
    mockPhone.notificationPermission.granted = false;
    await permissionManager.requestPermission(permissionId);
    expect((await permissionManager.getStatus()).permissions).toEqual({
      notifications: 'notAsked',
      [permissionId]: 'granted',
    });
  },
);
