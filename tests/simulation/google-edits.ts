import { buildGoogleEvent, getEventTimeMs, type GoogleEvent } from '../../dev/google/google-event';
import { buildSeriesInstances } from '../../dev/google/recurring-series';
import { PRIMARY_CALENDAR_ID } from '../../src/domain/calendar';
import { DAY_MS, MINUTE_MS } from '../../src/domain/duration';
import { getMeetingKey } from './oracle/known-data';
import type { Action, GoogleEditHandlers } from './week-arbitrary';
import { getStartMs, JOIN_URL, selectUpcoming, TEAM_CALENDAR_ID, type World } from './world';

type Invitation = Extract<Action, { type: 'addEvents' | 'addSeries' }>;

function putInvitation({ phone }: World, event: GoogleEvent, invitation: Invitation): void {
  const { calendars, hasLink, response: responseStatus } = invitation;
  const copy = {
    ...event,
    attendees: [{ self: true, responseStatus }],
    ...(hasLink && { hangoutLink: JOIN_URL }),
  };
  if (calendars !== 'team') phone.google.putEvent(copy);
  if (calendars !== 'primary') phone.google.putEvent(copy, TEAM_CALENDAR_ID);
}

function selectEvent(world: World, target: number, isIncluded = (_event: GoogleEvent) => true) {
  const events = world.phone.google
    .getCalendars()
    .flatMap((calendar) => calendar.getEvents())
    .filter(isIncluded)
    .map((event) => ({ ...event, startMs: getEventTimeMs(event.start) }));
  return selectUpcoming(world, events, target);
}

export const GOOGLE_EDITS: GoogleEditHandlers<World> = {
  addEvents(world, action) {
    const eventType = action.isFocusTime ? 'focusTime' : 'default';
    for (const gapMin of action.gapsMin) {
      const id = `e${++world.meetingSerial}`;
      const startMs = getStartMs(world, action.startsInMin + gapMin);
      putInvitation(world, buildGoogleEvent({ id, summary: id, startMs, eventType }), action);
    }
  },
  addSeries(world, action) {
    const id = `s${++world.meetingSerial}`;
    const firstStartMs = getStartMs(world, action.startsInMin);
    const startsMs = Array.from({ length: action.count }, (_, day) => firstStartMs + day * DAY_MS);
    buildSeriesInstances({ id, startsMs }).forEach((instance, index) =>
      putInvitation(world, { ...instance, summary: `${id}.${index}` }, action),
    );
  },
  moveEvent(world, { target, moveMin }) {
    const event = selectEvent(world, target);
    if (event) world.phone.google.moveEvent(event.id, moveMin * MINUTE_MS);
  },
  cancelEvent(world, { target, isPrimaryOnly }) {
    const { google } = world.phone;
    const event = selectEvent(world, target);
    if (!event) return;
    const isOnPrimary = google.getEvents().some(({ id }) => id === event.id);
    const isCopyRemoved = isPrimaryOnly && isOnPrimary && event.recurringEventId === undefined;
    google.cancelEvent(event.id, isCopyRemoved ? PRIMARY_CALENDAR_ID : undefined);
  },
  respondToEvent(world, { target, response: responseStatus }) {
    const event = selectEvent(world, target);
    const attendees = [{ self: true, responseStatus }];
    if (event) world.phone.google.updateEvent(event.id, { attendees });
  },
  renameEvent(world, { target, suffix }) {
    const event = selectEvent(world, target);
    const summary = `${getMeetingKey(event?.summary ?? '')} ${suffix}`;
    if (event) world.phone.google.updateEvent(event.id, { summary });
  },
  moveSeries(world, { target, shiftMin, isSplit }) {
    const { app, phone, seriesShiftsMs } = world;
    const event = selectEvent(world, target, ({ recurringEventId }) => Boolean(recurringEventId));
    // A listing that spans this edit would hold an occurrence under both its old and its new id.
    if (event?.recurringEventId === undefined || app.process?.openListingCount) return;
    const seriesId = event.recurringEventId;
    const deltaMs = shiftMin * MINUTE_MS - (seriesShiftsMs.get(seriesId) ?? 0);
    const fromMs = getEventTimeMs(event.originalStartTime);
    const movedId = isSplit ? phone.google.splitSeries(seriesId, fromMs, deltaMs) : seriesId;
    if (!isSplit) phone.google.moveSeries(seriesId, deltaMs);
    seriesShiftsMs.set(movedId, shiftMin * MINUTE_MS);
  },
};
