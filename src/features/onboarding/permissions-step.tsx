import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestUnaskedPermissions } from '../../services/device-status';
import { Button } from '../../ui/button';
import { IconHalo } from '../../ui/icon-halo';
import { useServices } from '../app-state/use-services';
import { PermissionGroup } from '../readiness/permission-group';
import { openStep } from './onboarding-steps';
import { StepLayout } from './step-layout';

export function PermissionsStep(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  // No alarm can ring before the OS prompts are answered, so Continue does not skip them.
  function continueOnboarding(): void {
    void requestUnaskedPermissions(services).then(() => openStep('offset'));
  }
  return (
    <StepLayout
      step="permissions"
      illustration={<IconHalo icon={BellRing} size={112} />}
      title={t('onboarding.permissions.title')}
      message={t('onboarding.permissions.message')}
      footer={<Button label={t('onboarding.continue')} onPress={continueOnboarding} />}
    >
      <PermissionGroup />
    </StepLayout>
  );
}
