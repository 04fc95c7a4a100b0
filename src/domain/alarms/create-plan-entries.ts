import type { AlarmTexts, PlanEntry } from '../alarm-plan';
import { SECOND_MS } from '../duration';
import type { Settings } from '../settings';
import { getExpiresAtMs, type AlarmInstance } from './alarm-instance';
import { LONG_LEAD_RING_MS } from './get-active-alarms';

/** A lead and its repeat share a group, so that dismissing one discards the other. */
function getGroupId(alarm: AlarmInstance): string {
  if (alarm.kind === 'atStart' || alarm.kind === 'test') return alarm.id;
  return `${alarm.meetingId}_${alarm.meetingStartMs}_${alarm.generation}_${alarm.snoozesUsed}`;
}

function getMaxRingMs(alarm: AlarmInstance, settings: Settings): number {
  const isRepeating = settings.repeatUntilDismissed && alarm.kind !== 'test';
  return isRepeating
    ? getExpiresAtMs(alarm) - alarm.fireAtMs
    : settings.repeatIntervalSec * SECOND_MS;
}

/** Converts the planned `alarms` to the form that the native code rings. */
export function createPlanEntries(
  alarms: readonly AlarmInstance[],
  settings: Settings,
  getTexts: (alarm: AlarmInstance) => AlarmTexts,
): PlanEntry[] {
  const groupsWithRepeat = new Set(alarms.filter(({ kind }) => kind === 'repeat').map(getGroupId));
  return alarms.map((alarm) => {
    const groupId = getGroupId(alarm);
    const resumesLater = alarm.kind !== 'repeat' && groupsWithRepeat.has(groupId);
    const texts = getTexts(alarm);
    return {
      ...texts,
      missedBody: resumesLater || alarm.kind === 'test' ? null : texts.missedBody,
      alarmId: alarm.id,
      meetingId: alarm.meetingId,
      groupId,
      fireAtMs: alarm.fireAtMs,
      expiresAtMs: getExpiresAtMs(alarm),
      maxRingMs: resumesLater ? LONG_LEAD_RING_MS : getMaxRingMs(alarm, settings),
      toneId: settings.toneId,
      vibration: settings.vibrate ? settings.vibration : 'off',
      dismissMode: settings.dismissMode,
    };
  });
}
