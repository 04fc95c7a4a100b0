import type { PreviewHandle } from '../../../dev/preview/preview-handle';
import type { ScreenState } from '../screen-state';

const HOUR_MIN = 60;

/** Lives through two days in which each outcome occurs, with the phone off for two alarms. */
async function answerAlarms(preview: PreviewHandle): Promise<void> {
  const { services, context, phone } = preview;
  const { alarmScheduler } = phone;
  async function ringNextAlarm(): Promise<string[]> {
    await preview.advanceToNextAlarm();
    await phone.process.waitUntilIdle();
    return alarmScheduler.getRingingEntries().map(({ meetingId }) => meetingId);
  }
  async function delayNextAlarm(delayMin: number): Promise<string[]> {
    const delayedAtMs = (preview.getNextAlarmMs() ?? 0) + delayMin * 60_000;
    alarmScheduler.powerOff();
    await preview.advance(delayedAtMs - phone.clock.getNowMs());
    alarmScheduler.powerOn();
    await preview.advance(1000);
    return alarmScheduler.getRingingEntries().map(({ meetingId }) => meetingId);
  }

  await services.snoozeAlarms(context, await ringNextAlarm());
  await services.dismissAlarms(context, await ringNextAlarm());
  await delayNextAlarm(60);
  await services.dismissAlarms(context, await delayNextAlarm(12));
  const [id = ''] = await ringNextAlarm();
  await services.joinMeeting(context, { id, joinUrl: 'https://zoom.us/j/81234567890' });
  await services.startTestAlarm(context);
  await services.dismissAlarms(context, await ringNextAlarm());
  await ringNextAlarm();
  await preview.advance(40 * 60_000);
}

export const HISTORY_STATES: ScreenState[] = [
  { name: 'empty', path: '/settings/history', variants: ['de', 'small'] },
  {
    name: 'filled',
    variants: ['de', 'zh', 'small', 'large-text'],
    scenario: {
      meetings: [
        { title: 'Design review', startsInMin: 30 },
        { title: 'Vendor demo', startsInMin: 3.5 * HOUR_MIN },
        { title: 'Call the landlord', startsInMin: 7 * HOUR_MIN },
        { title: 'Team stand-up', startsInMin: 24 * HOUR_MIN },
        { title: 'Quarterly planning with finance and legal', startsInMin: 26 * HOUR_MIN },
      ],
    },
    setUp: answerAlarms,
    path: '/settings/history',
  },
];
