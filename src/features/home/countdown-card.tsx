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
import type { AppState } from '../../services/app-state';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { PressableBase } from '../../ui/pressable-base';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/metrics';
import { useAppState } from '../app-state/use-app-state';
import { Countdown } from './countdown';
import { JoinButton } from './join-button';
import { useIsNarrow } from './use-is-narrow';

/** Beside the title, a longer label would break each line of the details in two. */
const MAX_JOIN_LABEL_LENGTH = 6;

/** Returns "Rings 09:55" and "Starts 10:00 · Google Meet". A day is named only where it changes. */
function useDetails({ meeting, fireAtMs }: NextAlarm): [string, string] {
  const { t } = useTranslation();
  const { formatDayAndTime, formatTime } = useFormatters();

  function formatAfter(atMs: number, precedingMs: number, { nowMs, timeZone }: AppState): string {
    const isSameDay = getLocalDay(atMs, timeZone) === getLocalDay(precedingMs, timeZone);
    return isSameDay ? formatTime(atMs) : formatDayAndTime(atMs, nowMs);
  }

  const ringTime = useAppState((state) => formatAfter(fireAtMs, state.nowMs, state));
  const startTime = useAppState((state) => formatAfter(meeting.startMs, fireAtMs, state));
  const link = meeting.joinUrl === null ? null : describeJoinUrl(meeting.joinUrl);
  const startParts = [t('home.card.starts', { when: startTime }), link?.serviceName ?? link?.host];
  return [t('home.card.rings', { when: ringTime }), startParts.filter(Boolean).join(' · ')];
}

export function CountdownCard({ alarm }: { alarm: NextAlarm }): ReactElement {
  const { meeting, kind, fireAtMs } = alarm;
  const { t } = useTranslation();
  const details = useDetails(alarm);
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const hasHours = useAppState(({ nowMs }) => fireAtMs - nowMs >= HOUR_MS);
  const isJoinTooWide = isNarrow || (hasHours && t('shared.join').length > MAX_JOIN_LABEL_LENGTH);
  const isJoinBesideCountdown = !hasHours && !isLargeText;
  const hasRoomForOneLine = !isNarrow && (isJoinBesideCountdown || meeting.joinUrl === null);
  const title = meeting.title || t('shared.untitledMeeting');
  const joinButton = (
    <JoinButton meeting={meeting} variant="onCard" isCompact={!isLargeText && isJoinTooWide} />
  );
  return (
    <Card tone="nextAlarmCard" testID="next-alarm-card">
      <View style={styles.caption}>
        <Icon icon={AlarmClock} size={14} tone="onCardMuted" />
        <Text variant="caption" weight="medium" tone="onCardMuted" style={styles.fill}>
          {t(kind === 'snooze' ? 'home.card.snoozedFor' : 'home.card.nextAlarmIn')}
        </Text>
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Countdown fireAtMs={fireAtMs} />
        </View>
        {isJoinBesideCountdown && joinButton}
      </View>
      <View style={[styles.meeting, !isLargeText && styles.row]}>
        <PressableBase
          accessibilityLabel={[title, ...details].join(', ')}
          onPress={() => router.navigate(`/meeting/${meeting.id}`)}
          style={[styles.titles, !isLargeText && styles.fill]}
        >
          <Text variant="heading" tone="onCard" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="label" tone="onCardMuted">
            {details.join(hasRoomForOneLine ? ' · ' : '\n')}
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
  row: { flexDirection: 'row', alignItems: 'center' },
  meeting: { gap: SPACING.md, paddingTop: SPACING.sm },
  titles: { gap: 2 },
});
