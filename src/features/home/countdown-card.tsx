import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NextAlarm } from '../../domain/agenda/build-agenda';
import { HOUR_MS } from '../../domain/duration';
import { describeJoinUrl } from '../../domain/join-url/describe-join-url';
import { getLocalDay } from '../../domain/local-time';
import { useFormatters } from '../../i18n/i18n-provider';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { PressableBase } from '../../ui/pressable-base';
import { Text } from '../../ui/text';
import { useFontScale } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/metrics';
import { useAppState } from '../app-state/use-app-state';
import { Countdown } from './countdown';
import { JoinButton } from './join-button';
import { useIsNarrow } from './use-is-narrow';

/** At 100% text, Join moves below the title rather than leave it less than this. */
const MIN_TITLE_WIDTH = 136;

/** Returns "Rings 09:55 · Starts 10:00 · Google Meet". A day is named only where it changes. */
function useDetails({ meeting, fireAtMs }: NextAlarm): string {
  const { t } = useTranslation();
  const { formatDayAndTime, formatTime } = useFormatters();
  const times = useAppState(({ nowMs, timeZone }) => {
    const formatAfter = (atMs: number, precedingMs: number): string =>
      getLocalDay(atMs, timeZone) === getLocalDay(precedingMs, timeZone)
        ? formatTime(atMs)
        : formatDayAndTime(atMs, nowMs);
    const rings = t('home.card.rings', { when: formatAfter(fireAtMs, nowMs) });
    return `${rings} · ${t('home.card.starts', { when: formatAfter(meeting.startMs, fireAtMs) })}`;
  });
  if (meeting.joinUrl === null) return times;
  const { serviceName, host } = describeJoinUrl(meeting.joinUrl);
  return `${times} · ${serviceName ?? host}`;
}

export function CountdownCard({ alarm }: { alarm: NextAlarm }): ReactElement {
  const { meeting, kind, fireAtMs } = alarm;
  const { t } = useTranslation();
  const details = useDetails(alarm);
  const fontScale = useFontScale();
  const isNarrow = useIsNarrow();
  const hasHours = useAppState(({ nowMs }) => fireAtMs - nowMs >= HOUR_MS);
  const isJoinBesideCountdown = !isNarrow && !hasHours;
  const title = meeting.title || t('shared.untitledMeeting');
  const joinButton = <JoinButton meeting={meeting} variant="onCard" />;
  return (
    <Card tone="nextAlarmCard" testID="next-alarm-card">
      <View style={styles.caption}>
        <Icon icon={AlarmClock} size={14} tone="onCardMuted" />
        <Text variant="caption" weight="medium" tone="onCardMuted" style={styles.fill}>
          {t(kind === 'snooze' ? 'home.card.snoozedFor' : 'home.card.nextAlarmIn')}
        </Text>
      </View>
      <View style={styles.countdownRow}>
        <View style={styles.fill}>
          <Countdown fireAtMs={fireAtMs} />
        </View>
        {isJoinBesideCountdown && joinButton}
      </View>
      <View style={styles.meetingRow}>
        <PressableBase
          accessibilityLabel={`${title}, ${details}`}
          onPress={() => router.push(`/meeting/${meeting.id}`)}
          style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          <Text variant="heading" tone="onCard" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="label" tone="onCardMuted">
            {details}
          </Text>
        </PressableBase>
        {!isJoinBesideCountdown && joinButton}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  countdownRow: { flexDirection: 'row', alignItems: 'center' },
  meetingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
