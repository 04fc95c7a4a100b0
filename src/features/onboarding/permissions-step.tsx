import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { IconHalo } from '../../ui/icon-halo';
import { PermissionGroup } from '../readiness/permission-group';
import { openStep } from './onboarding-steps';
import { StepLayout } from './step-layout';

export function PermissionsStep(): ReactElement {
  const { t } = useTranslation();
  return (
    <StepLayout
      step="permissions"
      illustration={<IconHalo icon={BellRing} size={112} />}
      title={t('onboarding.permissions.title')}
      message={t('onboarding.permissions.message')}
      footer={<Button label={t('onboarding.continue')} onPress={() => openStep('offset')} />}
    >
      <PermissionGroup />
    </StepLayout>
  );
}
