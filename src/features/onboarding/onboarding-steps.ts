import { router, type UnknownOutputParams } from 'expo-router';

export const ONBOARDING_STEPS = ['sign-in', 'permissions', 'offset'] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** Identifies a stack entry, so that a double tap opens a step once. */
function getStepId(_routeName: string, params: UnknownOutputParams): string {
  return String(params.step);
}

/** Each step is a stack entry, so Android's Back and the iOS swipe lead to the previous one. */
export function openStep(step: OnboardingStep): void {
  router.push({ pathname: '/onboarding', params: { step } }, { dangerouslySingular: getStepId });
}
