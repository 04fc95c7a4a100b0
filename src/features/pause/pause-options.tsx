import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPauseEndMs, type PauseLength } from '../../domain/alarms/pause';
import { DAY_MS } from '../../domain/duration';
import { getLocalDay } from '../../domain/local-time';
import { useFormatters } from '../../i18n/i18n-provider';
import { DateTimePickerSheet } from '../../ui/date-time-picker-sheet';
import { Group } from '../../ui/group';
import { RadioRow } from '../../ui/radio-row';
import { useAppState } from '../app-state/use-app-state';

interface PauseOptionsProps {
  value: PauseLength;
  onChange: (length: PauseLength) => void;
}

export function PauseOptions({ value, onChange }: PauseOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, languageTag, uses24HourClock } = useFormatters();
  const nowMs = useAppState((state) => state.nowMs);
  const timeZone = useAppState((state) => state.timeZone);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const tomorrow = getLocalDay(nowMs, timeZone) + 1;

  function describeEnd(length: PauseLength): string {
    const endMs = getPauseEndMs(length, nowMs, timeZone);
    return t('pause.resumesAt', { when: formatDayAndTime(endMs, nowMs) });
  }

  function handleDateConfirm(wallClockMs: number): void {
    setIsPickerVisible(false);
    onChange({ type: 'date', day: Math.floor(wallClockMs / DAY_MS) });
  }

  return (
    <>
      <Group role="radiogroup" footer={t('pause.footer')}>
        <RadioRow
          title={t('pause.forHour')}
          explanation={describeEnd({ type: 'hour' })}
          isSelected={value.type === 'hour'}
          onSelect={() => onChange({ type: 'hour' })}
        />
        <RadioRow
          title={t('pause.untilTomorrow')}
          explanation={describeEnd({ type: 'tomorrow' })}
          isSelected={value.type === 'tomorrow'}
          onSelect={() => onChange({ type: 'tomorrow' })}
        />
        <RadioRow
          title={t('pause.untilDate')}
          explanation={value.type === 'date' ? describeEnd(value) : t('pause.pickDate')}
          isSelected={value.type === 'date'}
          onSelect={() => setIsPickerVisible(true)}
        />
      </Group>
      <DateTimePickerSheet
        isVisible={isPickerVisible}
        title={t('pause.pickDate')}
        mode="date"
        wallClockMs={(value.type === 'date' ? value.day : tomorrow) * DAY_MS}
        minimumWallClockMs={tomorrow * DAY_MS}
        languageTag={languageTag}
        uses24HourClock={uses24HourClock}
        confirmLabel={t('shared.done')}
        cancelLabel={t('shared.cancel')}
        onConfirm={handleDateConfirm}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
