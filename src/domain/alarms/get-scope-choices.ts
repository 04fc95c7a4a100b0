import { NO_OVERRIDES, type AlarmOverrides, type Meeting } from '../meeting';
import type { AlarmInputs } from './alarm-inputs';
import type { OverrideScope } from './apply-overrides';
import { getAlarmStatus } from './get-alarm-status';

export type ChoiceSource = OverrideScope | 'default';

/** One alarm setting as it stands in one scope. */
export interface ScopeChoice<Value> {
  value: Value;
  source: ChoiceSource;
  /** The scope's own override; null if it inherits. */
  override: Value | null;
  /** What applies if the scope has no override. */
  inherited: { value: Value; source: ChoiceSource };
  /** In the series scope, the meeting's override, which hides `value`. Otherwise null. */
  meetingOverride: Value | null;
}

export interface ScopeChoices {
  alarmEnabled: ScopeChoice<boolean>;
  offsetMin: ScopeChoice<number>;
  snoozeCount: ScopeChoice<number>;
}

/** Returns the alarm settings of `meeting` or of its series, each with the level that sets it. */
export function getScopeChoices(
  meeting: Meeting,
  scope: OverrideScope,
  inputs: AlarmInputs,
): ScopeChoices {
  const series: AlarmOverrides =
    (meeting.seriesKey === null ? null : inputs.seriesOverrides.get(meeting.seriesKey)) ??
    NO_OVERRIDES;
  // The default of the switch is the result of the filters, which depends on the effective offset.
  const unswitched = { ...meeting, seriesKey: null, alarmEnabled: null };
  const offsetMin = (scope === 'meeting' ? meeting.offsetMin : null) ?? series.offsetMin;
  const isOnByDefault = getAlarmStatus({ ...unswitched, offsetMin }, inputs).isSwitchOn;

  function getChoice<Value>(
    meetingValue: Value | null,
    seriesValue: Value | null,
    defaultValue: Value,
  ): ScopeChoice<Value> {
    const isMeetingScope = scope === 'meeting';
    const inherited: ScopeChoice<Value>['inherited'] =
      isMeetingScope && seriesValue !== null
        ? { value: seriesValue, source: 'series' }
        : { value: defaultValue, source: 'default' };
    const override = isMeetingScope ? meetingValue : seriesValue;
    return {
      ...(override === null ? inherited : { value: override, source: scope }),
      override,
      inherited,
      meetingOverride: isMeetingScope ? null : meetingValue,
    };
  }

  const { defaultOffsetMin, snoozeMax } = inputs.settings;
  return {
    alarmEnabled: getChoice(meeting.alarmEnabled, series.alarmEnabled, isOnByDefault),
    offsetMin: getChoice(meeting.offsetMin, series.offsetMin, defaultOffsetMin),
    snoozeCount: getChoice(meeting.snoozeCountOverride, series.snoozeCountOverride, snoozeMax),
  };
}
