import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { FileSystem } from 'src/services/fileSystem';
import type { KeyValueStorage, StorageArea } from 'src/services/keyValueStorage';
import { v4 as createUuid } from 'uuid';

const INITIAL_GENERATION = 'initial';

interface ErasableStorageOptions {
  area: StorageArea;
  /** Holds one subdirectory per generation. */
  directory: string;
  /** Maps each area that was ever erased to its current generation. */
  generations: MMKV;
  fileSystem: FileSystem;
}

export function openMmkv(id: string, path: string): MMKV {
  // The default strategy discards the whole file after a checksum error.
  return createMMKV({ id, path, recoveryStrategy: 'recover-on-error' });
}

/**
 * MMKV keeps the bytes of deleted values in its file. Erasure therefore copies the live values to a
 * new generation, switches to it with one write, and deletes the others. A crash before that write
 * leaves the old generation in use; after it, the next launch completes the deletion.
 */
export function openErasableStorage(options: ErasableStorageOptions): KeyValueStorage {
  const { area, directory, generations, fileSystem } = options;
  let generation = generations.getString(area) ?? INITIAL_GENERATION;
  let mmkv = openMmkv(area, `${directory}/${generation}`);

  /** Synchronous, so that no write can fall between the copy and the switch. */
  function switchToNewGeneration(): void {
    const nextGeneration = createUuid();
    const nextMmkv = openMmkv(area, `${directory}/${nextGeneration}`);
    nextMmkv.importAllFrom(mmkv);
    if (nextMmkv.length !== mmkv.length) {
      throw new Error(`area=${area}: copied keyCount=${nextMmkv.length}, expected ${mmkv.length}`);
    }
    generations.set(area, nextGeneration);
    const previousMmkv = mmkv;
    generation = nextGeneration;
    mmkv = nextMmkv;
    // An instance cannot be closed; this shrinks the mapping that outlives its deleted file.
    previousMmkv.clearAll();
  }

  async function deleteOtherGenerations(): Promise<void> {
    const names = await fileSystem.listFileNames(directory);
    await Promise.all(
      names
        .filter(name => name !== generation)
        .map(name => fileSystem.deleteFile(`${directory}/${name}`)),
    );
  }

  if (generation !== INITIAL_GENERATION) {
    // A failure needs no handling: the next erasure or launch repeats the deletion.
    void Promise.allSettled([deleteOtherGenerations()]);
  }

  return {
    getString: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => void mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
    async eraseDeletedValues() {
      try {
        switchToNewGeneration();
      } finally {
        await deleteOtherGenerations();
      }
    },
  };
}
