// Stand-ins for the native bindings behind the device adapters. Import this before an adapter.
import initSqlJs, { type BindParams, type Database } from 'sql.js';

import { FakeAlarmScheduler } from '../../dev/fakes/fake-alarm-scheduler';
import { FakeClock } from '../../dev/fakes/fake-clock';

interface NotificationRequest {
  identifier: string;
  content: Record<string, unknown>;
  trigger: unknown;
}

function createMockState() {
  return {
    alarmModule: new FakeAlarmScheduler(new FakeClock(Date.now())),
    nativeStatus: {
      permissions: {} as Record<string, string>,
      conditions: {},
      usesNotificationFallback: false,
      supportsVibration: false,
      isAlarmChannelBlocked: false,
    },
    notificationPermission: { granted: true, canAskAgain: true },
    /** Every request that was made, in order, less those that were cancelled. */
    notificationRequests: [] as NotificationRequest[],
    channelNamesById: {} as Record<string, string>,
    storedValues: new Map<string, string>(),
    openStatementCount: 0,
  };
}

/** What the phone's native side holds. It is reset before each test. */
export const mockPhone = {
  ...createMockState(),
  connection: undefined as Database | undefined,
  tasksByName: new Map<string, () => Promise<unknown>>(),
  taskOptionsByName: new Map<string, unknown>(),
  isSplashScreenHeld: false,
};

beforeEach(async () => {
  const { Database: SqlJsDatabase } = await initSqlJs();
  Object.assign(mockPhone, createMockState(), { connection: new SqlJsDatabase() });
});

function mockPrepareStatement(sql: string) {
  const { connection } = mockPhone;
  if (!connection) throw new Error('The database was opened outside a test');
  const statement = connection.prepare(sql);
  mockPhone.openStatementCount += 1;
  const execute = (params: BindParams, readRow: () => unknown) => {
    const rows: unknown[] = [];
    statement.bind(params);
    while (statement.step()) rows.push(readRow());
    return { changes: connection.getRowsModified(), getAllSync: () => rows };
  };
  return {
    executeSync: (params: BindParams) => execute(params, () => statement.getAsObject()),
    executeForRawResultSync: (params: BindParams) => execute(params, () => statement.get()),
    finalizeSync() {
      statement.free();
      mockPhone.openStatementCount -= 1;
    },
  };
}

jest.mock('expo-sqlite', () => ({
  openDatabaseSync: () => ({ prepareSync: mockPrepareStatement }),
}));

jest.mock('expo-sqlite/kv-store', () => ({
  Storage: {
    getItemSync: (key: string) => mockPhone.storedValues.get(key) ?? null,
    setItemSync: (key: string, value: string) => mockPhone.storedValues.set(key, value),
  },
}));

jest.mock('../../modules/meeting-alarm', () => ({
  MeetingAlarm: {
    replaceAlarms: (entries: never) => mockPhone.alarmModule.replaceAlarms(entries),
    getRingingAlarms: () => mockPhone.alarmModule.getRingingAlarms(),
    getPendingEvents: () => mockPhone.alarmModule.getPendingEvents(),
    acknowledgeEvents: (eventIds: string[]) => mockPhone.alarmModule.acknowledgeEvents(eventIds),
    confirmRingScreenVisible: () => mockPhone.alarmModule.confirmRingScreenVisible(),
    addListener: (_eventName: string, listener: () => void) => ({
      remove: mockPhone.alarmModule.onAlarmStateChanged(listener),
    }),
    getPermissionStatus: async () => mockPhone.nativeStatus,
    async requestPermission(permissionId: string) {
      mockPhone.nativeStatus.permissions[permissionId] = 'granted';
    },
  },
}));

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => mockPhone.notificationPermission,
  async requestPermissionsAsync() {
    mockPhone.notificationPermission.granted = true;
  },
  async setNotificationChannelAsync(id: string, { name }: { name: string }) {
    mockPhone.channelNamesById[id] = name;
  },
  async scheduleNotificationAsync(request: NotificationRequest) {
    mockPhone.notificationRequests.push(request);
  },
  getAllScheduledNotificationsAsync: async () => mockPhone.notificationRequests,
  async cancelScheduledNotificationAsync(id: string) {
    mockPhone.notificationRequests = mockPhone.notificationRequests.filter(
      ({ identifier }) => identifier !== id,
    );
  },
  dismissNotificationAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
}));

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: () => Promise<unknown>) => mockPhone.tasksByName.set(name, task),
}));

jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  async registerTaskAsync(name: string, options: unknown) {
    if (!mockPhone.tasksByName.has(name)) throw new Error(`The task ${name} is not defined`);
    mockPhone.taskOptionsByName.set(name, options);
  },
}));

jest.mock('expo-splash-screen', () => ({
  async preventAutoHideAsync() {
    mockPhone.isSplashScreenHeld = true;
  },
  hide() {
    mockPhone.isSplashScreenHeld = false;
  },
}));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('../../app.config').default },
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true }],
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(() => ({ remove: () => {} })),
}));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('react-native-app-auth', () => ({}));
