export const history = {
  title: 'History',
  subtitle: 'Alarms of the last {{dayCount}} days',
  empty: {
    title: 'No alarms yet',
    message: 'Once an alarm has rung, you’ll see here when it rang and how you answered.',
    action: 'Check that alarms can ring',
  },
  planned: 'Planned {{atTime}}',
  rang: 'Rang {{atTime}}',
  rangLate: 'Rang {{atTime}}, {{duration}} late',
  didNotRing: 'Did not ring',
  kind: {
    snooze: 'After a snooze',
    repeat: 'Repeat',
    atStart: 'Again at the start',
  },
  outcome: {
    dismissed: 'Dismissed',
    joined: 'Joined',
    snoozed: 'Snoozed',
    missed: 'Missed',
    cancelled: 'Cancelled',
  },
} as const;
