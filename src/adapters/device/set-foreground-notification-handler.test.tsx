import '../../../tests/support/mock-phone-bindings';

import { type Notification, setNotificationHandler } from 'expo-notifications';

import { setForegroundNotificationHandler } from './set-foreground-notification-handler';

test.each([
  ['ring:a:60000', false],
  ['ring-missed:a', true],
  ['reconnect', true],
])('in the foreground, the banner of %s is shown: %s', async (identifier, shouldShowBanner) => {
  setForegroundNotificationHandler();
  const handler = jest.mocked(setNotificationHandler).mock.lastCall?.[0];
  const notification = { request: { identifier } } as Notification;
  expect(await handler?.handleNotification(notification)).toMatchObject({ shouldShowBanner });
});
