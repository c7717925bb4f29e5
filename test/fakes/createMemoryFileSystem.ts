import type { FileSystem } from 'src/services/fileSystem';

export interface MemoryFileSystem extends FileSystem {
  files: Map<string, Uint8Array>;
  freeByteCount: number;
}

export function createMemoryFileSystem(containerDirectory = '/container'): MemoryFileSystem {
  const files = new Map<string, Uint8Array>();

  function readBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`path=${path}: no such file`);
    }
    return bytes;
  }

  const fileSystem: MemoryFileSystem = {
    files,
    freeByteCount: 64e9,
    documentsDirectory: `${containerDirectory}/Documents`,
    temporaryDirectory: `${containerDirectory}/tmp`,
    listFileNames: async directory =>
      [...files.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1)),
    hasFile: async path => files.has(path),
    async moveFile(sourcePath, destinationPath) {
      if (files.has(destinationPath)) {
        throw new Error(`destinationPath=${destinationPath}: file exists`);
      }
      files.set(destinationPath, readBytes(sourcePath));
      files.delete(sourcePath);
    },
    deleteFile: async path => void files.delete(path),
    readTextFile: async path =>
      new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(readBytes(path)),
    writeTextFile: async (path, text) => void files.set(path, new TextEncoder().encode(text)),
    getFreeByteCount: async () => fileSystem.freeByteCount,
  };
  return fileSystem;
}
