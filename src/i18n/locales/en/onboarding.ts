export const onboarding = {
  progress: 'Step {{step}} of {{total}}',
  continue: 'Continue',
  sample: {
    title: 'Team meeting',
    startsIn: 'Starts in {{duration}}',
  },
  signIn: {
    title: 'Never miss a meeting',
    message: 'Your meetings ring like a wake-up alarm, full screen and one tap from the call.',
    readOnly: {
      title: 'Read-only access',
      explanation: 'The app can’t change your calendar.',
    },
    onDevice: {
      title: 'Stays on your phone',
      explanation: 'Nothing is collected or shared.',
    },
    start: 'Sign in with Google',
    pending: 'Signing in…',
    skip: 'Skip sign-in',
    connected: 'Connected as {{email}}',
  },
  permissions: {
    title: 'Let it ring',
    message: 'These permissions let alarms reach you even when your phone is locked.',
  },
  offset: {
    title: 'How early?',
    message: 'Choose when alarms ring. You can change it for any meeting.',
    example: 'A {{time}} meeting rings at',
    dayBefore: 'The day before',
    ringsAgain: 'And again at {{time}}',
    finish: 'Get started',
  },
} as const;
