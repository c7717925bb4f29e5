import type { DeviceServices } from 'src/services/services';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';

/** The app must not write to storage when this returns true. */
export function hasNewerFormat(openStorage: DeviceServices['openStorage']): boolean {
  return Number(openStorage('browser').getString(FORMAT_VERSION_KEY)) > FORMAT_VERSION;
}
