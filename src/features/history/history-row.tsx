import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EndedState } from '../../domain/alarms/alarm-instance';
import { getDelayMin, type HistoryEntry } from '../../domain/alarms/get-history-days';
import { useFormatters } from '../../i18n/i18n-provider';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import type { StatusTone } from '../../ui/status-tone';
import { Text } from '../../ui/text';
import { useFontScale, useIsLargeText } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/metrics';
import { GroupCell } from '../home/group-cell';

const ICON_SIZE = 13;
/** Centers the icon on the first line of its caption. */
const ICON_OFFSET = 2;

const OUTCOME_TONES: Record<EndedState, StatusTone> = {
  joined: 'success',
  snoozed: 'accent',
  dismissed: 'neutral',
  cancelled: 'neutral',
  missed: 'warning',
};

interface RingReport {
  text: string;
  icon: LucideIcon;
  tone: 'textMuted' | 'warning' | 'danger';
}

interface HistoryRowProps {
  entry: HistoryEntry;
  isFirst: boolean;
  isLast: boolean;
}

function useRingReport(entry: HistoryEntry): RingReport {
  const { t } = useTranslation();
  const { formatAtTime, formatDuration } = useFormatters();
  if (entry.firedAtMs === null) {
    const tone = entry.state === 'missed' ? 'danger' : 'textMuted';
    return { text: t('history.didNotRing'), icon: BellOff, tone };
  }
  const atTime = formatAtTime(entry.firedAtMs);
  const delayMin = getDelayMin(entry);
  if (delayMin === 0) {
    return { text: t('history.rang', { atTime }), icon: BellRing, tone: 'textMuted' };
  }
  const text = t('history.rangLate', { atTime, duration: formatDuration(delayMin) });
  return { text, icon: ClockAlert, tone: 'warning' };
}

export function HistoryRow({ entry, isFirst, isLast }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAtTime, formatTime, uses24HourClock } = useFormatters();
  const isStacked = useIsLargeText();
  const fontScale = useFontScale();
  const { kind, state, fireAtMs } = entry;
  const report = useRingReport(entry);
  const title =
    kind === 'test' ? t('notifications.test.title') : entry.title || t('shared.untitledMeeting');
  const kindText = kind === 'primary' || kind === 'test' ? null : t(`history.kind.${kind}`);
  const outcome = t(`history.outcome.${state}`);
  const planned = t('history.planned', { atTime: formatAtTime(fireAtMs) });
  return (
    <GroupCell isFirst={isFirst} isLast={isLast}>
      <View
        accessible
        aria-label={[title, kindText, planned, report.text, outcome].filter(Boolean).join('. ')}
        style={[styles.content, !isStacked && styles.columns]}
      >
        <Text
          weight="semibold"
          isTabular
          style={{ minWidth: (uses24HourClock ? 48 : 76) * fontScale }}
        >
          {formatTime(fireAtMs)}
        </Text>
        <View style={[styles.texts, !isStacked && styles.fill]}>
          <View style={isStacked ? styles.stackedTitle : styles.titleLine}>
            <Text
              weight="semibold"
              numberOfLines={isStacked ? 3 : 2}
              style={!isStacked && styles.fill}
            >
              {title}
            </Text>
            <Badge label={outcome} tone={OUTCOME_TONES[state]} />
          </View>
          <View style={styles.report}>
            <View style={{ paddingTop: ICON_OFFSET * fontScale }}>
              <Icon icon={report.icon} size={ICON_SIZE * fontScale} tone={report.tone} />
            </View>
            <Text
              variant="caption"
              tone={report.tone}
              weight={report.tone === 'textMuted' ? 'regular' : 'semibold'}
              style={styles.fill}
            >
              {kindText === null ? report.text : `${report.text} · ${kindText}`}
            </Text>
          </View>
        </View>
      </View>
    </GroupCell>
  );
}

const styles = StyleSheet.create({
  content: { columnGap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  columns: { flexDirection: 'row' },
  fill: { flex: 1 },
  texts: { gap: SPACING.xs },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  stackedTitle: { alignItems: 'flex-start', gap: SPACING.xs },
  report: { flexDirection: 'row', gap: 6 },
});
