export const account = {
  synced: 'Synced',
  offline: 'You’re offline. Your alarms still ring.',
  replace: {
    title: 'Switch to {{nextEmail}}?',
    message:
      'The meetings of {{currentEmail}} and their alarm settings are removed from this phone.',
    confirm: 'Switch',
  },
  errors: {
    reconnect: 'Reconnect calendar',
    network: 'Couldn’t reach Google. Check your connection.',
    timeout: 'Google took too long to answer. Try again.',
    rateLimited: 'Google is busy. Try again in a few minutes.',
    server: 'Google Calendar is having trouble. Try again later.',
    notFound: 'A calendar was removed or is no longer shared with you.',
    invalidResponse: 'Google’s answer couldn’t be read. Your Wi-Fi may need a sign-in.',
    tooManyEvents: 'A calendar has more than 10,000 upcoming events, too many to sync.',
    apiDisabled: 'Google Calendar isn’t enabled for this version of the app.',
    noCalendarService: 'This account has no Google Calendar. Try another one.',
    tokenStorage: 'The phone’s secure storage is unavailable. Try again.',
    unknown: 'Something went wrong. Try again.',
    accessDenied: 'Calendar access wasn’t allowed. Sign in again and allow it.',
    noBrowser: 'Signing in needs a web browser. Install one and try again.',
    misconfigured: 'Google doesn’t accept sign-in from this version of the app.',
    notConfigured:
      'Sign-in is not configured in this version of the app. You can still add meetings by hand.',
  },
} as const;
