import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICE_CONDITION_IDS } from '../../domain/device-status';
import { Group } from '../../ui/group';
import { useAppState } from '../app-state/use-app-state';
import { CHECK_ICONS } from './check-icons';
import { CheckRow } from './check-row';

/** The phone's own settings that can stop an alarm. It is absent on an OS that reports none. */
export function ConditionGroup(): ReactElement | null {
  const { t } = useTranslation();
  const conditions = useAppState((state) => state.deviceStatus.conditions);
  const rows = DEVICE_CONDITION_IDS.flatMap((id) => {
    const state = conditions[id];
    if (state === undefined) return [];
    return (
      <CheckRow
        key={id}
        icon={CHECK_ICONS[id]}
        title={t(`readiness.conditions.${id}.title`)}
        status={{
          label: t(`readiness.conditions.${id}.${state}`),
          tone: state === 'ok' ? 'success' : 'danger',
        }}
      />
    );
  });
  return rows.length === 0 ? null : <Group title={t('readiness.groups.phone')}>{rows}</Group>;
}
