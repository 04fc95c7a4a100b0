import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Screen } from '../../ui/screen';
import { useBackNavigation } from '../app-shell/use-back-navigation';
import { ConditionGroup } from './condition-group';
import { PermissionGroup } from './permission-group';
import { ProblemRow } from './problem-row';
import { ReadinessSummary } from './readiness-summary';
import { ScheduleGroup } from './schedule-group';
import { TestAlarmCountdown } from './test-alarm-countdown';
import { useReadiness } from './use-readiness';
import { useTestAlarm } from './use-test-alarm';

function TestAlarmControl(): ReactElement {
  const { t } = useTranslation();
  const { fireAtMs, startTest, cancelTest } = useTestAlarm();
  return fireAtMs === null ? (
    <Button label={t('readiness.test.start')} icon={BellRing} onPress={startTest} />
  ) : (
    <TestAlarmCountdown fireAtMs={fireAtMs} onCancel={cancelTest} />
  );
}

/** The problems come first, each with its fix. Every check follows, passing or not. */
export function ReadinessScreen(): ReactElement {
  const { t } = useTranslation();
  const readiness = useReadiness();
  const { problems } = readiness;
  return (
    <Screen
      title={t('readiness.title')}
      navigation={useBackNavigation()}
      footer={<TestAlarmControl />}
    >
      <Group>
        <ReadinessSummary {...readiness} />
        {problems.map((problem) => (
          <ProblemRow key={problem.id} {...problem} />
        ))}
      </Group>
      <PermissionGroup title={t('readiness.groups.permissions')} isCompact />
      <ConditionGroup />
      <ScheduleGroup problems={problems} />
    </Screen>
  );
}
