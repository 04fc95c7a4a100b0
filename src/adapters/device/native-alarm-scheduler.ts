import { MeetingAlarm } from '../../../modules/meeting-alarm';
import type { AlarmScheduler } from '../../ports/alarm-scheduler';

/** The foreground service on Android, AlarmKit on iOS. */
export const nativeAlarmScheduler: AlarmScheduler = {
  replaceAlarms: (entries) => MeetingAlarm.replaceAlarms(entries),
  getRingingAlarms: () => MeetingAlarm.getRingingAlarms(),
  stopAlarm: (alarmId) => MeetingAlarm.stopAlarm(alarmId),
  getPendingEvents: () => MeetingAlarm.getPendingEvents(),
  acknowledgeEvents: (eventIds) => MeetingAlarm.acknowledgeEvents(eventIds),
  confirmRingScreenVisible: () => MeetingAlarm.confirmRingScreenVisible(),
  requestUnlock: () => MeetingAlarm.requestUnlock(),
  onAlarmStateChanged(listener) {
    const subscription = MeetingAlarm.addListener('onAlarmStateChanged', listener);
    return () => subscription.remove();
  },
};
