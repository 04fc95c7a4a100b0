import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { HORIZON_DAYS } from '../../domain/alarms/apply-horizon';
import { summarizePlan } from '../../domain/alarms/summarize-plan';
import type { Problem, ProblemId } from '../../domain/get-problems';
import { summarizeSync } from '../../domain/sync/sync-policy';
import { useFormatters } from '../../i18n/i18n-provider';
import { Group } from '../../ui/group';
import { useAppState } from '../app-state/use-app-state';
import { CHECK_ICONS } from './check-icons';
import { CheckRow, type CheckStatus } from './check-row';

/** The master switch, how far ahead alarms are scheduled, and the age of the last sync. */
export function ScheduleGroup({ problems }: { problems: Problem[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, formatTimeAgo } = useFormatters();
  const nowMs = useAppState((state) => state.nowMs);
  const isConnected = useAppState((state) => state.account !== null);
  const lastSyncAtMs = useAppState((state) => summarizeSync(state.calendars).lastSyncAtMs);
  const { alarmCount, lastFireAtMs } = useAppState(useShallow(summarizePlan));

  function getTone(...problemIds: ProblemId[]): CheckStatus['tone'] {
    return problems.find(({ id }) => problemIds.includes(id))?.severity ?? 'success';
  }

  function getSwitchLabel(): string {
    if (problems.some(({ id }) => id === 'allAlarmsOff')) return t('shared.off');
    return t(
      problems.some(({ id }) => id === 'paused') ? 'readiness.schedule.paused' : 'shared.on',
    );
  }

  return (
    <Group
      title={t('readiness.groups.schedule')}
      footer={t('readiness.schedule.footer', { days: HORIZON_DAYS })}
    >
      <CheckRow
        icon={BellRing}
        title={t('readiness.schedule.allAlarms')}
        status={{ label: getSwitchLabel(), tone: getTone('allAlarmsOff', 'paused') }}
      />
      {isConnected && (
        <CheckRow
          icon={CHECK_ICONS.staleSync}
          title={t('readiness.schedule.lastSync')}
          status={
            lastSyncAtMs === null
              ? { label: t('readiness.schedule.neverSynced'), tone: 'textMuted' }
              : {
                  label: formatTimeAgo(lastSyncAtMs, nowMs),
                  tone: getTone('reconnect', 'staleSync'),
                }
          }
        />
      )}
      <CheckRow
        icon={CHECK_ICONS.shortHorizon}
        title={t('readiness.schedule.plan')}
        titleWeight="regular"
        {...(lastFireAtMs === null
          ? { status: { label: t('readiness.schedule.noAlarms'), tone: 'textMuted' } }
          : {
              status: {
                label: t('readiness.schedule.alarmCount', { count: alarmCount }),
                tone: getTone('scheduling', 'shortHorizon'),
              },
              explanation: t('readiness.schedule.lastAlarm', {
                when: formatDayAndTime(lastFireAtMs, nowMs),
              }),
            })}
      />
    </Group>
  );
}
