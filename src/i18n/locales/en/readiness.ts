export const readiness = {
  title: 'Ready to ring',
  summary: {
    allGranted: 'All permissions granted',
    ready: 'Everything is set',
    readyExplanation: 'Nothing here is stopping your alarms.',
    warning: 'Almost ready',
    danger: 'Alarms may not ring',
    problemCount_one: '{{count}} thing to check',
    problemCount_other: '{{count}} things to check',
  },
  groups: {
    permissions: 'Permissions',
    phone: 'Phone',
    schedule: 'Alarms and calendar',
  },
  permissionStates: {
    granted: 'Granted',
    denied: 'Denied',
    notAsked: 'Not asked yet',
  },
  permissions: {
    notifications: {
      title: 'Notifications',
      explanation: 'Shows alarms and tells you if you miss one.',
    },
    alarmKit: {
      title: 'Alarms',
      explanation: 'Rings through silent mode and Focus.',
    },
    exactAlarms: {
      title: 'Exact alarms',
      explanation: 'Rings on the minute, never late.',
    },
    fullScreen: {
      title: 'Full-screen alarms',
      explanation: 'Wakes the screen, even when locked.',
    },
    doNotDisturb: {
      title: 'Do Not Disturb',
      explanation: 'Without it, an alarm may be silenced.',
    },
  },
  conditions: {
    alarmVolume: {
      title: 'Alarm volume',
      ok: 'Audible',
      blocking: 'Too low',
    },
    doNotDisturbMode: {
      title: 'Current mode',
      ok: 'Allows alarms',
      blocking: 'Blocks alarms',
    },
    battery: {
      title: 'Battery use',
      ok: 'Allowed',
      blocking: 'Restricted',
    },
  },
  schedule: {
    allAlarms: 'All alarms',
    paused: 'Paused',
    plan: 'Set on this phone',
    alarmCount_one: '{{count}} alarm',
    alarmCount_other: '{{count}} alarms',
    noAlarms: 'None',
    lastAlarm: 'The last one rings {{when}}.',
    footer:
      'Alarms are set up to {{days}} days ahead and ring without a connection. Later ones follow as their time gets closer.',
    lastSync: 'Last sync',
    neverSynced: 'Not yet',
  },
  problems: {
    notifications: {
      title: 'Alarms can’t show notifications',
      explanation: 'Allow notifications, or an alarm may go unnoticed.',
    },
    notices: {
      title: 'Notifications are off',
      explanation: 'Alarms ring, but you won’t hear about missed ones or sync problems.',
    },
    alarmKit: {
      title: 'Silent mode can mute alarms',
      explanation: 'Until you allow alarms, they arrive as ordinary notifications.',
    },
    exactAlarms: {
      title: 'Alarms may ring late',
      explanation: 'Allow “Alarms & reminders” so that they ring on the minute.',
    },
    fullScreen: {
      title: 'Alarms can’t open full screen',
      explanation: 'You only get a notification, which is easy to miss.',
    },
    doNotDisturb: {
      title: 'No Do Not Disturb access',
      explanation: 'An alarm may be silenced while Do Not Disturb is on.',
    },
    alarmVolume: {
      title: 'Alarm volume is at its lowest',
      explanation: 'Turn it up. It’s separate from the ring and media volume.',
    },
    doNotDisturbMode: {
      title: 'Do Not Disturb is blocking alarms',
      explanation: 'Allow alarms in the current mode, or turn it off.',
    },
    battery: {
      title: 'Battery limits can stop alarms',
      explanation: 'Under Battery, let this app run in the background.',
    },
    scheduling: {
      title: 'Some alarms couldn’t be set',
      explanation: 'Your phone refused them. If it keeps happening, restart it.',
    },
    notificationFallback: {
      title: 'Silent mode mutes alarms',
      explanation:
        'Before iOS 26.1, alarms arrive as notifications. Update iOS, or keep silent mode off and allow Time Sensitive notifications.',
    },
    reconnect: {
      title: 'Reconnect calendar',
      explanation:
        'Google signed you out. Your alarms still ring, but new and moved meetings won’t arrive.',
    },
    staleSync: {
      title: 'Calendar may be out of date',
      explanation: 'New and moved meetings may not ring until it syncs.',
    },
    shortHorizon: {
      title: 'Too many alarms to set at once',
      explanation:
        'They’re set less than a day ahead. Open the app often, or let fewer meetings ring.',
    },
    allAlarmsOff: {
      title: 'All alarms are off',
      explanation: 'No meeting rings until you turn them back on.',
    },
    paused: {
      title: 'Alarms are paused',
    },
  },
  actions: {
    fix: 'Fix',
    details: 'Details',
    allow: 'Allow',
    signIn: 'Sign in',
    syncNow: 'Sync now',
    chooseMeetings: 'Choose meetings',
    turnOn: 'Turn on',
    resume: 'Resume now',
  },
  actionLabel: '{{action}}: {{subject}}',
  accessFailed: 'That didn’t open. Change it in your phone’s settings.',
  retrySucceeded: 'All alarms are set',
  retryFailed: 'Still not set. Restart your phone and try again.',
  test: {
    start: 'Test alarm',
    countdown_one: 'Rings in {{count}} second',
    countdown_other: 'Rings in {{count}} seconds',
    waiting: 'Waiting for the alarm…',
    lockHint: 'Lock your phone now to try it for real.',
    cancel: 'Cancel the test alarm',
    failed: 'Your phone refused the test alarm.',
  },
} as const;
