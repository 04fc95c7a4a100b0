import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OffsetStep } from './offset-step';
import type { OnboardingStep } from './onboarding-steps';
import { PermissionsStep } from './permissions-step';
import { SignInStep } from './sign-in-step';

export function OnboardingScreen(): ReactElement {
  const { step } = useLocalSearchParams<{ step?: OnboardingStep }>();
  switch (step) {
    case 'permissions':
      return <PermissionsStep />;
    case 'offset':
      return <OffsetStep />;
    default:
      return <SignInStep />;
  }
}
