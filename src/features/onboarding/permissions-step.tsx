import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { IconHalo } from '../../ui/icon-halo';
import { useAppState } from '../app-state/use-app-state';
import { PermissionGroup } from '../readiness/permission-group';
import { openStep } from './onboarding-steps';
import { StepLayout } from './step-layout';

export function PermissionsStep(): ReactElement {
  const { t } = useTranslation();
  // No alarm can ring before the OS prompts are answered, so Allow outranks Continue until then.
  const hasPendingPrompt = useAppState(({ deviceStatus }) =>
    Object.values(deviceStatus.permissions).includes('notAsked'),
  );
  return (
    <StepLayout
      step="permissions"
      illustration={<IconHalo icon={BellRing} size={112} />}
      title={t('onboarding.permissions.title')}
      message={t('onboarding.permissions.message')}
      footer={
        <Button
          variant={hasPendingPrompt ? 'tonal' : 'primary'}
          label={t('onboarding.continue')}
          onPress={() => openStep('offset')}
        />
      }
    >
      <PermissionGroup />
    </StepLayout>
  );
}
