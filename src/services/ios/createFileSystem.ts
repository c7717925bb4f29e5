import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  moveFile,
  readdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { Spec } from 'modules/pollex-native/specs/NativePollexTextFile';
import type { FileSystem } from 'src/services/fileSystem';

/** Also deletes a directory with its contents. */
async function deleteFile(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

export function createFileSystem(nativeTextFile: Spec): FileSystem {
  return {
    documentsDirectory: DocumentDirectoryPath,
    temporaryDirectory: TemporaryDirectoryPath.replace(/\/$/, ''),
    listFileNames: readdir,
    hasFile: exists,
    moveFile,
    deleteFile,
    readTextFile: path => nativeTextFile.readTextFile(path),
    writeTextFile: (path, text) => nativeTextFile.writeTextFile(path, text),
    getFreeByteCount: async () => (await getFSInfo()).freeSpace,
  };
}
