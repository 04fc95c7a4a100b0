import * as v from 'valibot';

import type { Logger } from '../../../ports/logger';

const FORMAT_VERSION = 1;

export interface KeyValueStorage {
  getItemSync(key: string): string | null;
  setItemSync(key: string, value: string): void;
}

export interface StoredValue<Value> {
  get(): Value;
  set(value: Value): void;
}

interface StoredValueOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  schema: v.GenericSchema<Value>;
  /** Stands in for a missing or corrupt value, and for one of another format version. */
  initialValue: Value;
  logger: Logger;
}

/** A JSON value that is read on first use and written only when it changes. */
export function createStoredValue<Value>(options: StoredValueOptions<Value>): StoredValue<Value> {
  const { storage, key, schema, initialValue, logger } = options;
  const fileSchema = v.object({ formatVersion: v.literal(FORMAT_VERSION), value: schema });
  let current: { value: Value } | null = null;

  function load(): Value {
    const json = storage.getItemSync(key);
    if (json === null) {
      return initialValue;
    }
    try {
      return v.parse(fileSchema, JSON.parse(json)).value;
    } catch (error) {
      // Only the error's name is logged, because its message can quote a meeting's title.
      logger.logError(
        `Parsing the value of key ${key} failed`,
        error instanceof Error && error.name,
      );
      return initialValue;
    }
  }

  function get(): Value {
    current ??= { value: load() };
    return current.value;
  }

  return {
    get,
    set(value) {
      if (JSON.stringify(value) !== JSON.stringify(get())) {
        storage.setItemSync(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
        current = { value };
      }
    },
  };
}
