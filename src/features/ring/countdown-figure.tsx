import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StartCountdown } from '../../domain/alarms/get-start-countdown';
import { MINUTES_PER_HOUR } from '../../domain/duration';
import { useFormatters } from '../../i18n/i18n-provider';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { FontScaleContext, useFontScale } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/metrics';

const MAX_FULL_SIZE_FONT_SCALE = 1.3;

interface CountdownFigureProps {
  /** Null for the test alarm. */
  countdown: StartCountdown | null;
  isSmall: boolean;
}

function useFigure({ phase, minuteCount }: StartCountdown): { count: number; unit: string } {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  if (phase === 'started' || minuteCount < MINUTES_PER_HOUR) {
    const unitKey = phase === 'started' ? 'ring.dial.minutesAgo' : 'ring.dial.minutes';
    return { count: minuteCount, unit: t(unitKey, { count: minuteCount }) };
  }
  const count = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const remainderMin = minuteCount % MINUTES_PER_HOUR;
  const unit = t('ring.dial.hours', { count });
  return { count, unit: remainderMin === 0 ? unit : `${unit} ${formatDuration(remainderMin)}` };
}

function Count(props: { countdown: StartCountdown; isSmall: boolean }): ReactElement {
  const { t } = useTranslation();
  const { count, unit } = useFigure(props.countdown);
  const variant = props.isSmall ? 'caption' : 'body';
  return (
    <>
      <Text variant={variant} tone="textMuted" align="center">
        {t(props.countdown.phase === 'started' ? 'ring.dial.started' : 'ring.dial.upcoming')}
      </Text>
      <Text variant={props.isSmall ? 'display' : 'hero'} isTabular>
        {count}
      </Text>
      <Text variant={variant} tone="textMuted" align="center">
        {unit}
      </Text>
    </>
  );
}

/** The content of the progress ring. Its text scale is capped, because the circle cannot grow. */
export function CountdownFigure({ countdown, isSmall }: CountdownFigureProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = Math.min(useFontScale(), isSmall ? 1 : MAX_FULL_SIZE_FONT_SCALE);
  return (
    <FontScaleContext value={fontScale}>
      {countdown !== null && countdown.phase !== 'starting' ? (
        <Count countdown={countdown} isSmall={isSmall} />
      ) : (
        <Icon icon={BellRing} size={isSmall ? 44 : 72} tone="accent" />
      )}
      {countdown?.phase === 'starting' && (
        <Text
          variant={isSmall ? 'label' : 'heading'}
          weight="semibold"
          align="center"
          style={styles.starting}
        >
          {t('ring.status.starting')}
        </Text>
      )}
    </FontScaleContext>
  );
}

const styles = StyleSheet.create({
  starting: { paddingTop: SPACING.sm },
});
