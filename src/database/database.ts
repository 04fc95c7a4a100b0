import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A connection or an open transaction: expo-sqlite on the phone, sql.js elsewhere. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
