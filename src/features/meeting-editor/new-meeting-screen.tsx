import type { ReactElement } from 'react';

import { MeetingEditor } from './meeting-editor';

export function NewMeetingScreen(): ReactElement {
  return <MeetingEditor stored={null} />;
}
