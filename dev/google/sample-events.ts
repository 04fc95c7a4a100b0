import type { GoogleAttendee, GoogleEventInput } from './google-event';

// Model-written sample data. The links, meeting ids and passcodes are invented.

export type EventFields = Omit<GoogleEventInput, 'startMs'>;

export interface SampleEvent extends EventFields {
  /** The index among the sample's working days, from 0. */
  workdayIndex: number;
  /** Local time as `HH:MM`; absent for an all-day event. */
  time?: string;
}

export function buildInvitationFields(
  responseStatus: GoogleAttendee['responseStatus'],
): Pick<EventFields, 'organizer' | 'attendees'> {
  return {
    organizer: { email: 'organizer@example.com' },
    attendees: [
      { email: 'organizer@example.com', organizer: true, responseStatus: 'accepted' },
      { email: 'you@example.com', self: true, responseStatus },
    ],
  };
}

export function buildMeetFields(code: string): Pick<EventFields, 'hangoutLink' | 'conferenceData'> {
  const uri = `https://meet.google.com/${code}`;
  const entryPoints = [
    { entryPointType: 'phone', uri: 'tel:+1-202-555-0142' },
    { entryPointType: 'video', uri },
  ];
  return { hangoutLink: uri, conferenceData: { entryPoints } };
}

function buildZoomDescription(agenda: string, meetingId: string): string {
  const url = `https://example.zoom.us/j/${meetingId}?pwd=Qk5t.1&amp;from=addon`;
  return (
    `<p>${agenda}</p><p>Notes: <a href="https://docs.example.com/notes">agenda</a></p>` +
    `<p>Join Zoom Meeting<br><a href="${url}">${url}</a></p><p>Meeting ID: ${meetingId}</p>`
  );
}

function buildTeamsDescription(meetingId: string): string {
  return (
    '<div><b>Microsoft Teams</b> <a href="https://aka.ms/JoinTeamsMeeting">Need help?</a></div>' +
    `<div><a href="https://teams.microsoft.com/meet/${meetingId}?p=Xr4TqLm9">Join the meeting</a>` +
    `</div><div>Meeting ID: ${meetingId}</div>`
  );
}

const ACCEPTED = buildInvitationFields('accepted');

/** The invitation that is on the primary, Family and Team calendars. */
export const SHARED_EVENT: SampleEvent = {
  id: 'open-house',
  summary: 'Office open house',
  workdayIndex: 4,
  time: '16:00',
  durationMin: 90,
  location: 'Atrium',
  ...ACCEPTED,
};

export const PRIMARY_EVENTS: SampleEvent[] = [
  {
    id: 'vendor-demo',
    summary: 'Vendor demo',
    workdayIndex: 0,
    time: '13:00',
    durationMin: 60,
    description: buildZoomDescription('A tour of the analytics product.', '84512093377'),
    ...buildInvitationFields('declined'),
  },
  {
    id: 'customer-call',
    summary: 'Customer onboarding call',
    workdayIndex: 0,
    time: '15:30',
    durationMin: 45,
    location: 'Microsoft Teams Meeting',
    description: buildTeamsDescription('2841977305126'),
    ...ACCEPTED,
  },
  {
    id: 'quarterly-planning',
    summary: 'Quarterly planning',
    workdayIndex: 1,
    time: '11:00',
    durationMin: 60,
    description: buildZoomDescription('Goals &amp; staffing for next quarter.', '91244708615'),
    ...ACCEPTED,
  },
  {
    id: 'team-lunch',
    summary: 'Team lunch',
    workdayIndex: 1,
    time: '12:30',
    durationMin: 60,
    location: 'Market Hall, 12 Canal Street',
    ...ACCEPTED,
  },
  {
    id: 'focus-time',
    summary: 'Focus time',
    workdayIndex: 1,
    time: '14:00',
    durationMin: 120,
    eventType: 'focusTime',
  },
  { id: 'release-day', summary: 'Release day', workdayIndex: 2 },
  {
    id: 'budget-review',
    summary: 'Budget review',
    workdayIndex: 2,
    time: '15:00',
    ...buildMeetFields('bud-getr-evw'),
    ...buildInvitationFields('needsAction'),
  },
  {
    id: 'architecture-forum',
    summary: 'Architecture forum',
    workdayIndex: 3,
    time: '14:00',
    durationMin: 60,
    location: 'Room 2A',
    ...buildMeetFields('arc-hfor-umx'),
    ...buildInvitationFields('tentative'),
  },
  {
    id: 'candidate-interview',
    summary: 'Interview: product designer',
    workdayIndex: 5,
    time: '10:30',
    durationMin: 45,
    description: buildZoomDescription('Portfolio walkthrough.', '87730156492'),
    ...ACCEPTED,
  },
  {
    id: 'partner-sync',
    summary: 'Partner integration sync',
    workdayIndex: 6,
    time: '16:00',
    location: 'Microsoft Teams Meeting',
    description: buildTeamsDescription('3057718246930'),
    ...ACCEPTED,
  },
  {
    id: 'all-hands',
    summary: 'Company all-hands',
    workdayIndex: 7,
    time: '11:00',
    durationMin: 60,
    location: 'Auditorium',
    ...buildMeetFields('all-hand-smt'),
    ...ACCEPTED,
  },
  {
    id: 'sprint-retrospective',
    summary: 'Sprint retrospective',
    workdayIndex: 8,
    time: '15:00',
    durationMin: 60,
    location: 'Room 4B',
    ...ACCEPTED,
  },
];

export const FAMILY_EVENTS: SampleEvent[] = [
  { id: 'school-pickup', summary: 'School pickup', workdayIndex: 2, time: '16:30' },
  { id: 'dentist', summary: 'Dentist', workdayIndex: 6, time: '09:45', location: '8 Park Lane' },
];

export const TEAM_EVENTS: SampleEvent[] = [
  {
    id: 'on-call-handover',
    summary: 'On-call handover',
    workdayIndex: 2,
    time: '10:00',
    durationMin: 15,
    ...buildMeetFields('onc-allh-and'),
  },
  { id: 'demo-hour', summary: 'Demo hour', workdayIndex: 7, time: '16:00', durationMin: 60 },
];
