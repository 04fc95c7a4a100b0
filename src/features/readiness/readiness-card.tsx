import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { TestAlarmCountdown } from './test-alarm-countdown';
import { useReadiness } from './use-readiness';
import { useTestAlarm } from './use-test-alarm';

/** The summary at the top of Settings. It opens the readiness screen. */
export function ReadinessCard(): ReactElement {
  const { t } = useTranslation();
  const { problems, tone, icon } = useReadiness();
  const { fireAtMs, startTest, cancelTest } = useTestAlarm();
  if (fireAtMs !== null) return <TestAlarmCountdown fireAtMs={fireAtMs} onCancel={cancelTest} />;

  const [problem] = problems;
  return (
    <Group>
      <ListRow
        leading={<Icon icon={icon} size={34} tone={tone} />}
        title={t(problem ? `readiness.summary.${problem.severity}` : 'readiness.title')}
        titleWeight="semibold"
        explanation={t(
          problem ? `readiness.problems.${problem.id}.title` : 'readiness.summary.allGranted',
        )}
        explanationTone={problem?.severity}
        onPress={() => router.push('/settings/readiness')}
        trailing={
          <Button
            label={t('readiness.test.start')}
            variant="tonal"
            size="small"
            onPress={startTest}
          />
        }
      />
    </Group>
  );
}
