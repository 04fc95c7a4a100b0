import { getActivePauseEndMs } from './alarms/pause';
import type { Calendar } from './calendar';
import type { DeviceConditionId, DeviceStatus, PermissionId } from './device-status';
import { DAY_MS } from './duration';
import type { Settings } from './settings';
import { summarizeSync } from './sync/sync-policy';

const STALE_SYNC_AGE_MS = DAY_MS;
const SHORT_HORIZON_MS = DAY_MS;

export type ProblemId =
  | PermissionId
  | DeviceConditionId
  | 'allAlarmsOff'
  | 'paused'
  /** Notifications are not allowed, but AlarmKit rings without them. */
  | 'notices'
  /** The OS refused an alarm, or the plan could not be handed over. */
  | 'scheduling'
  /** This iOS version has no AlarmKit, so silent mode mutes alarms. */
  | 'notificationFallback'
  | 'reconnect'
  /** The last successful sync is more than a day old, or the first one failed. */
  | 'staleSync'
  /** The plan is full less than a day ahead. */
  | 'shortHorizon';

export interface Problem {
  id: ProblemId;
  /** `danger`: an alarm may not ring or be seen. `warning`: it rings, but something may be off. */
  severity: 'danger' | 'warning';
}

export interface ProblemInputs {
  deviceStatus: DeviceStatus;
  settings: Settings;
  calendars: readonly Calendar[];
  hasSchedulingError: boolean;
  firstUnplannedAtMs: number | null;
  nowMs: number;
}

/** Returns everything that can stop an alarm now, the most serious first. */
export function getProblems(inputs: ProblemInputs): Problem[] {
  const { deviceStatus, settings, firstUnplannedAtMs, nowMs } = inputs;
  const { permissions, conditions, usesNotificationFallback } = deviceStatus;
  const { error, lastSyncAtMs } = summarizeSync(inputs.calendars);
  const isMissing = (id: PermissionId): boolean => (permissions[id] ?? 'granted') !== 'granted';
  const hasAlarmKit = permissions.alarmKit === 'granted';
  const isSyncStale =
    lastSyncAtMs === null ? error !== null : nowMs - lastSyncAtMs > STALE_SYNC_AGE_MS;
  const isPaused = getActivePauseEndMs(inputs) !== null;

  const checks: [ProblemId, Problem['severity'], boolean][] = [
    ['allAlarmsOff', 'danger', !settings.allAlarmsEnabled],
    ['notifications', 'danger', isMissing('notifications') && !hasAlarmKit],
    ['scheduling', 'danger', inputs.hasSchedulingError],
    ['battery', 'danger', conditions.battery === 'blocking'],
    ['alarmKit', 'danger', isMissing('alarmKit')],
    ['exactAlarms', 'danger', isMissing('exactAlarms')],
    ['doNotDisturbMode', 'danger', conditions.doNotDisturbMode === 'blocking'],
    ['alarmVolume', 'danger', conditions.alarmVolume === 'blocking'],
    ['fullScreen', 'danger', isMissing('fullScreen')],
    ['reconnect', 'danger', error === 'reconnect'],
    ['notificationFallback', 'danger', usesNotificationFallback && !isMissing('alarmKit')],
    ['paused', 'warning', isPaused && settings.allAlarmsEnabled],
    ['staleSync', 'warning', isSyncStale && error !== 'reconnect'],
    [
      'shortHorizon',
      'warning',
      firstUnplannedAtMs !== null && firstUnplannedAtMs - nowMs < SHORT_HORIZON_MS,
    ],
    ['notices', 'warning', isMissing('notifications') && hasAlarmKit],
    ['doNotDisturb', 'warning', isMissing('doNotDisturb')],
  ];
  return checks.filter(([, , isPresent]) => isPresent).map(([id, severity]) => ({ id, severity }));
}

/** Home has its own controls for the first two, and the others rarely stop an alarm. */
const SETTINGS_ONLY_IDS: ProblemId[] = ['allAlarmsOff', 'paused', 'notices', 'doNotDisturb'];

/** Returns the one problem that Home shows. While offline, Home already gives the sync's age. */
export function getHomeProblem(inputs: ProblemInputs & { isOnline: boolean }): Problem | undefined {
  return getProblems(inputs).find(
    ({ id }) => !SETTINGS_ONLY_IDS.includes(id) && (id !== 'staleSync' || inputs.isOnline),
  );
}
