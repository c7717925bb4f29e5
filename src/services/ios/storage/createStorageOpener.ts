import { LibraryDirectoryPath } from '@dr.pogodin/react-native-fs';
import type { FileSystem } from 'src/services/fileSystem';
import { openErasableStorage, openMmkv } from 'src/services/ios/storage/openErasableStorage';
import type { KeyValueStorage, StorageArea } from 'src/services/keyValueStorage';

/** PrivacyDefaults.swift excludes this directory from backups before JavaScript starts. */
const STORAGE_DIRECTORY = `${LibraryDirectoryPath}/Storage`;

/** MMKV creates its unused default directory in Documents, where the Files app would list it. */
async function deleteDefaultMmkvDirectory(fileSystem: FileSystem): Promise<void> {
  const directory = `${fileSystem.documentsDirectory}/mmkv`;
  const names = await fileSystem.listFileNames(directory);
  if (names.length === 0) {
    await fileSystem.deleteFile(directory);
  }
}

export function createStorageOpener(
  fileSystem: FileSystem,
): (area: StorageArea) => KeyValueStorage {
  const storagesByArea = new Map<StorageArea, KeyValueStorage>();
  const generations = openMmkv('generations', STORAGE_DIRECTORY);
  // Rejects when the user has a file of that name, which must stay.
  void Promise.allSettled([deleteDefaultMmkvDirectory(fileSystem)]);

  return area => {
    const directory = `${STORAGE_DIRECTORY}/${area}`;
    const storage =
      storagesByArea.get(area) ?? openErasableStorage({ area, directory, generations, fileSystem });
    storagesByArea.set(area, storage);
    return storage;
  };
}
