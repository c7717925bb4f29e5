import type { DeviceServices } from 'src/services/services';
import { createSettingsStore, type SettingsStore } from 'src/store/createSettingsStore';
import { createToastStore, type ToastStore } from 'src/store/createToastStore';
import { createDatabase, type Database } from 'src/store/persistence/createDatabase';

/** The dependencies that every topic's store shares. */
export interface StoreContext {
  services: DeviceServices;
  database: Database;
  settings: SettingsStore;
  toasts: ToastStore;
}

export function createStoreContext(services: DeviceServices): StoreContext {
  const toasts = createToastStore();
  const database = createDatabase(services.openStorage, () =>
    toasts.getState().showError('Couldn’t save your changes. Free up some space on this iPhone.'),
  );
  return { services, database, settings: createSettingsStore(database), toasts };
}
