import type { AlarmInstance } from '../../domain/alarms/alarm-instance';
import type { HorizonResult } from '../../domain/alarms/apply-horizon';
import type { NotificationTexts } from '../../ports/notification-texts';
import type { ServiceContext } from '../service-context';

const HORIZON_NOTICE_ID = 'horizon';

export function getAlarmTexts(
  context: ServiceContext,
  alarm: AlarmInstance,
): ReturnType<NotificationTexts['getAlarmTexts']> {
  const { title, meetingStartMs: startMs, fireAtMs, kind } = alarm;
  return context.getTexts().getAlarmTexts({ title, startMs, fireAtMs, isTest: kind === 'test' });
}

/** The scheduler notifies of the alarms that it held. This covers those that it refused or lost. */
export async function notifyMissedAlarms(
  context: ServiceContext,
  alarms: readonly AlarmInstance[],
): Promise<void> {
  for (const alarm of alarms.filter(({ kind }) => kind !== 'test')) {
    const { title, missedBody: body, missedChannelName } = getAlarmTexts(context, alarm);
    const id = `missed-${alarm.meetingId}`;
    await context.notifier.show({ id, title, body, channelName: missedChannelName });
  }
}

/** Schedules, moves or cancels the one notification that asks the user to open the app. */
export async function updateHorizonNotice(
  context: ServiceContext,
  { horizonNoticeAtMs: atMs }: HorizonResult,
): Promise<void> {
  const { horizonNotice, notifier } = context;
  const texts = context.getTexts();
  if (horizonNotice?.atMs === atMs && horizonNotice.texts === texts) return;
  if (atMs === null) {
    await notifier.cancel(HORIZON_NOTICE_ID);
  } else {
    await notifier.schedule({ id: HORIZON_NOTICE_ID, ...texts.getNotice('horizon') }, atMs);
  }
  context.horizonNotice = { atMs, texts };
}
