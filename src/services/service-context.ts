import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../database/database';
import { enableSecureDelete } from '../database/delete-data';
import { migrateDatabase } from '../database/migrate-database';
import { hasSameFields } from '../domain/has-same-fields';
import type {
  NotificationTexts,
  NotificationTextsFactory,
  TextOptions,
} from '../ports/notification-texts';
import type { ServiceDependencies } from './app-dependencies';
import type { AppState } from './app-state';
import { readStoredState } from './read-stored-state';
import type { SyncResult } from './sync/sync-result';

/** The first parameter of every service. There is one for each process. */
export interface ServiceContext extends ServiceDependencies {
  database: Database;
  store: StoreApi<AppState>;
  /** Returns the texts for the current language, clock format and time zone. */
  getTexts(): NotificationTexts;
  locks: { reconcile: Mutex; sync: Mutex; account: Mutex };
  /** The running sync, or the last one queued behind it. */
  pendingSync: Promise<SyncResult> | null;
  /** Incremented when the account changes, so that a request in flight discards its result. */
  accountVersion: number;
  /** The horizon notice as last handed to the OS; undefined until the first reconcile. */
  horizonNotice?: { atMs: number | null; texts: NotificationTexts };
}

function createTextCache(
  store: StoreApi<AppState>,
  createTexts: NotificationTextsFactory,
): () => NotificationTexts {
  let cache: { options: TextOptions; texts: NotificationTexts } | undefined;
  return () => {
    const { settings, localePreferences, timeZone } = store.getState();
    const options = { language: settings.language, localePreferences, timeZone };
    if (cache === undefined || !hasSameFields(cache.options, options)) {
      cache = { options, texts: createTexts(options) };
    }
    return cache.texts;
  };
}

/** Opens and migrates the database and loads the state. Throws if that fails, and deletes nothing. */
export function createServiceContext(
  dependencies: ServiceDependencies,
  createTexts: NotificationTextsFactory,
): ServiceContext {
  const database = dependencies.openDatabase();
  enableSecureDelete(database);
  migrateDatabase(database);
  const store = createStore<AppState>(() => ({
    ...readStoredState(database),
    alarmInstances: new Map(),
    firstUnplannedAtMs: null,
    hasSchedulingError: false,
    nowMs: dependencies.clock.getNowMs(),
    timeZone: dependencies.clock.getTimeZone(),
    localePreferences: dependencies.deviceLocale.getPreferences(),
    deviceStatus: {
      permissions: {},
      conditions: {},
      usesNotificationFallback: false,
      supportsVibration: true,
    },
    isOnline: true,
    isSyncing: false,
  }));
  return {
    ...dependencies,
    database,
    store,
    getTexts: createTextCache(store, createTexts),
    locks: { reconcile: new Mutex(), sync: new Mutex(), account: new Mutex() },
    pendingSync: null,
    accountVersion: 0,
  };
}
