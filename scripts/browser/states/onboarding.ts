import type { Scenario } from '../../../dev/scenario';
import type { PreviewPage } from '../preview-page';
import type { ScreenState } from '../screen-state';

const FIRST_LAUNCH: Scenario = { isOnboarded: false };
const ALL_VARIANTS: ScreenState['variants'] = ['de', 'zh', 'small', 'large-text'];

function signIn({ press, t }: PreviewPage): Promise<void> {
  return press(t('onboarding.signIn.start'));
}

function openPermissions({ press, t }: PreviewPage): Promise<void> {
  return press(t('onboarding.signIn.skip'));
}

async function openOffset(app: PreviewPage): Promise<void> {
  await openPermissions(app);
  await app.press(app.t('onboarding.continue'));
}

export const ONBOARDING_STATES: ScreenState[] = [
  { name: 'sign-in', scenario: FIRST_LAUNCH, variants: ALL_VARIANTS },
  {
    name: 'signing-in',
    scenario: FIRST_LAUNCH,
    setUp: ({ phone }) => phone.google.holdResponses(),
    steps: signIn,
  },
  {
    name: 'sign-in-failed',
    scenario: FIRST_LAUNCH,
    variants: ['de', 'small'],
    setUp: ({ phone }) => phone.google.setNextSignInOutcome('accessDenied'),
    steps: signIn,
  },
  {
    name: 'not-configured',
    scenario: { ...FIRST_LAUNCH, isSignInConfigured: false },
    variants: ['large-text'],
  },
  { name: 'connected', scenario: { ...FIRST_LAUNCH, isSignedIn: true } },
  {
    name: 'permissions-not-asked',
    scenario: FIRST_LAUNCH,
    variants: ALL_VARIANTS,
    steps: openPermissions,
  },
  {
    name: 'permissions-granted',
    scenario: {
      ...FIRST_LAUNCH,
      permissions: { notifications: 'granted', doNotDisturb: 'granted' },
    },
    steps: openPermissions,
  },
  {
    name: 'permissions-denied',
    scenario: { ...FIRST_LAUNCH, permissions: { notifications: 'granted', fullScreen: 'denied' } },
    steps: openPermissions,
  },
  {
    name: 'permissions-ios',
    scenario: { ...FIRST_LAUNCH, platform: 'ios' },
    steps: openPermissions,
  },
  { name: 'offset', scenario: FIRST_LAUNCH, variants: ALL_VARIANTS, steps: openOffset },
  {
    name: 'offset-custom',
    scenario: { ...FIRST_LAUNCH, settings: { defaultOffsetMin: 720, ringAgainAtStart: true } },
    steps: openOffset,
  },
];
