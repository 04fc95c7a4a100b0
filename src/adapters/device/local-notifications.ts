import * as Notifications from 'expo-notifications';

import { SECOND_MS } from '../../domain/duration';

export async function isNotificationPermissionGranted(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

/**
 * Returns a trigger that fires after `delayMs`, or at once if that is not positive. The library's
 * date trigger is not used, because on iOS it throws for an instant less than a second ahead.
 */
export function createTrigger(
  delayMs: number,
  channelId?: string,
): Notifications.NotificationTriggerInput {
  if (delayMs <= 0) {
    return channelId === undefined ? null : { channelId };
  }
  return {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: Math.ceil(delayMs / SECOND_MS),
    channelId,
  };
}

/** Removes the notification `id`, whether it is scheduled or shown. */
export async function removeNotification(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}
