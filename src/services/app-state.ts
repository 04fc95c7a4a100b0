import type { PlanInputs } from '../domain/alarms/plan-alarms';
import type { Account, Calendar } from '../domain/calendar';
import type { DeviceStatus } from '../domain/device-status';
import type { Meeting } from '../domain/meeting';
import type { LocalePreferences } from '../ports/device-locale';

/**
 * What the screens read: the database's rows, which services reload after each write, and the last
 * known state of the device. `nowMs` is the time of the latest reconcile, at most a minute ago while
 * the app is open. The state can be passed to every alarm rule as its inputs.
 */
export interface AppState extends PlanInputs {
  /** The confirmed meetings, each once, ordered by start. It includes meetings that have ended. */
  meetings: readonly Meeting[];
  account: Account | null;
  calendars: readonly Calendar[];
  /** The earliest ring time beyond the horizon; null if the OS holds every known alarm. */
  firstUnplannedAtMs: number | null;
  /** True if the OS refused an alarm or the latest reconcile failed. */
  hasSchedulingError: boolean;
  deviceStatus: DeviceStatus;
  localePreferences: LocalePreferences;
  isOnline: boolean;
  isSyncing: boolean;
}
