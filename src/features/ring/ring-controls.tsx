import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RingingMeeting } from '../../domain/alarms/get-ringing-meetings';
import type { Settings } from '../../domain/settings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useJoinLabel } from '../join/use-join-label';
import { ControlFontScale } from './control-font-scale';
import { DismissSlider } from './dismiss-slider';
import { DismissSum } from './dismiss-sum';
import { SnoozeButton } from './snooze-button';
import type { RingAnswers } from './use-ring-answers';

const BUTTON_HEIGHT = 64;
const COMPACT_SUM_BUTTON_HEIGHT = 52;

interface RingControlsProps {
  ringingMeetings: readonly RingingMeeting[];
  /** A change discards a drag or a sum that was begun for other alarms. */
  alarmSetKey: string;
  dismissMode: Settings['dismissMode'];
  nowMs: number;
  isCompact: boolean;
  answers: RingAnswers;
}

export function RingControls(props: RingControlsProps): ReactElement {
  const { ringingMeetings, alarmSetKey, dismissMode, nowMs, isCompact, answers } = props;
  const { t } = useTranslation();
  const getJoinLabel = useJoinLabel();
  // Each of several meetings has its Join in the list.
  const meeting = ringingMeetings.length === 1 ? ringingMeetings[0]?.meeting : null;
  const height = isCompact && dismissMode === 'sum' ? COMPACT_SUM_BUTTON_HEIGHT : BUTTON_HEIGHT;
  const dismiss = (): void => void answers.dismiss();
  return (
    <ControlFontScale>
      {answers.hasFailed && <Banner tone="danger" message={t('ring.answerFailed')} />}
      {dismissMode === 'sum' && (
        <DismissSum key={alarmSetKey} isCompact={isCompact} onDismiss={dismiss} />
      )}
      {meeting?.joinUrl ? (
        <Button
          size="ring"
          style={{ minHeight: height }}
          icon={Video}
          label={getJoinLabel(meeting.joinUrl)}
          onPress={() => answers.join(meeting)}
        />
      ) : null}
      <SnoozeButton
        ringingMeetings={ringingMeetings}
        nowMs={nowMs}
        height={height}
        onPress={() => void answers.snooze()}
      />
      {dismissMode === 'slide' && <DismissSlider key={alarmSetKey} onDismiss={answers.dismiss} />}
      {dismissMode === 'tap' && (
        <Button
          size="ring"
          variant="inverse"
          icon={AlarmClockOff}
          label={t('notifications.dismiss')}
          onPress={dismiss}
        />
      )}
    </ControlFontScale>
  );
}
