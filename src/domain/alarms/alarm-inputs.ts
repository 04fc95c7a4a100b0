import { groupBy } from '../group-by';
import type { TimeZone } from '../local-time';
import type { AlarmOverrides } from '../meeting';
import type { Settings } from '../settings';
import type { AlarmInstance } from './alarm-instance';

/** What every alarm rule reads besides the meeting itself. */
export interface AlarmInputs {
  settings: Settings;
  /** Keyed by `seriesKey`. */
  seriesOverrides: ReadonlyMap<string, AlarmOverrides>;
  /** Keyed by `meetingId`. */
  alarmInstances: ReadonlyMap<string, readonly AlarmInstance[]>;
  timeZone: TimeZone;
  nowMs: number;
}

export function indexByMeetingId(
  instances: readonly AlarmInstance[],
): AlarmInputs['alarmInstances'] {
  return groupBy(instances, (instance) => instance.meetingId);
}
