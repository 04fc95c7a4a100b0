import BellRing from 'lucide-react-native/icons/bell-ring';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RingingMeeting } from '../../domain/alarms/get-ringing-meetings';
import { describeJoinUrl } from '../../domain/join-url/describe-join-url';
import type { Meeting } from '../../domain/meeting';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme-provider';
import { useJoinLabel } from '../join/use-join-label';
import { ControlFontScale } from './control-font-scale';
import { LocationLine } from './location-line';
import { useRingTexts } from './use-ring-texts';

interface CardOptions {
  nowMs: number;
  /** Makes each card one short row, with its Join beside the texts. */
  isDense: boolean;
  /** Also removes the spare padding, for a short screen that shows the keypad. */
  isCompact: boolean;
  onJoin: (meeting: Meeting) => void;
}

function MeetingCard(props: CardOptions & { ringingMeeting: RingingMeeting }): ReactElement {
  const { ringingMeeting, nowMs, isDense, isCompact, onJoin } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getJoinLabel = useJoinLabel();
  const { title, status, statusTone, schedule, location } = useRingTexts(ringingMeeting, nowMs);
  const { meeting } = ringingMeeting;
  // The short Join of a dense card does not say where its link leads.
  const link = isDense && meeting?.joinUrl ? describeJoinUrl(meeting.joinUrl) : null;
  return (
    <View
      style={[
        styles.card,
        isDense && styles.denseCard,
        isCompact && styles.compactCard,
        { backgroundColor: colors.surface },
      ]}
    >
      <View accessible style={isDense ? styles.denseTexts : styles.texts}>
        {status !== null && (
          <Text variant={isDense ? 'caption' : 'label'} weight="semibold" tone={statusTone}>
            {status}
          </Text>
        )}
        <Text variant={isDense ? 'button' : 'figure'} numberOfLines={isCompact ? 1 : 2}>
          {title}
        </Text>
        <Text
          variant={isDense ? 'caption' : 'body'}
          tone="textMuted"
          isTabular
          numberOfLines={isCompact ? 1 : 2}
        >
          {[schedule, link?.serviceName ?? link?.host].filter(Boolean).join(' · ')}
        </Text>
        {!meeting?.joinUrl && location ? <LocationLine location={location} /> : null}
      </View>
      {meeting?.joinUrl ? (
        <ControlFontScale>
          <Button
            size={isDense ? 'small' : 'large'}
            icon={Video}
            label={isDense ? t('shared.join') : getJoinLabel(meeting.joinUrl)}
            accessibilityLabel={`${getJoinLabel(meeting.joinUrl)}, ${title}`}
            onPress={() => onJoin(meeting)}
          />
        </ControlFontScale>
      ) : null}
    </View>
  );
}

/** The subject of the screen while several alarms ring. */
export function MeetingList({
  ringingMeetings,
  ...cardOptions
}: CardOptions & { ringingMeetings: readonly RingingMeeting[] }): ReactElement {
  const { t } = useTranslation();
  const { isDense, isCompact } = cardOptions;
  return (
    <View style={[styles.list, { gap: isDense ? SPACING.sm : SPACING.md }]}>
      <View style={styles.heading}>
        <Icon icon={BellRing} size={isCompact ? 20 : 28} tone="accent" />
        <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
          {t('ring.meetingCount', { count: ringingMeetings.length })}
        </Text>
      </View>
      {ringingMeetings.map((ringingMeeting) => (
        <MeetingCard
          key={ringingMeeting.meetingId}
          ringingMeeting={ringingMeeting}
          {...cardOptions}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'center' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  denseCard: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADII.group,
  },
  compactCard: { paddingVertical: 6 },
  texts: { gap: 2 },
  denseTexts: { flex: 1 },
});
