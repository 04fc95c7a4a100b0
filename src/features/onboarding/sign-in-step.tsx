import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { GoogleSignInButton } from '../account/google-sign-in-button';
import { useConnectCalendar } from '../account/use-connect-calendar';
import { useAppState } from '../app-state/use-app-state';
import { useServices } from '../app-state/use-services';
import { openStep } from './onboarding-steps';
import { StepLayout } from './step-layout';
import { WelcomeIllustration } from './welcome-illustration';

const PRIVACY_FACTS = [
  { id: 'readOnly', icon: Eye },
  { id: 'onDevice', icon: Lock },
] as const;

function openNextStep(): void {
  openStep('permissions');
}

function SignInActions(): ReactElement {
  const { t } = useTranslation();
  const { authClient } = useServices();
  const email = useAppState((state) => state.account?.email);
  const { connect, isConnecting, errorMessage } = useConnectCalendar({ showsToast: false });

  async function signIn(): Promise<void> {
    if (await connect()) openNextStep();
  }

  if (email !== undefined || !authClient.isConfigured) {
    return (
      <>
        {email !== undefined && (
          <Banner
            tone="success"
            icon={CircleCheck}
            message={t('onboarding.signIn.connected', { email })}
          />
        )}
        <Button label={t('onboarding.continue')} onPress={openNextStep} />
      </>
    );
  }
  return (
    <>
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <GoogleSignInButton isLoading={isConnecting} onPress={() => void signIn()} />
      <Button
        label={t('onboarding.signIn.skip')}
        variant="plain"
        size="medium"
        isDisabled={isConnecting}
        onPress={openNextStep}
      />
    </>
  );
}

export function SignInStep(): ReactElement {
  const { t } = useTranslation();
  const { authClient } = useServices();
  return (
    <StepLayout
      step="sign-in"
      illustration={<WelcomeIllustration />}
      title={t('onboarding.signIn.title')}
      message={t('onboarding.signIn.message')}
      footer={<SignInActions />}
    >
      {!authClient.isConfigured && (
        <Banner tone="neutral" message={t('account.errors.notConfigured')} />
      )}
      <Group>
        {PRIVACY_FACTS.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`onboarding.signIn.${id}.title`)}
            titleWeight="semibold"
            explanation={t(`onboarding.signIn.${id}.explanation`)}
          />
        ))}
      </Group>
    </StepLayout>
  );
}
