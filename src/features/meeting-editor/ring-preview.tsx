import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAlarmStatus } from '../../domain/alarms/get-alarm-status';
import type { MeetingFormValues } from '../../domain/editor/meeting-form';
import { parseMeetingForm } from '../../domain/editor/parse-meeting-form';
import { createManualMeeting, editManualMeeting } from '../../domain/manual-meeting';
import type { Meeting } from '../../domain/meeting';
import { useFormatters } from '../../i18n/i18n-provider';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme/colors';
import { useAlarmStatusText } from '../alarm-status/use-alarm-status-text';
import { useAppState } from '../app-state/use-app-state';

const UNSAVED_MEETING_ID = 'unsaved';

interface RingPreviewProps {
  values: MeetingFormValues;
  stored: Meeting | null;
}

/** Says when the meeting would ring if it were saved now. */
export function RingPreview({ values, stored }: RingPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const getStatusText = useAlarmStatusText();
  const inputs = useAppState((state) => state);
  const { nowMs, timeZone } = inputs;
  const { alarmFields } = parseMeetingForm(values, { stored, nowMs, timeZone });
  // The empty line keeps its height, so that the form does not move while a field is invalid.
  if (alarmFields === null) return <View style={styles.line} />;

  const fields = { ...alarmFields, title: values.title, endMs: null, joinUrl: null };
  const meeting =
    stored === null
      ? createManualMeeting(UNSAVED_MEETING_ID, fields, nowMs)
      : editManualMeeting(stored, fields, inputs);
  const status = getAlarmStatus(meeting, inputs);
  const { phase } = status;
  if (phase.type === 'scheduled') {
    return phase.fireAtMs <= nowMs ? (
      <PreviewLine icon={TriangleAlert} tone="warning" text={t('editor.preview.tooSoon')} />
    ) : (
      <PreviewLine
        icon={BellRing}
        tone="accent"
        text={t('editor.preview.rings', { when: formatDayAndTime(phase.fireAtMs, nowMs) })}
      />
    );
  }
  if (phase.type === 'silent' && phase.reason === 'allAlarmsOff') {
    return <PreviewLine icon={BellOff} tone="warning" text={t('editor.preview.allAlarmsOff')} />;
  }
  const tone = phase.type === 'silent' && phase.reason === 'paused' ? 'warning' : 'textMuted';
  return <PreviewLine icon={BellOff} tone={tone} text={getStatusText(meeting, status)} />;
}

interface PreviewLineProps {
  icon: LucideIcon;
  tone: ColorName;
  text: string;
}

function PreviewLine({ icon, tone, text }: PreviewLineProps): ReactElement {
  return (
    <View accessible aria-live="polite" aria-label={text} style={styles.line}>
      <Icon icon={icon} size={16} tone={tone} />
      <Text variant="label" weight="semibold" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
