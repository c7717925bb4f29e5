import { DEFAULT_SETTINGS, settingsSchema, type Settings } from 'src/domain/settings/settings';
import type { Database } from 'src/store/persistence/createDatabase';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(database: Database): SettingsStore {
  const storedSettings = database.openValue('browser', 'settings', settingsSchema);
  return createStore<SettingsState>((set, get) => ({
    ...(storedSettings.read() ?? DEFAULT_SETTINGS),
    updateSettings(changes) {
      set(changes);
      storedSettings.write(settingsSchema.parse(get()));
    },
  }));
}
