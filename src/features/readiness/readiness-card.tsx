import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { useFontScale } from '../../ui/theme/font-scale';
import { TestAlarmCountdown } from './test-alarm-countdown';
import { useReadiness } from './use-readiness';
import { useTestAlarm } from './use-test-alarm';

const MIN_INLINE_WINDOW_WIDTH = 360;

/** The summary at the top of Settings. It opens the readiness screen. */
export function ReadinessCard(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const { problems, tone, icon } = useReadiness();
  const { fireAtMs, startTest, cancelTest } = useTestAlarm();
  if (fireAtMs !== null) return <TestAlarmCountdown fireAtMs={fireAtMs} onCancel={cancelTest} />;

  const [problem] = problems;
  const testLabel = t('readiness.test.start');
  // A problem takes the whole row, so that its text and the chevron to its fix have room.
  const isButtonInline = problem === undefined && width / fontScale >= MIN_INLINE_WINDOW_WIDTH;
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
        onPress={() => router.navigate('/settings/readiness')}
        trailing={
          isButtonInline && (
            <Button label={testLabel} variant="tonal" size="small" onPress={startTest} />
          )
        }
      />
      {!isButtonInline && (
        <ListRow
          icon={BellRing}
          title={testLabel}
          titleTone="accent"
          titleWeight="semibold"
          hasChevron={false}
          onPress={startTest}
        />
      )}
    </Group>
  );
}
