import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Database } from './database';
import { settings } from './schema';

export function readSettings(database: Database): Settings {
  return database.select().from(settings).all()[0] ?? DEFAULT_SETTINGS;
}

export function writeSettings(database: Database, values: Settings): void {
  database.transaction((transaction) => {
    transaction.delete(settings).run();
    transaction.insert(settings).values(values).run();
  });
}
