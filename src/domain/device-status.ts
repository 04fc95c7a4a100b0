export const PERMISSION_IDS = [
  'notifications',
  'alarmKit',
  'exactAlarms',
  'fullScreen',
  'doNotDisturb',
] as const;

export type PermissionId = (typeof PERMISSION_IDS)[number];

/** `notAsked` means that the OS can still show its own prompt; `denied` needs system settings. */
export type PermissionState = 'granted' | 'notAsked' | 'denied';

export const DEVICE_CONDITION_IDS = ['alarmVolume', 'doNotDisturbMode', 'battery'] as const;

export type DeviceConditionId = (typeof DEVICE_CONDITION_IDS)[number];

/** What the OS allows now. A key is absent where it does not apply to this OS and version. */
export interface DeviceStatus {
  permissions: Partial<Record<PermissionId, PermissionState>>;
  /** `blocking`: volume at its minimum, a mode that blocks alarms, or restricted battery use. */
  conditions: Partial<Record<DeviceConditionId, 'ok' | 'blocking'>>;
  /** True on iOS before 26.1 and without the `alarmKit` permission: silent mode mutes alarms. */
  usesNotificationFallback: boolean;
  /** False on iOS, where the system controls vibration. */
  supportsVibration: boolean;
}
