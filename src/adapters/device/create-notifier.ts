import {
  AndroidImportance,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Clock } from '../../ports/clock';
import type { LocalNotification, Notifier } from '../../ports/notifier';
import {
  createTrigger,
  isNotificationPermissionGranted,
  removeNotification,
} from './local-notifications';

const CHANNEL_ID = 'notices';

export function createNotifier(clock: Clock): Notifier {
  async function post(notification: LocalNotification, atMs: number): Promise<void> {
    if (!(await isNotificationPermissionGranted())) {
      return;
    }
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: notification.channelName,
        importance: AndroidImportance.DEFAULT,
      });
    }
    await scheduleNotificationAsync({
      identifier: notification.id,
      content: {
        title: notification.title,
        body: notification.body,
        sound: true,
        data: { fingerprint: getFingerprint(notification, atMs) },
      },
      trigger: createTrigger(atMs - clock.getNowMs(), CHANNEL_ID),
    });
  }

  return {
    show: (notification) => post(notification, 0),
    async schedule(notification, atMs) {
      const requests = await getAllScheduledNotificationsAsync();
      const request = requests.find(({ identifier }) => identifier === notification.id);
      if (request?.content.data?.fingerprint !== getFingerprint(notification, atMs)) {
        await post(notification, atMs);
      }
    },
    cancel: removeNotification,
    dismissAll: () => dismissAllNotificationsAsync(),
  };
}

/** iOS reports a trigger as a relative interval, so the request itself carries its instant. */
function getFingerprint({ title, body, channelName }: LocalNotification, atMs: number): string {
  return JSON.stringify([title, body, channelName, atMs]);
}
