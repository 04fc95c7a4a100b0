import { Storage as storage } from 'expo-sqlite/kv-store';

import { MeetingAlarm } from '../../../../modules/meeting-alarm';
import type { AlarmScheduler } from '../../../ports/alarm-scheduler';
import type { Clock } from '../../../ports/clock';
import { appLifecycle } from '../app-lifecycle';
import { createTonePlayer } from '../create-tone-player';
import { logger } from '../logger';
import { nativeAlarmScheduler } from '../native-alarm-scheduler';
import { createNotificationCenter } from './create-notification-center';
import { createNotificationScheduler } from './create-notification-scheduler';
import { createSwitchingScheduler } from './create-switching-scheduler';

export function createIosAlarmScheduler(clock: Clock): AlarmScheduler {
  return createSwitchingScheduler({
    alarmKitScheduler: nativeAlarmScheduler,
    notificationScheduler: createNotificationScheduler({
      notificationCenter: createNotificationCenter(clock),
      tonePlayer: createTonePlayer(),
      appLifecycle,
      storage,
      clock,
      logger,
    }),
    isAlarmKitGranted: async () =>
      !(await MeetingAlarm.getPermissionStatus()).usesNotificationFallback,
    storage,
    logger,
  });
}
