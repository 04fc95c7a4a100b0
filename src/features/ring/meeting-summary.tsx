import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RingingMeeting } from '../../domain/alarms/get-ringing-meetings';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/metrics';
import type { TextVariant } from '../../ui/theme/typography';
import { CountdownDial } from './countdown-dial';
import { LocationLine } from './location-line';
import { useIsCompactHeight } from './use-is-compact-height';
import { useRingTexts } from './use-ring-texts';

const MAX_FULL_SIZE_TITLE_LENGTH = 40;
const MAX_MEDIUM_SIZE_TITLE_LENGTH = 80;
/** The regular count shows a title of 200 characters in full. */
const MAX_TITLE_LINE_COUNTS = { regular: 7, reduced: 4, keypad: 2 };

interface MeetingSummaryProps {
  ringingMeeting: RingingMeeting;
  nowMs: number;
  /** False where the keypad needs the room. */
  hasDial: boolean;
}

function getTitleVariant({ length }: string, isCompact: boolean): TextVariant {
  if (length > MAX_MEDIUM_SIZE_TITLE_LENGTH) return 'heading';
  return length > MAX_FULL_SIZE_TITLE_LENGTH || isCompact ? 'figure' : 'title';
}

/** The subject of the screen while one alarm rings. */
export function MeetingSummary(props: MeetingSummaryProps): ReactElement {
  const { ringingMeeting, nowMs, hasDial } = props;
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const titleRoom = isLargeText || isCompact ? 'reduced' : 'regular';
  const texts = useRingTexts(ringingMeeting, nowMs);
  const { title, status, statusTone, schedule, location } = texts;
  const hasLink = Boolean(ringingMeeting.meeting?.joinUrl);
  return (
    <>
      {hasDial && <CountdownDial ringingMeeting={ringingMeeting} texts={texts} nowMs={nowMs} />}
      <View style={!isCompact && styles.texts}>
        {!hasDial && status !== null && (
          <Text weight="semibold" tone={statusTone} align="center">
            {status}
          </Text>
        )}
        <Text
          role="heading"
          variant={getTitleVariant(title, isCompact)}
          align="center"
          numberOfLines={hasDial ? MAX_TITLE_LINE_COUNTS[titleRoom] : MAX_TITLE_LINE_COUNTS.keypad}
        >
          {title}
        </Text>
        <Text tone="textMuted" align="center" isTabular numberOfLines={2}>
          {hasLink && location ? [schedule, location].join(isLargeText ? '\n' : ' · ') : schedule}
        </Text>
        {!hasLink && location ? <LocationLine location={location} isCentered /> : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.sm },
});
