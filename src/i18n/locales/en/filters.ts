export const filters = {
  title: 'Which meetings ring',
  intro:
    'Silenced meetings stay in your list. A meeting’s own switch always wins over these choices.',
  invitations: 'Ring for invitations',
  events: 'Ring for other events',
  limit: 'Narrow it down',
  ringTentative: {
    label: 'Tentative',
    explanation: 'You answered “Maybe”',
  },
  ringUnanswered: {
    label: 'Unanswered',
    explanation: 'You haven’t replied yet',
  },
  ringUnansweredAtNight: {
    label: 'Unanswered at night',
    explanation: '{{from}} – {{until}}. Anyone who invites you could wake you.',
  },
  ringDeclined: {
    label: 'Declined',
    explanation: 'You answered “No”',
  },
  ringFocusTime: {
    label: 'Focus time',
    explanation: 'Time you blocked for yourself',
  },
  ringFromGmail: {
    label: 'Created from Gmail',
    explanation: 'Flights, hotels and bookings',
  },
  requireJoinUrl: {
    label: 'Only with a video link',
    explanation: 'Meetings without one stay silent',
  },
  keywords: {
    title: 'Silence by title',
    label: 'Keywords',
    placeholder: 'lunch, optional',
    add: 'Add keyword',
    remove: 'Remove {{keyword}}',
    explanation:
      'Titles that contain one of these as a whole word or phrase won’t ring. Separate with commas: up to {{maxCount}} keywords of {{maxLength}} characters each.',
    duplicate: 'That’s already in your list.',
    tooLong: 'A keyword can have up to {{maxLength}} characters.',
    tooMany: 'You can have up to {{maxCount}} keywords. Remove one first.',
    added_one: '{{count}} keyword added',
    added_other: '{{count}} keywords added',
  },
  discard: {
    title: 'Discard what you typed?',
    message: 'It couldn’t be added to your keywords.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  summary: {
    silenced_one: '{{count}} meeting silenced',
    silenced_other: '{{count}} meetings silenced',
    none: 'No meetings silenced',
    upcoming_one: 'Out of {{count}} upcoming',
    upcoming_other: 'Out of {{count}} upcoming',
    noUpcoming: 'You have none coming up',
    show: 'Show',
    hint: 'To make one ring anyway, open it and switch its alarm on.',
    showMore: 'Show more',
  },
} as const;
