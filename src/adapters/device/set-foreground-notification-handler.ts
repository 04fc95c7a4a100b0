import { setNotificationHandler } from 'expo-notifications';

import { isRingNotificationId } from './ios-alarms/allocate-notifications';

/** While the app is open, the ring screen and its tone stand in for an alarm's notifications. */
export function setForegroundNotificationHandler(): void {
  setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = !isRingNotificationId(request.identifier);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
}
