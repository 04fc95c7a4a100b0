import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRingingMeetings } from '../../domain/alarms/get-ringing-meetings';
import { useFormatters } from '../../i18n/i18n-provider';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/metrics';
import { useAppState } from '../app-state/use-app-state';
import { useCurrentSecond } from '../app-state/use-current-second';
import { MeetingList } from './meeting-list';
import { MeetingSummary } from './meeting-summary';
import { RingControls } from './ring-controls';
import { RingGlow } from './ring-glow';
import { useIsCompactHeight } from './use-is-compact-height';
import { useRingAnswers } from './use-ring-answers';
import { useRingPresentation } from './use-ring-presentation';

const MAX_FULL_SIZE_CARD_COUNT = 2;
const MIN_SUBJECT_HEIGHT = 96;
const MAX_CONTENT_WIDTH = 520;

/** The controls keep their size and the subject scrolls. They scroll only if they alone overflow. */
export function RingScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactHeight();
  const state = useAppState((appState) => appState);
  const nowMs = useCurrentSecond();

  const ringingMeetings = getRingingMeetings({ ...state, nowMs });
  const alarmIds = ringingMeetings.map(({ alarm }) => alarm.id);
  const alarmSetKey = alarmIds.sort().join();
  const answers = useRingAnswers(ringingMeetings, alarmSetKey);
  useRingPresentation(alarmSetKey);

  const { dismissMode } = state.settings;
  const hasKeypad = dismissMode === 'sum';
  const onlyMeeting = ringingMeetings.length === 1 ? ringingMeetings[0] : undefined;
  const needsDenseList =
    hasKeypad || isCompact || ringingMeetings.length > MAX_FULL_SIZE_CARD_COUNT;
  const margin = isCompact ? SPACING.lg : SPACING.xl;
  const gap = isCompact ? SPACING.sm : SPACING.md;
  const columnStyle = [styles.column, { paddingHorizontal: margin }];

  return (
    <View
      testID="ring-screen"
      accessibilityViewIsModal
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + gap }]}
    >
      <RingGlow />
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.subject, hasKeypad ? styles.shrinkingSubject : styles.growingSubject]}
        contentContainerStyle={[
          columnStyle,
          { paddingTop: margin - gap },
          !hasKeypad && styles.subjectEnd,
        ]}
      >
        {!hasKeypad && !isCompact && !isLargeText && (
          <Text tone="textMuted" align="center" isTabular>
            {formatTime(nowMs)}
          </Text>
        )}
        {onlyMeeting ? (
          <MeetingSummary ringingMeeting={onlyMeeting} nowMs={nowMs} hasDial={!hasKeypad} />
        ) : (
          <MeetingList
            ringingMeetings={ringingMeetings}
            nowMs={nowMs}
            isDense={needsDenseList && !isLargeText}
            isCompact={isCompact && hasKeypad}
            onJoin={answers.join}
          />
        )}
      </ScrollView>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ flexGrow: hasKeypad ? 1 : 0, marginTop: SPACING.sm }}
        contentContainerStyle={[columnStyle, { gap }]}
      >
        <RingControls
          ringingMeetings={ringingMeetings}
          alarmSetKey={alarmSetKey}
          dismissMode={dismissMode}
          nowMs={nowMs}
          isCompact={isCompact}
          answers={answers}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flexGrow: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  subject: { minHeight: MIN_SUBJECT_HEIGHT },
  subjectEnd: { paddingBottom: SPACING.sm },
  growingSubject: { flex: 1 },
  // The large factor makes the subject give up its height before the controls give up any.
  shrinkingSubject: { flexGrow: 0, flexShrink: 10_000 },
}));
