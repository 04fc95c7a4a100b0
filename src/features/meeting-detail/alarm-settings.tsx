import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlarmInputs } from '../../domain/alarms/alarm-inputs';
import type { OverrideScope } from '../../domain/alarms/apply-overrides';
import { getScopeChoices } from '../../domain/alarms/get-scope-choices';
import type { AlarmOverrides, Meeting } from '../../domain/meeting';
import { useFormatters } from '../../i18n/i18n-provider';
import { setAlarmOverrides } from '../../services/meetings/set-alarm-overrides';
import { setAlarmSwitch } from '../../services/meetings/set-alarm-switch';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Note } from '../../ui/note';
import { SegmentedControl } from '../../ui/segmented-control';
import { SwitchRow } from '../../ui/switch-row';
import { SPACING } from '../../ui/theme/metrics';
import { useRunWrite } from '../app-state/use-run-write';
import { useServices } from '../app-state/use-services';
import { OffsetSheet } from '../offset-picker/offset-sheet';
import { describeChoice } from './describe-choice';
import { SnoozeCountSheet } from './snooze-count-sheet';

const SCOPES = ['meeting', 'series'] as const;

interface AlarmSettingsProps {
  meeting: Meeting;
  inputs: AlarmInputs;
}

/** For a recurring meeting, the rows show and change the level that the segmented control selects. */
export function AlarmSettings({ meeting, inputs }: AlarmSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { formatOffset } = useFormatters();
  const services = useServices();
  const runWrite = useRunWrite();
  const [selectedScope, setSelectedScope] = useState<OverrideScope>('meeting');
  const [openSheet, setOpenSheet] = useState<'offset' | 'snoozeCount' | null>(null);
  const isRecurring = meeting.seriesKey !== null;
  const isSynced = meeting.source === 'google';
  const scope = isRecurring ? selectedScope : 'meeting';
  const { alarmEnabled, offsetMin, snoozeCount } = getScopeChoices(meeting, scope, inputs);
  const choices = [alarmEnabled, offsetMin, snoozeCount];
  const hasOverride = choices.some(({ override }) => override !== null);
  const resetsToSeries = choices.some(({ inherited }) => inherited.source === 'series');

  const formatSwitch = (isOn: boolean): string => t(isOn ? 'shared.on' : 'shared.off');
  const formatCount = (count: number): string =>
    count === 0 ? t('meeting.settings.noSnoozes') : String(count);
  const switchTexts = describeChoice(t, alarmEnabled, formatSwitch, isRecurring);
  const offsetTexts = describeChoice(t, offsetMin, formatOffset, isRecurring);
  const snoozeTexts = describeChoice(t, snoozeCount, formatCount, isRecurring);
  const scopeText = isRecurring ? t(`meeting.appliesTo.${scope}`) : undefined;
  const title = t(isRecurring ? 'meeting.settings.scopeTitle' : 'meeting.settings.title');

  function saveOverrides(patch: Partial<AlarmOverrides>): void {
    void runWrite(setAlarmOverrides(services, meeting.id, patch, scope));
  }

  /** A series patch also clears the same fields of the open meeting, so it omits unset fields. */
  function removeOverrides(): void {
    saveOverrides({
      ...(alarmEnabled.override !== null && { alarmEnabled: null }),
      ...(offsetMin.override !== null && { offsetMin: null }),
      ...(snoozeCount.override !== null && { snoozeCountOverride: null }),
    });
  }

  const scopeNote = scopeText !== undefined && <Note text={scopeText} />;
  return (
    <>
      <Group
        title={title}
        footer={scope === 'series' ? scopeText : isSynced ? t('meeting.readOnly') : undefined}
      >
        {isRecurring && (
          <View style={styles.scope}>
            <SegmentedControl
              accessibilityLabel={title}
              options={SCOPES.map((value) => ({ value, label: t(`meeting.scope.${value}`) }))}
              value={scope}
              onChange={setSelectedScope}
            />
          </View>
        )}
        <SwitchRow
          icon={Bell}
          title={t('meeting.settings.alarm')}
          explanation={switchTexts.explanation}
          value={alarmEnabled.value}
          onChange={(isOn) => void runWrite(setAlarmSwitch(services, meeting, isOn, scope))}
        />
        <ListRow
          icon={Clock}
          title={t('meeting.settings.ring')}
          explanation={offsetTexts.explanation}
          value={offsetTexts.value}
          onPress={() => setOpenSheet('offset')}
        />
        <ListRow
          icon={Repeat}
          title={t('meeting.settings.snoozes')}
          explanation={snoozeTexts.explanation}
          value={snoozeTexts.value}
          onPress={() => setOpenSheet('snoozeCount')}
        />
        {isSynced && hasOverride && (
          <ListRow
            icon={RotateCcw}
            title={t(`meeting.settings.${resetsToSeries ? 'resetToSeries' : 'resetToDefaults'}`)}
            titleTone="accent"
            titleWeight="medium"
            hasChevron={false}
            onPress={removeOverrides}
          />
        )}
      </Group>
      <OffsetSheet
        isVisible={openSheet === 'offset'}
        title={t('editor.offset.label')}
        value={offsetMin.override}
        defaultOffsetMin={offsetMin.inherited.value}
        defaultLabel={offsetTexts.inheritedLabel}
        onChange={(value) => saveOverrides({ offsetMin: value })}
        onClose={() => setOpenSheet(null)}
      >
        {scopeNote}
      </OffsetSheet>
      <SnoozeCountSheet
        isVisible={openSheet === 'snoozeCount'}
        value={snoozeCount.override}
        defaultLabel={snoozeTexts.inheritedLabel}
        formatCount={formatCount}
        onChange={(value) => saveOverrides({ snoozeCountOverride: value })}
        onClose={() => setOpenSheet(null)}
      >
        <Note text={t('meeting.settings.snoozeHelp')} />
        {scopeNote}
      </SnoozeCountSheet>
    </>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
