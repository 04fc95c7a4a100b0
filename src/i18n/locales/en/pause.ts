export const pause = {
  title: 'Pause alarms',
  explanation: 'They come back on by themselves',
  paused: 'Alarms are paused',
  resumesAt: 'Resumes {{when}}',
  resume: 'Resume now',
  forHour: 'For an hour',
  untilTomorrow: 'Until tomorrow',
  untilDate: 'Until a date',
  pickDate: 'Choose the day they ring again',
  footer:
    'Meetings that start during the pause won’t ring. Later ones will, even with the app closed.',
  confirm: 'Pause',
  change: 'Change pause',
} as const;
