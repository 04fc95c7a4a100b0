export const notifications = {
  alarmBody: 'Starts {{when}}',
  missedBody: 'Missed alarm for the meeting {{when}}',
  dismiss: 'Dismiss',
  open: 'Open',
  test: {
    title: 'Test alarm',
    body: 'This is how your meetings will ring',
    missedBody: 'The test alarm was not answered',
  },
  channels: {
    alarms: 'Meeting alarms',
    missed: 'Missed alarms',
    notices: 'Calendar and sync',
  },
  horizon: {
    title: 'Keep your alarms ringing',
    body: 'Open the app to set the alarms for your next meetings.',
  },
  reconnect: {
    title: 'Reconnect calendar',
    body: 'Your alarms still ring, but calendar changes won’t arrive until you sign in again.',
  },
  syncFailing: {
    title: 'Calendar isn’t syncing',
    body: 'Sync has been failing for a day, so new or moved meetings may not ring. Open the app to check.',
  },
} as const;
