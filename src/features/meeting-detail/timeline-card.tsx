import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { AlarmStatus } from '../../domain/alarms/get-alarm-status';
import { MINUTE_MS } from '../../domain/duration';
import { getLocalDay } from '../../domain/local-time';
import type { Meeting } from '../../domain/meeting';
import { useFormatters } from '../../i18n/i18n-provider';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme/colors';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme-provider';
import { useAlarmStatusText } from '../alarm-status/use-alarm-status-text';
import { useAppState } from '../app-state/use-app-state';

const MARKER_SIZE = 34;

interface MarkerProps {
  icon: LucideIcon;
  foreground: ColorName;
  background: ColorName;
}

const MARKERS = {
  active: { icon: BellRing, foreground: 'onAccent', background: 'accent' },
  inactive: { icon: BellOff, foreground: 'textMuted', background: 'surfaceVariant' },
  start: { icon: Users, foreground: 'accent', background: 'accentContainer' },
} satisfies Record<string, MarkerProps>;

function Marker({ icon, foreground, background }: MarkerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.marker, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={18} tone={foreground} />
    </View>
  );
}

/** iOS does not draw a dashed border on one side only. */
function DashedLine({ tone }: { tone: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Svg width="100%" height={2}>
        <Line x2="100%" y1={1} y2={1} stroke={colors[tone]} strokeWidth={2} strokeDasharray="6 4" />
      </Svg>
    </View>
  );
}

interface TimelineCardProps {
  meeting: Meeting;
  status: AlarmStatus;
  ringAtMs: number;
}

export function TimelineCard({ meeting, status, ringAtMs }: TimelineCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDay, formatTime } = useFormatters();
  const getStatusText = useAlarmStatusText();
  const nowMs = useAppState((state) => state.nowMs);
  const timeZone = useAppState((state) => state.timeZone);
  const { phase } = status;
  const { startMs } = meeting;
  const isActive = phase.type === 'scheduled' || phase.type === 'ringing';
  const lineTone = isActive ? 'accent' : 'divider';
  const leadMin = Math.ceil((startMs - ringAtMs) / MINUTE_MS);
  const showsDays =
    phase.type === 'scheduled' &&
    getLocalDay(ringAtMs, timeZone) !== getLocalDay(startMs, timeZone);

  function getCaption(key: 'rings' | 'ringsAgain' | 'starts' | 'started', atMs: number): string {
    const caption = t(`meeting.timeline.${key}`);
    if (!showsDays) return caption;
    return `${caption} · ${formatRelativeDay(getLocalDay(atMs, timeZone), nowMs)}`;
  }

  const ringCaption =
    phase.type === 'scheduled'
      ? getCaption(phase.kind === 'primary' ? 'rings' : 'ringsAgain', ringAtMs)
      : getStatusText(meeting, status);
  const startCaption = getCaption(startMs <= nowMs ? 'started' : 'starts', startMs);
  const ringLabel =
    phase.type === 'silent' ? ringCaption : `${ringCaption} ${formatTime(ringAtMs)}`;
  return (
    <Card accessible aria-label={`${ringLabel}. ${startCaption} ${formatTime(startMs)}`}>
      <View style={styles.track}>
        <Marker {...MARKERS[isActive ? 'active' : 'inactive']} />
        <DashedLine tone={lineTone} />
        {phase.type !== 'silent' && leadMin >= 0 && (
          <>
            <Text variant="caption" tone="textMuted">
              {leadMin === 0 ? t('editor.offset.atStart') : formatDuration(leadMin)}
            </Text>
            <DashedLine tone={lineTone} />
          </>
        )}
        <Marker {...MARKERS.start} />
      </View>
      <View style={styles.row}>
        <Text
          variant="figure"
          tone={isActive ? 'text' : 'textMuted'}
          isTabular
          style={[styles.shrinking, phase.type === 'silent' && styles.struck]}
        >
          {formatTime(ringAtMs)}
        </Text>
        <Text variant="figure" align="right" isTabular style={styles.shrinking}>
          {formatTime(startMs)}
        </Text>
      </View>
      <View style={styles.row}>
        <Text
          variant="caption"
          tone={isActive ? 'textMuted' : 'text'}
          weight={isActive ? 'regular' : 'semibold'}
          style={styles.shrinking}
        >
          {ringCaption}
        </Text>
        <Text variant="caption" tone="textMuted" align="right" style={styles.startCaption}>
          {startCaption}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: SPACING.sm },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.lg },
  shrinking: { flexShrink: 1 },
  startCaption: { maxWidth: '50%' },
  struck: { textDecorationLine: 'line-through' },
});
