import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RingingMeeting } from '../../domain/alarms/get-ringing-meetings';
import { getSharedSnooze } from '../../domain/alarms/get-shared-snooze';
import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useAppState } from '../app-state/use-app-state';

interface SnoozeButtonProps {
  ringingMeetings: readonly RingingMeeting[];
  nowMs: number;
  height: number;
  onPress: () => void;
}

/** Without a snooze, the reason takes the button's space, so the other controls do not move. */
export function SnoozeButton(props: SnoozeButtonProps): ReactElement {
  const { ringingMeetings, nowMs, height, onPress } = props;
  const { t } = useTranslation();
  const { formatDuration, formatUntilTime } = useFormatters();
  const snoozeMin = useAppState((state) => state.settings.snoozeMin);
  const snooze = getSharedSnooze(ringingMeetings);

  if (snooze === null) {
    const hasStarted = ringingMeetings.every(({ alarm }) => alarm.meetingStartMs <= nowMs);
    return (
      <View style={[styles.reason, { minHeight: height }]}>
        {ringingMeetings.some(({ meeting }) => meeting !== null) && (
          <Text tone="textMuted" align="center">
            {t(hasStarted ? 'ring.snooze.tooLate' : 'ring.snooze.noneLeft')}
          </Text>
        )}
      </View>
    );
  }

  const { snoozedCount } = snooze;
  const meetingCount = ringingMeetings.length;
  return (
    <Button
      variant="tonal"
      size="ring"
      style={{ minHeight: height }}
      label={
        snooze.endsAtStart
          ? t('ring.snooze.until', { untilTime: formatUntilTime(snooze.untilMs) })
          : t('ring.snooze.for', { duration: formatDuration(snoozeMin) })
      }
      detail={
        snoozedCount < meetingCount
          ? t('ring.snooze.partial', { snoozedCount, meetingCount })
          : t('ring.snooze.remaining', { count: snooze.remainingCount })
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  reason: { justifyContent: 'center' },
});
