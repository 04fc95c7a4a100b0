import type { DeviceConditionId, DeviceStatus, PermissionId } from '../domain/device-status';

export interface PermissionManager {
  getStatus(): Promise<DeviceStatus>;
  /** Shows the OS prompt of a permission that is `notAsked`. Resolves when the prompt closes. */
  requestPermission(permissionId: PermissionId): Promise<void>;
  /** Opens the page of system settings where the user can change `target`. */
  openSettings(target: PermissionId | DeviceConditionId): Promise<void>;
}
