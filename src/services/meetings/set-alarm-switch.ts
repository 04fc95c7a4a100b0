import type { OverrideScope } from '../../domain/alarms/apply-overrides';
import { getScopeChoices } from '../../domain/alarms/get-scope-choices';
import type { Meeting } from '../../domain/meeting';
import type { ServiceContext } from '../service-context';
import { setAlarmOverrides } from './set-alarm-overrides';

/**
 * Moves the switch of a meeting or its series. Switching a synced meeting back on, where it rings by
 * default, removes the choice. Stored, it would override the filters, such as a later decline.
 */
export function setAlarmSwitch(
  context: ServiceContext,
  meeting: Meeting,
  isOn: boolean,
  scope: OverrideScope = 'meeting',
): Promise<void> {
  const { inherited } = getScopeChoices(meeting, scope, context.store.getState()).alarmEnabled;
  const restoresDefault = isOn && inherited.value && meeting.source === 'google';
  const alarmEnabled = restoresDefault ? null : isOn;
  return setAlarmOverrides(context, meeting.id, { alarmEnabled }, scope);
}
