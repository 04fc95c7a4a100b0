import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DAY_MS, MINUTE_MS } from '../../domain/duration';
import {
  getProposedEndMinute,
  moveEndToNextDay,
  setEndTime,
  setStartTime,
  splitMinute,
  type FormTimes,
} from '../../domain/editor/meeting-form';
import type { MeetingFormErrors } from '../../domain/editor/parse-meeting-form';
import { getLocalDay } from '../../domain/local-time';
import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { DateTimePickerSheet } from '../../ui/date-time-picker-sheet';
import { FieldError } from '../../ui/field-error';
import { Group } from '../../ui/group';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { SPACING } from '../../ui/theme/metrics';
import { ValueButton } from '../../ui/value-button';
import { useAppState } from '../app-state/use-app-state';

/** The labels are one short word, so large text leaves room for the value beside them. */
const LABEL_WIDTHS = { date: 60, time: 72 };

type PickerName = 'date' | 'starts' | 'ends';

interface TimesGroupProps {
  times: FormTimes;
  errors: Pick<MeetingFormErrors, 'start' | 'end'>;
  onChange: (times: FormTimes) => void;
}

export function TimesGroup({ times, errors, onChange }: TimesGroupProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMinuteOfDay, languageTag, uses24HourClock } = useFormatters();
  const nowMs = useAppState((state) => state.nowMs);
  const today = useAppState((state) => getLocalDay(state.nowMs, state.timeZone));
  const [openPicker, setOpenPicker] = useState<PickerName | null>(null);
  const end = times.endMinute === null ? null : splitMinute(times.day, times.endMinute);
  const pickerMinute = openPicker === 'ends' ? getProposedEndMinute(times) : times.startMinute;

  function showPicker(name: PickerName): void {
    Keyboard.dismiss();
    setOpenPicker(name);
  }

  function applyPickedValue(wallClockMs: number): void {
    const { day, minuteOfDay } = splitMinute(0, Math.floor(wallClockMs / MINUTE_MS));
    setOpenPicker(null);
    if (openPicker === 'date') {
      onChange({ ...times, day });
    } else {
      onChange((openPicker === 'starts' ? setStartTime : setEndTime)(times, minuteOfDay));
    }
  }

  function renderValue(name: PickerName, value: string, isInvalid = false): ReactElement {
    return (
      <ValueButton
        label={t(`editor.${name}`)}
        value={value}
        isInvalid={isInvalid}
        onPress={() => showPicker(name)}
      />
    );
  }

  const endControls =
    end === null ? (
      <Button
        variant="plain"
        size="medium"
        label={t('editor.addEnd')}
        onPress={() => showPicker('ends')}
      />
    ) : (
      <>
        <IconButton
          variant="plain"
          icon={X}
          accessibilityLabel={t('editor.removeEnd')}
          onPress={() => onChange({ ...times, endMinute: null })}
        />
        {renderValue('ends', formatMinuteOfDay(end.minuteOfDay), errors.end !== undefined)}
      </>
    );

  return (
    <>
      <Group title={t('editor.when')}>
        <ListRow
          minTitleWidth={LABEL_WIDTHS.date}
          title={t('editor.date')}
          trailing={renderValue('date', formatDate(times.day, nowMs))}
        />
        <>
          <ListRow
            minTitleWidth={LABEL_WIDTHS.time}
            title={t('editor.starts')}
            trailing={renderValue(
              'starts',
              formatMinuteOfDay(times.startMinute),
              errors.start !== undefined,
            )}
          />
          {errors.start && (
            <View style={styles.error}>
              <FieldError message={t(errors.start)} />
            </View>
          )}
        </>
        <>
          <ListRow
            minTitleWidth={LABEL_WIDTHS.time}
            title={t('editor.ends')}
            explanation={end && end.day !== times.day ? formatDate(end.day, nowMs) : undefined}
            trailing={endControls}
          />
          {errors.end && (
            <View style={styles.error}>
              <FieldError message={t(errors.end)} />
              {errors.end === 'editor.errors.endNotAfterStart' && (
                <Button
                  variant="tonal"
                  size="small"
                  label={t('editor.endsNextDay')}
                  onPress={() => onChange(moveEndToNextDay(times))}
                />
              )}
            </View>
          )}
        </>
      </Group>
      <DateTimePickerSheet
        isVisible={openPicker !== null}
        title={t(`editor.${openPicker ?? 'date'}`)}
        mode={openPicker === 'date' ? 'date' : 'time'}
        wallClockMs={times.day * DAY_MS + pickerMinute * MINUTE_MS}
        minimumWallClockMs={openPicker === 'date' ? Math.min(today, times.day) * DAY_MS : undefined}
        languageTag={languageTag}
        uses24HourClock={uses24HourClock}
        confirmLabel={t('shared.done')}
        cancelLabel={t('shared.cancel')}
        onConfirm={applyPickedValue}
        onCancel={() => setOpenPicker(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
