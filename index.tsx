import { registerRootComponent } from 'expo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { appLifecycle } from './src/adapters/device/app-lifecycle';
import { createClock } from './src/adapters/device/create-clock';
import { createNotifier } from './src/adapters/device/create-notifier';
import { createTonePlayer } from './src/adapters/device/create-tone-player';
import { deviceLocale } from './src/adapters/device/device-locale';
import { createIosAlarmScheduler } from './src/adapters/device/ios-alarms/create-ios-alarm-scheduler';
import { linkOpener } from './src/adapters/device/link-opener';
import { logger } from './src/adapters/device/logger';
import { nativeAlarmScheduler } from './src/adapters/device/native-alarm-scheduler';
import { nativeControls } from './src/adapters/device/native-controls';
import { networkMonitor } from './src/adapters/device/network-monitor';
import { openDatabase } from './src/adapters/device/open-database';
import { permissionManager } from './src/adapters/device/permission-manager';
import { randomSource } from './src/adapters/device/random-source';
import { readOAuthConfig } from './src/adapters/device/read-oauth-config';
import { setForegroundNotificationHandler } from './src/adapters/device/set-foreground-notification-handler';
import { createGoogleAdapters } from './src/adapters/google/create-google-adapters';
import { AppRoot } from './src/app-root';
import { runBackgroundTask } from './src/run-background-task';
import type { AppDependencies } from './src/services/app-dependencies';

const BACKGROUND_TASK_NAME = 'sync-calendar';
const BACKGROUND_INTERVAL_MIN = 15;

const clock = createClock(logger);

const dependencies: AppDependencies = {
  ...createGoogleAdapters({ ...readOAuthConfig(), clock }),
  alarmScheduler: Platform.OS === 'ios' ? createIosAlarmScheduler(clock) : nativeAlarmScheduler,
  appLifecycle,
  clock,
  deviceLocale,
  linkOpener,
  logger,
  nativeControls,
  networkMonitor,
  notifier: createNotifier(clock),
  openDatabase,
  permissionManager,
  randomSource,
  tonePlayer: createTonePlayer(),
};

// A background start renders nothing, and the OS unregisters a task that is not defined at load.
defineTask(BACKGROUND_TASK_NAME, async () =>
  (await runBackgroundTask(dependencies))
    ? BackgroundTaskResult.Success
    : BackgroundTaskResult.Failed,
);
registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MIN }).catch(
  (error: unknown) => logger.logError(`Registering the task ${BACKGROUND_TASK_NAME} failed`, error),
);

preventAutoHideAsync().catch((error: unknown) =>
  logger.logError('Keeping the splash screen failed', error),
);
setForegroundNotificationHandler();

function PhoneApp(): ReactElement {
  return <AppRoot dependencies={dependencies} />;
}

registerRootComponent(PhoneApp);
