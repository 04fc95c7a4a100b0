export const home = {
  title: 'Meetings',
  settings: 'Settings',
  addMeeting: 'Add meeting',
  connectCalendar: 'Connect calendar',
  allAlarms: 'All alarms',
  sync: {
    notConnected: 'No calendar connected',
    syncing: 'Syncing…',
    never: 'Not synced yet',
    synced: 'Synced {{ago}}',
    failed: 'Sync failed · updated {{ago}}',
    offline: 'Offline, showing last sync {{when}}',
    offlineNeverSynced: 'Offline. Your calendar will sync once you’re back online.',
  },
  card: {
    nextAlarmIn: 'Next alarm in',
    snoozedFor: 'Snoozed, rings again in',
    rings: 'Rings {{when}}',
    starts: 'Starts {{when}}',
    units: {
      days: 'd',
      hours: 'h',
      minutes: 'min',
      seconds: 's',
    },
    noAlarm: 'No upcoming alarm',
    noAlarmMessage: 'None of the meetings below will ring.',
    allOff: 'All alarms are off',
    allOffMessage: 'Nothing rings until you turn them on.',
    turnOn: 'Turn alarms on',
  },
  search: {
    label: 'Search meetings',
    clear: 'Clear search',
  },
  filter: {
    label: 'Filter by alarm',
    all: 'All',
    alarmOn: 'Alarm on',
    alarmOff: 'Alarm off',
  },
  row: {
    allDay: 'All day',
    tooSoon: 'Too soon',
    now: 'Now',
    alarmSwitch: 'Alarm for {{title}}',
    source: {
      google: 'From Google Calendar',
      manual: 'Added by you',
    },
  },
  empty: {
    loading: 'Loading your meetings',
    title: 'No upcoming meetings',
    signedOutMessage:
      'Connect your calendar and your meetings will ring like alarms. Or add one yourself.',
    connectedMessage:
      'Enjoy the quiet. New meetings in your calendar get their alarm automatically.',
    syncNow: 'Sync now',
    syncFailed: 'Couldn’t load your meetings',
    offline: 'Waiting for a connection',
    offlineMessage:
      'Your calendar will load once you’re online. Meetings you add ring even offline.',
  },
  noResult: {
    title: 'No meetings found',
    query: 'Nothing here matches “{{query}}”.',
    alarmOn: 'No meeting has its alarm on.',
    alarmOff: 'Every meeting has its alarm on.',
    showAll: 'Show all meetings',
  },
} as const;
