import { isHttpUrl } from '../../domain/join-url/describe-join-url';
import type { ServiceContext } from '../service-context';
import { dismissAlarms } from './answer-alarms';
import { reconcileAlarms } from './reconcile-alarms';

/** `locked`: the user did not unlock the phone. `failed`: nothing could open the link. */
export type JoinResult = 'opened' | 'locked' | 'failed';

async function requestUnlock({ alarmScheduler, logger }: ServiceContext): Promise<boolean> {
  try {
    return await alarmScheduler.requestUnlock();
  } catch (error) {
    // The OS still protects a locked phone when the link opens.
    logger.logError('requestUnlock failed', error);
    return true;
  }
}

/**
 * Stops the meeting's alarm and opens its link. The ring screen passes `listedMeetingIds`, the
 * meetings that ring together with it.
 */
export async function joinMeeting(
  context: ServiceContext,
  { id: meetingId, joinUrl }: { id: string; joinUrl: string },
  listedMeetingIds: readonly string[] = [],
): Promise<JoinResult> {
  // The request starts first: once the alarm stops, the app may no longer show over the lock screen.
  const [isUnlocked, isStored] = await Promise.all([
    requestUnlock(context),
    reconcileAlarms(context, { type: 'join', meetingId, listedMeetingIds }),
  ]);
  // The alarm must not ring into the call, so a Join that cannot be stored counts as a dismissal.
  if (!isStored) await dismissAlarms(context, [meetingId, ...listedMeetingIds]);
  if (!isUnlocked) return 'locked';
  if (!isHttpUrl(joinUrl)) return 'failed';
  try {
    await context.linkOpener.open(joinUrl);
    return 'opened';
  } catch {
    // The error is not logged because it quotes the URL, which may hold a passcode.
    return 'failed';
  }
}
