import { getAllScheduledNotificationsAsync, scheduleNotificationAsync } from 'expo-notifications';

import type { Clock } from '../../../ports/clock';
import {
  createTrigger,
  isNotificationPermissionGranted,
  removeNotification,
} from '../local-notifications';
import type { NotificationCenter } from './notification-center';

export function createNotificationCenter(clock: Clock): NotificationCenter {
  return {
    isAuthorized: isNotificationPermissionGranted,
    async getPendingIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async add({ id, alarmId, atMs, title, body, toneId }) {
      await scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          threadIdentifier: alarmId,
          sound: toneId === null ? false : `tone_${toneId}.wav`,
          interruptionLevel: toneId === null ? 'active' : 'timeSensitive',
        },
        trigger: createTrigger(atMs - clock.getNowMs()),
      });
    },
    remove: removeNotification,
  };
}
