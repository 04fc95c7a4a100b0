import './support/mock-platform';
import { mockPhone } from './support/mock-phone-bindings';

import { BackgroundTaskResult } from 'expo-background-task';

import { openDatabase } from '../src/adapters/device/open-database';
import { insertMeeting } from '../src/database/meeting-queries';
import { migrateDatabase } from '../src/database/migrate-database';
import { writeSettings } from '../src/database/settings-queries';
import { HOUR_MS } from '../src/domain/duration';
import { createManualMeeting } from '../src/domain/manual-meeting';
import { DEFAULT_SETTINGS } from '../src/domain/settings';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: () => {} }));
// No screen renders, so the module of the screens is not needed.
jest.mock('../src/app-root', () => ({}));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

function storeMeeting() {
  const database = openDatabase();
  migrateDatabase(database);
  writeSettings(database, { ...DEFAULT_SETTINGS, isOnboarded: true });
  const fields = {
    title: 'Dentist',
    startMs: Date.now() + HOUR_MS,
    endMs: null,
    joinUrl: null,
    offsetMin: 5,
    alarmEnabled: true,
  };
  insertMeeting(database, createManualMeeting('m1', fields, Date.now()));
}

/** Loads the entry in a new process, and returns the task that it defined during the load. */
function loadEntry(platform: 'android' | 'ios') {
  mockPhone.tasksByName.clear();
  jest.resetModules();
  jest.requireActual('react-native').Platform.OS = platform;
  jest.requireActual('../index');
  const [task] = mockPhone.tasksByName.values();
  return task;
}

test('registers the task with an interval of 15 minutes', () => {
  loadEntry('android');
  expect([...mockPhone.taskOptionsByName.values()]).toEqual([{ minimumInterval: 15 }]);
});

test.each(['android', 'ios'] as const)(
  'on %s, the task gives a stored meeting to the native module',
  async (platform) => {
    storeMeeting();
    expect(await loadEntry(platform)()).toBe(BackgroundTaskResult.Success);
    expect(mockPhone.alarmModule.getEntries()).toMatchObject([{ title: 'Dentist' }]);
  },
);

test('on iOS without AlarmKit, the task schedules time-sensitive notifications with the tone', async () => {
  storeMeeting();
  mockPhone.nativeStatus.usesNotificationFallback = true;
  await loadEntry('ios')();
  expect(mockPhone.alarmModule.getEntries()).toEqual([]);
  expect(mockPhone.notificationRequests[0]).toMatchObject({
    content: { title: 'Dentist', sound: 'tone_t1.wav', interruptionLevel: 'timeSensitive' },
    trigger: { seconds: 55 * 60 },
  });
});

test('the task reports a failure if the database cannot be opened', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  mockPhone.connection?.close();
  expect(await loadEntry('android')()).toBe(BackgroundTaskResult.Failed);
  expect(consoleError.mock.lastCall?.[0]).toBe('runBackgroundTask failed');
});
