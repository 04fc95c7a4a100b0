import type { TFunction } from 'i18next';

import type { ChoiceSource, ScopeChoice } from '../../domain/alarms/get-scope-choices';

interface ChoiceTexts {
  /** "Default, 5 min before" for a default; otherwise the value alone. */
  value: string;
  /** Names the level of a recurring meeting that sets the value. */
  explanation: string | undefined;
  /** The label of the chip that removes the override. */
  inheritedLabel: string;
}

export function describeChoice<Value>(
  t: TFunction,
  { value, source, inherited, meetingOverride }: ScopeChoice<Value>,
  formatValue: (value: Value) => string,
  isRecurring: boolean,
): ChoiceTexts {
  const formatDefault = (defaultValue: Value): string =>
    t('editor.offset.defaultWithValue', { value: formatValue(defaultValue) });
  const sourceTexts: Record<ChoiceSource, string | undefined> = {
    meeting: isRecurring ? t('meeting.settings.setForMeeting') : undefined,
    series: t('meeting.settings.setForSeries'),
    default: undefined,
  };
  return {
    value: source === 'default' ? formatDefault(value) : formatValue(value),
    explanation:
      meetingOverride !== null && meetingOverride !== value
        ? t('meeting.settings.meetingDiffers', { value: formatValue(meetingOverride) })
        : sourceTexts[source],
    inheritedLabel:
      inherited.source === 'series'
        ? t('meeting.settings.seriesWithValue', { value: formatValue(inherited.value) })
        : formatDefault(inherited.value),
  };
}
