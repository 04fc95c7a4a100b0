export const settings = {
  title: 'Settings',
  account: {
    title: 'Account',
    syncNow: 'Sync now',
    reconnect: 'Reconnect',
    service: 'Google Calendar',
    notConnected: 'Not connected',
    connect: 'Connect',
  },
  sync: {
    syncing: 'Syncing…',
    synced: 'Synced {{when}}',
    never: 'Not synced yet',
    offline: 'You’re offline. Alarms still ring, and syncing will resume by itself.',
    skipped_one: '{{count}} event couldn’t be read and may not ring. Check it in Google Calendar.',
    skipped_other:
      '{{count}} events couldn’t be read and may not ring. Check them in Google Calendar.',
  },
  disconnect: {
    label: 'Disconnect',
    title: 'Disconnect Google Calendar?',
    message:
      'Its meetings and their alarms are removed from this phone. Meetings you added yourself stay.',
    confirm: 'Disconnect',
    done: 'Calendar disconnected',
  },
  calendars: {
    title: 'Calendars',
    enabledCount: '{{enabledCount}} of {{totalCount}}',
    intro:
      'Meetings ring from the calendars you switch on. A meeting on several calendars rings only once.',
    owned: 'My calendars',
    shared: 'Other calendars',
    loading: 'Looking for more calendars…',
    loadFailed: 'Couldn’t update this list.',
    noneEnabled: 'No calendar is on, so only meetings you add yourself will ring.',
    signedOutTitle: 'No calendar connected',
    signedOutMessage: 'Connect Google Calendar to choose which of your calendars ring.',
    connect: 'Connect calendar',
  },
  sound: {
    title: 'Sound',
  },
  offset: {
    label: 'Ring',
    title: 'When to ring',
    explanation: 'Applies to every meeting that has no ring time of its own.',
  },
  tone: {
    label: 'Tone',
    preview: 'Preview',
    previewTone: 'Preview {{tone}}',
    stop: 'Stop',
    stopTone: 'Stop {{tone}}',
    previewFailed: 'Couldn’t play the preview. Please try again.',
    volumeNote: 'Previews play at your media volume. Use Test alarm to hear the real volume.',
    t1: {
      name: 'Marimba',
      description: 'Warm and lively',
    },
    t2: {
      name: 'Chime',
      description: 'Slow, clear bells',
    },
    t3: {
      name: 'Pulse',
      description: 'Short, urgent beeps',
    },
    t4: {
      name: 'Sunrise',
      description: 'A rising harp',
    },
    t5: {
      name: 'Beacon',
      description: 'An echoing call',
    },
  },
  vibration: {
    label: 'Vibration',
    off: 'Off',
    low: 'Low',
    med: 'Medium',
    high: 'High',
  },
  repeat: {
    label: 'Repeat until dismissed',
    explanation: 'Otherwise it stops after a minute',
  },
  ringAgain: {
    label: 'Ring again at start',
    explanation: 'Unless you’ve joined by then',
  },
  dismiss: {
    title: 'Snooze and dismiss',
    label: 'How to dismiss an alarm',
    tap: 'Tap',
    slide: 'Slide',
    sum: 'Solve a sum',
    systemStopNote:
      'On iPhone, the system’s Stop button always works. With “Solve a sum”, the alarm rings again a minute later.',
  },
  snooze: {
    length: 'Snooze length',
    shorter: 'Shorter snooze',
    longer: 'Longer snooze',
    count: 'Snoozes per meeting',
    fewer: 'Fewer snoozes',
    more: 'More snoozes',
    note: 'A snooze never runs past the start of the meeting.',
  },
  alarms: {
    title: 'Alarms',
    history: 'History',
  },
  appearance: {
    title: 'Appearance',
  },
  theme: {
    label: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: {
    label: 'Language',
    system: 'System',
  },
  permissions: 'Permissions',
  data: {
    title: 'Your data',
    privacy:
      'Your meetings stay on this phone. The app only reads your calendar, and collects and shares nothing.',
    removalFailed: 'Couldn’t finish removing the data. Please try again.',
  },
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This erases every meeting, alarm and setting in the app and signs you out. It can’t be undone. Your Google Calendar isn’t changed.',
    confirm: 'Delete',
  },
} as const;
