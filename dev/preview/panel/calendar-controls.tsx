import { useState, type ReactNode } from 'react';

import { HOUR_MS } from '../../../src/domain/duration';
import { getEventTimeMs, type GoogleEvent } from '../../google/google-event';
import type { PreviewHandle } from '../preview-handle';
import { PanelSection } from './panel-section';

function formatEvent({ start, summary = 'Untitled' }: GoogleEvent): string {
  const options = { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' } as const;
  return `${summary}, ${new Date(getEventTimeMs(start)).toLocaleString([], options)}`;
}

/** Edits the calendar on the server. The app sees a change at its next sync. */
export function CalendarControls({ preview }: { preview: PreviewHandle }): ReactNode {
  const { google, clock } = preview.phone;
  const [selectedId, setSelectedId] = useState<string>();
  const events = google
    .getEvents()
    .filter(({ start, end }) => start?.dateTime && getEventTimeMs(end) > clock.getNowMs());
  const eventId = (events.find(({ id }) => id === selectedId) ?? events[0])?.id;

  return (
    <PanelSection title="Google Calendar">
      {eventId === undefined ? (
        <p>Sign in to load the sample calendar.</p>
      ) : (
        <>
          <select
            aria-label="Event"
            value={eventId}
            onChange={({ target }) => setSelectedId(target.value)}
          >
            {events.map((event) => (
              <option key={event.id} value={event.id}>
                {formatEvent(event)}
              </option>
            ))}
          </select>
          <button onClick={() => google.moveEvent(eventId, HOUR_MS)}>Move 1 h later</button>
          <button onClick={() => google.cancelEvent(eventId)}>Cancel event</button>
          <button onClick={() => preview.runBackgroundTask()}>Sync in the background</button>
          <button disabled={!google.oauth.hasGrant} onClick={() => google.revokeGrant()}>
            Revoke the grant
          </button>
        </>
      )}
    </PanelSection>
  );
}
