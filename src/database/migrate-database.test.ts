import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { DEFAULT_SETTINGS } from '../domain/settings';
import { migrateDatabase } from './migrate-database';
import { readSettings, writeSettings } from './settings-queries';

async function createEmptyDatabase() {
  const sqlite = new (await initSqlJs()).Database();
  return { sqlite, database: drizzle(sqlite) };
}

test('keeps the rows of a database that is already migrated', async () => {
  const { database } = await createEmptyDatabase();
  migrateDatabase(database);
  writeSettings(database, { ...DEFAULT_SETTINGS, silencedKeywords: ["it's 100%"] });
  migrateDatabase(database);
  expect(readSettings(database).silencedKeywords).toEqual(["it's 100%"]);
});

test('refuses a database from a later release', async () => {
  const { sqlite, database } = await createEmptyDatabase();
  sqlite.run('PRAGMA user_version = 99');
  expect(() => migrateDatabase(database)).toThrow(/user_version must be at most \d+, got 99/);
});

test('leaves the database unchanged if a statement fails', async () => {
  const { sqlite, database } = await createEmptyDatabase();
  sqlite.run('CREATE TABLE settings (name text)');
  expect(() => migrateDatabase(database)).toThrow();
  expect(sqlite.exec('SELECT name FROM sqlite_master')[0].values).toEqual([['settings']]);
});
