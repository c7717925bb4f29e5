/** Each area is a separate file, so launch opens only the small `browser` area. */
export type StorageArea =
  'browser' | 'bookmarks' | 'history' | 'favicons' | 'articles' | 'rules' | 'sync';

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be written. */
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  /** Removes the bytes of deleted and overwritten values from the disk. Writes may continue. */
  eraseDeletedValues(): Promise<void>;
}
