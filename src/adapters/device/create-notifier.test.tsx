import { mockPhone } from '../../../tests/support/mock-phone-bindings';

import { Platform } from 'react-native';

import { FakeClock } from '../../../dev/fakes/fake-clock';
import { createNotifier } from './create-notifier';

const NOTICE = {
  id: 'horizon',
  title: 'Open the app',
  body: 'Alarms end soon',
  channelName: 'Notices',
};
const notifier = createNotifier(new FakeClock(1000));

afterEach(() => jest.restoreAllMocks());

test('shows a notification at once on its translated Android channel', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await notifier.show(NOTICE);
  expect(mockPhone.channelNamesById).toEqual({ notices: 'Notices' });
  expect(mockPhone.notificationRequests).toMatchObject([
    {
      identifier: 'horizon',
      content: { title: 'Open the app' },
      trigger: { channelId: 'notices' },
    },
  ]);
});

test('rounds the delay up to a whole second', async () => {
  await notifier.schedule(NOTICE, 1200);
  expect(mockPhone.notificationRequests).toMatchObject([
    { trigger: { type: 'timeInterval', seconds: 1 } },
  ]);
});

test('does not schedule the same notification twice', async () => {
  await notifier.schedule(NOTICE, 9000);
  await notifier.schedule(NOTICE, 9000);
  expect(mockPhone.notificationRequests).toHaveLength(1);
});

test('schedules a notification again for a new time', async () => {
  await notifier.schedule(NOTICE, 9000);
  await notifier.schedule(NOTICE, 5000);
  expect(mockPhone.notificationRequests.at(-1)).toMatchObject({ trigger: { seconds: 4 } });
});

test('cancels a scheduled notification', async () => {
  await notifier.schedule(NOTICE, 9000);
  await notifier.cancel('horizon');
  expect(mockPhone.notificationRequests).toEqual([]);
});

test('drops a notification without the permission', async () => {
  mockPhone.notificationPermission.granted = false;
  await notifier.show(NOTICE);
  expect(mockPhone.notificationRequests).toEqual([]);
});
