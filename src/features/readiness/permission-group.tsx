import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PERMISSION_IDS } from '../../domain/device-status';
import { Group } from '../../ui/group';
import { useAppState } from '../app-state/use-app-state';
import { CHECK_ICONS } from './check-icons';
import { CheckRow } from './check-row';
import { useAccessAction } from './use-access-action';

const STATE_TONES = { granted: 'success', notAsked: 'textMuted', denied: 'danger' } as const;

interface PermissionGroupProps {
  title?: string;
  /** Shows only each name and state, for a screen that offers the fixes elsewhere. */
  isCompact?: boolean;
}

/** One row for each permission that exists on this OS. */
export function PermissionGroup({ title, isCompact = false }: PermissionGroupProps): ReactElement {
  const { t } = useTranslation();
  const permissions = useAppState((state) => state.deviceStatus.permissions);
  const getAccessAction = useAccessAction();
  return (
    <Group title={title}>
      {PERMISSION_IDS.map((id) => {
        const state = permissions[id];
        if (state === undefined) return null;
        return (
          <CheckRow
            key={id}
            icon={CHECK_ICONS[id]}
            title={t(`readiness.permissions.${id}.title`)}
            status={{ label: t(`readiness.permissionStates.${state}`), tone: STATE_TONES[state] }}
            explanation={isCompact ? undefined : t(`readiness.permissions.${id}.explanation`)}
            action={isCompact || state === 'granted' ? undefined : getAccessAction(id)}
          />
        );
      })}
    </Group>
  );
}
