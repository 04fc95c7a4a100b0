import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { RemovedMeetingScreen } from '../meeting-detail/removed-meeting-screen';
import { useRouteMeeting } from '../meeting-detail/use-route-meeting';
import { MeetingEditor } from './meeting-editor';

export function EditMeetingScreen(): ReactElement {
  const meeting = useRouteMeeting();
  if (meeting === undefined) return <RemovedMeetingScreen />;
  // A deep link can name a synced meeting, which is read-only.
  if (meeting.source !== 'manual') return <Redirect href={`/meeting/${meeting.id}`} />;
  return <MeetingEditor key={meeting.id} stored={meeting} />;
}
