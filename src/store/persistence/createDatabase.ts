import type { StorageArea } from 'src/services/keyValueStorage';
import type { DeviceServices } from 'src/services/services';
import { FORMAT_VERSION, FORMAT_VERSION_KEY } from 'src/store/persistence/formatVersion';
import type { ZodType } from 'zod';

const QUARANTINE_PREFIX = 'quarantine:';

/** Validated JSON records under the keys `<name>/<id>`. */
export interface Table<Value> {
  readIds(): string[];
  /** Moves an unreadable record to a quarantine key and returns undefined for it. */
  read(id: string): Value | undefined;
  readAll(): Value[];
  /** Returns false after reporting a failed write to the user. */
  write(id: string, value: Value): boolean;
  remove(id: string): void;
  removeQuarantinedRecords(): void;
}

interface StoredValue<Value> {
  read(): Value | undefined;
  write(value: Value): boolean;
}

/** An area's file is opened by the first read or write, not by `openTable` or `openValue`. */
export interface Database {
  openTable<Value>(area: StorageArea, name: string, schema: ZodType<Value>): Table<Value>;
  openValue<Value>(area: StorageArea, name: string, schema: ZodType<Value>): StoredValue<Value>;
  eraseDeletedValues(area: StorageArea): Promise<void>;
}

function parseRecord<Value>(json: string, schema: ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

export function createDatabase(
  openStorage: DeviceServices['openStorage'],
  onWriteError: () => void,
): Database {
  function writeString(area: StorageArea, key: string, value: string): boolean {
    try {
      openStorage(area).set(key, value);
      return true;
    } catch {
      onWriteError();
      return false;
    }
  }

  function readKey<Value>(area: StorageArea, key: string, schema: ZodType<Value>) {
    const json = openStorage(area).getString(key);
    if (json === undefined) {
      return undefined;
    }
    const value = parseRecord(json, schema);
    if (value === undefined && writeString(area, QUARANTINE_PREFIX + key, json)) {
      openStorage(area).remove(key);
    }
    return value;
  }

  function findKeys(area: StorageArea, prefix: string): string[] {
    return openStorage(area)
      .getAllKeys()
      .filter(key => key.startsWith(prefix));
  }

  if (openStorage('browser').getString(FORMAT_VERSION_KEY) === undefined) {
    writeString('browser', FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  }

  return {
    openTable(area, name, schema) {
      const prefix = `${name}/`;
      return {
        readIds: () => findKeys(area, prefix).map(key => key.slice(prefix.length)),
        read: id => readKey(area, prefix + id, schema),
        readAll: () =>
          findKeys(area, prefix)
            .map(key => readKey(area, key, schema))
            .filter(value => value !== undefined),
        write: (id, value) => writeString(area, prefix + id, JSON.stringify(value)),
        remove: id => openStorage(area).remove(prefix + id),
        removeQuarantinedRecords: () =>
          findKeys(area, QUARANTINE_PREFIX + prefix).forEach(key => openStorage(area).remove(key)),
      };
    },
    openValue: (area, name, schema) => ({
      read: () => readKey(area, name, schema),
      write: value => writeString(area, name, JSON.stringify(value)),
    }),
    eraseDeletedValues: area => openStorage(area).eraseDeletedValues(),
  };
}
