import type { KeyValueStorage, StorageArea } from 'src/services/keyValueStorage';
import type { DeviceServices } from 'src/services/services';

function createArea(area: StorageArea): KeyValueStorage {
  const prefix = `${area}:`;
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    // localStorage exposes no deleted values to erase.
    eraseDeletedValues: () => Promise.resolve(),
  };
}

export function createLocalStorage(): DeviceServices['openStorage'] {
  const instances = new Map<StorageArea, KeyValueStorage>();
  return area => {
    const instance = instances.get(area) ?? createArea(area);
    instances.set(area, instance);
    return instance;
  };
}
