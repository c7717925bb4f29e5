import type { KeyValueStorage, StorageArea } from 'src/services/keyValueStorage';

export interface MemoryStorage {
  openStorage: (area: StorageArea) => KeyValueStorage;
  valuesByArea: Map<StorageArea, Map<string, string>>;
  /** While true, every `set` throws. */
  isFull: boolean;
  writeCount: number;
  erasedAreas: StorageArea[];
  /** Every stored key and value, as one searchable string. */
  serializeContents(): string;
}

export function createMemoryStorage(): MemoryStorage {
  const instances = new Map<StorageArea, KeyValueStorage>();

  function createInstance(area: StorageArea): KeyValueStorage {
    const values = storage.valuesByArea.get(area) ?? new Map<string, string>();
    storage.valuesByArea.set(area, values);
    return {
      getString: key => values.get(key),
      set(key, value) {
        if (storage.isFull) {
          throw new Error(`area=${area} key=${key}: storage is full`);
        }
        storage.writeCount += 1;
        values.set(key, value);
      },
      remove: key => void values.delete(key),
      getAllKeys: () => [...values.keys()],
      eraseDeletedValues: async () => void storage.erasedAreas.push(area),
    };
  }

  const storage: MemoryStorage = {
    valuesByArea: new Map(),
    isFull: false,
    writeCount: 0,
    erasedAreas: [],
    openStorage(area) {
      const instance = instances.get(area) ?? createInstance(area);
      instances.set(area, instance);
      return instance;
    },
    serializeContents: () =>
      JSON.stringify([...storage.valuesByArea].map(([area, values]) => [area, [...values]])),
  };
  return storage;
}
