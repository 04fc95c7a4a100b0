export const app = {
  writeFailed: 'Couldn’t save that. Nothing was changed.',
  stopAlarm: 'Stop alarm',
  database: {
    title: 'Can’t open your meetings',
    message:
      'Nothing was deleted, and alarms that are already set will still ring. Free up some storage or restart your phone, then try again.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your meetings are safe and your alarms will still ring.',
  },
  notFound: {
    title: 'Nothing here',
    message: 'This link doesn’t lead anywhere in Meeting Alarm.',
    action: 'Go to my meetings',
  },
} as const;
