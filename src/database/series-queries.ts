import type { AlarmOverrides } from '../domain/meeting';
import type { Database } from './database';
import { seriesOverrides } from './schema';
import { upsertRows } from './upsert-rows';

export function readSeriesOverrides(database: Database): Map<string, AlarmOverrides> {
  const rows = database.select().from(seriesOverrides).all();
  return new Map(rows.map(({ seriesKey, ...overrides }) => [seriesKey, overrides]));
}

export function writeSeriesOverrides(
  database: Database,
  seriesKey: string,
  overrides: AlarmOverrides,
): void {
  upsertRows(database, seriesOverrides, [seriesOverrides.seriesKey], [{ seriesKey, ...overrides }]);
}
