import type { Database } from '../database/database';
import type { AlarmScheduler } from '../ports/alarm-scheduler';
import type { AppLifecycle } from '../ports/app-lifecycle';
import type { AuthClient } from '../ports/auth-client';
import type { CalendarSource } from '../ports/calendar-source';
import type { Clock } from '../ports/clock';
import type { DeviceLocale } from '../ports/device-locale';
import type { LinkOpener } from '../ports/link-opener';
import type { Logger } from '../ports/logger';
import type { NativeControls } from '../ports/native-controls';
import type { NetworkMonitor } from '../ports/network-monitor';
import type { Notifier } from '../ports/notifier';
import type { PermissionManager } from '../ports/permission-manager';
import type { RandomSource } from '../ports/random-source';
import type { TonePlayer } from '../ports/tone-player';

/** Everything outside the process that the services use. */
export interface ServiceDependencies {
  /** Opens the connection, or throws. The app applies the migrations. */
  openDatabase(): Database;
  alarmScheduler: AlarmScheduler;
  appLifecycle: AppLifecycle;
  authClient: AuthClient;
  calendarSource: CalendarSource;
  clock: Clock;
  deviceLocale: DeviceLocale;
  linkOpener: LinkOpener;
  logger: Logger;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  permissionManager: PermissionManager;
  randomSource: RandomSource;
  tonePlayer: TonePlayer;
}

/** The one object that an entry builds. */
export interface AppDependencies extends ServiceDependencies {
  nativeControls: NativeControls;
}
