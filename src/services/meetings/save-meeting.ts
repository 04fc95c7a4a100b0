import { deleteManualMeeting, insertMeeting, updateMeeting } from '../../database/meeting-queries';
import { isHttpUrl } from '../../domain/join-url/describe-join-url';
import {
  assertInRange,
  countCharacters,
  OFFSET_RANGE_MIN,
  TITLE_LENGTH_RANGE,
} from '../../domain/limits';
import {
  createManualMeeting,
  editManualMeeting,
  type ManualMeetingFields,
} from '../../domain/manual-meeting';
import { reconcileAlarms } from '../alarms/reconcile-alarms';
import { readMeetingState } from '../read-stored-state';
import type { ServiceContext } from '../service-context';

function assertValidFields({
  title,
  startMs,
  endMs,
  joinUrl,
  offsetMin,
}: ManualMeetingFields): void {
  assertInRange('title length', countCharacters(title), TITLE_LENGTH_RANGE);
  assertInRange('offsetMin', offsetMin, OFFSET_RANGE_MIN);
  if (endMs !== null && endMs <= startMs) {
    throw new RangeError(`endMs must be after startMs ${startMs}, got ${endMs}`);
  }
  if (joinUrl !== null && !isHttpUrl(joinUrl)) {
    throw new RangeError('joinUrl must be an http(s) URL');
  }
}

/**
 * Creates a manual meeting, or changes the one with `meetingId`. Resolves to its id. Rejects,
 * changing nothing, if a field is invalid or the write fails.
 */
export async function saveMeeting(
  context: ServiceContext,
  fields: ManualMeetingFields,
  meetingId: string = context.randomSource.createUuid(),
): Promise<string> {
  assertValidFields(fields);
  const { clock, database, store } = context;
  const state = store.getState();
  const nowMs = clock.getNowMs();
  const stored = state.meetings.find(({ id }) => id === meetingId);
  if (stored === undefined) {
    insertMeeting(database, createManualMeeting(meetingId, fields, nowMs));
  } else if (stored.source === 'manual') {
    const edited = editManualMeeting(stored, fields, { ...state, nowMs });
    updateMeeting(database, meetingId, edited);
  } else {
    throw new Error(`meetingId must name a manual meeting, got ${meetingId}`);
  }
  store.setState(readMeetingState(database));
  await reconcileAlarms(context);
  return meetingId;
}

export async function deleteMeeting(context: ServiceContext, meetingId: string): Promise<void> {
  deleteManualMeeting(context.database, meetingId);
  context.store.setState(readMeetingState(context.database));
  await reconcileAlarms(context);
}
