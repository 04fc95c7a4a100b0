import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RingingMeeting } from '../../domain/alarms/get-ringing-meetings';
import { getStartCountdown } from '../../domain/alarms/get-start-countdown';
import { Text } from '../../ui/text';
import { useFontScale, useIsLargeText } from '../../ui/theme/font-scale';
import { useTheme } from '../../ui/theme/theme-provider';
import { CountdownFigure } from './countdown-figure';
import { ProgressRing } from './progress-ring';
import type { RingTexts } from './use-ring-texts';

const MAX_DIAMETER = 240;
const MIN_LARGE_DIAMETER = 200;
const MIN_DIAMETER = 130;
/** Leaves room for the pulse. */
const DIAMETER_PER_HEIGHT = 0.82;
const STATUS_LINE_HEIGHT = 22;

interface CountdownDialProps {
  ringingMeeting: RingingMeeting;
  texts: RingTexts;
  nowMs: number;
}

/** Fills the height that the texts and controls leave. Without room for a circle it is one line. */
export function CountdownDial({ ringingMeeting, texts, nowMs }: CountdownDialProps): ReactElement {
  const { colors } = useTheme();
  const [diameter, setDiameter] = useState(MAX_DIAMETER);
  const minHeight = 2 * STATUS_LINE_HEIGHT * useFontScale();
  const minDiameter = useIsLargeText() ? MIN_LARGE_DIAMETER : MIN_DIAMETER;
  const { alarm } = ringingMeeting;
  const countdown = alarm.kind === 'test' ? null : getStartCountdown(alarm, nowMs);
  const { status, statusTone, title } = texts;
  return (
    <View
      style={[styles.area, { minHeight }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setDiameter(Math.min(MAX_DIAMETER, Math.floor(layout.height * DIAMETER_PER_HEIGHT)))
      }
    >
      <View
        accessible
        role="img"
        aria-label={status ?? title}
        style={[StyleSheet.absoluteFill, styles.content]}
      >
        {diameter < minDiameter ? (
          <Text weight="semibold" tone={statusTone} align="center">
            {status}
          </Text>
        ) : (
          <ProgressRing
            size={diameter}
            fraction={countdown?.phase === 'upcoming' ? countdown.remainingFraction : 1}
            color={countdown?.phase === 'started' ? colors.ringOverdue : colors.accent}
          >
            <CountdownFigure countdown={countdown} isSmall={diameter < MIN_LARGE_DIAMETER} />
          </ProgressRing>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, maxHeight: Math.ceil(MAX_DIAMETER / DIAMETER_PER_HEIGHT) },
  content: { alignItems: 'center', justifyContent: 'center' },
});
