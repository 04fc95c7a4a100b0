import type {
  DeviceConditionId,
  DeviceStatus,
  PermissionId,
  PermissionState,
} from '../../src/domain/device-status';
import type { PermissionManager } from '../../src/ports/permission-manager';

export const PLATFORM_PROFILES = ['android', 'ios', 'legacyIos'] as const;

/** `ios` is iOS 26.1 or later, with AlarmKit; `legacyIos` is any earlier version. */
export type PlatformProfile = (typeof PLATFORM_PROFILES)[number];

type PlatformState = Pick<DeviceStatus, 'permissions' | 'conditions'>;

const FIRST_LAUNCH_STATES: Record<PlatformProfile, PlatformState> = {
  android: {
    permissions: {
      notifications: 'notAsked',
      exactAlarms: 'granted',
      fullScreen: 'granted',
      doNotDisturb: 'denied',
    },
    conditions: { alarmVolume: 'ok', doNotDisturbMode: 'ok', battery: 'ok' },
  },
  ios: { permissions: { notifications: 'notAsked', alarmKit: 'notAsked' }, conditions: {} },
  legacyIos: { permissions: { notifications: 'notAsked' }, conditions: {} },
};

export class FakePermissionManager implements PermissionManager {
  /** What the user chooses in the OS prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  readonly openedSettings: (PermissionId | DeviceConditionId)[] = [];
  private state: PlatformState = { permissions: {}, conditions: {} };

  constructor(private platform: PlatformProfile = 'android') {
    this.setPlatform(platform);
  }

  async getStatus(): Promise<DeviceStatus> {
    return this.getCurrentStatus();
  }

  async requestPermission(permissionId: PermissionId): Promise<void> {
    if (this.state.permissions[permissionId] === 'notAsked') {
      this.setPermission(permissionId, this.promptAnswer);
    }
  }

  async openSettings(target: PermissionId | DeviceConditionId): Promise<void> {
    this.openedSettings.push(target);
  }

  getCurrentStatus(): DeviceStatus {
    const { permissions, conditions } = this.state;
    return {
      permissions: { ...permissions },
      conditions: { ...conditions },
      usesNotificationFallback: this.platform !== 'android' && permissions.alarmKit !== 'granted',
      supportsVibration: this.platform === 'android',
    };
  }

  getPlatform(): PlatformProfile {
    return this.platform;
  }

  /** Also resets the permissions and conditions to those of a first launch. */
  setPlatform(platform: PlatformProfile): void {
    const { permissions, conditions } = FIRST_LAUNCH_STATES[platform];
    this.platform = platform;
    this.state = { permissions: { ...permissions }, conditions: { ...conditions } };
  }

  grantAll(): void {
    for (const permissionId of Object.keys(this.state.permissions) as PermissionId[]) {
      this.setPermission(permissionId, 'granted');
    }
  }

  setPermission(permissionId: PermissionId, state: PermissionState): void {
    if (!(permissionId in this.state.permissions)) {
      throw new Error(`permissionId ${permissionId} does not exist on platform ${this.platform}`);
    }
    this.state.permissions[permissionId] = state;
  }

  setCondition(conditionId: DeviceConditionId, state: 'ok' | 'blocking'): void {
    if (!(conditionId in this.state.conditions)) {
      throw new Error(`conditionId ${conditionId} does not exist on platform ${this.platform}`);
    }
    this.state.conditions[conditionId] = state;
  }
}
