import { getUniqueFileName } from 'src/domain/downloads/fileNames';
import type { FileSystem } from 'src/services/fileSystem';
import { v4 as createUuid } from 'uuid';

const TEMPORARY_FILE_PREFIX = 'download-';

export interface DownloadFiles {
  getDocumentPath(localPath: string): string;
  /** Returns a new path, whose file the next launch deletes if it is still there. */
  createTemporaryPath(): string;
  /** Moves the file under a name that is free, and resolves to that name. */
  moveToDocuments(temporaryPath: string, fileName: string): Promise<string>;
  /** Never rejects. */
  deleteTemporaryFile(temporaryPath: string): Promise<void>;
  /** Deletes the partial and deleted files of earlier launches. Never rejects. */
  deleteStaleFiles(): Promise<void>;
}

/** A temporary file that cannot be deleted now is deleted by the next launch, or by iOS. */
function ignoreCleanupFailure(): undefined {
  return undefined;
}

export function createDownloadFiles(
  fileSystem: FileSystem,
  getReservedNames: () => string[],
): DownloadFiles {
  const temporaryPaths = new Set<string>();
  let lastMove: Promise<unknown> = Promise.resolve();

  const getDocumentPath = (localPath: string) => `${fileSystem.documentsDirectory}/${localPath}`;

  async function moveUnderUniqueName(temporaryPath: string, fileName: string): Promise<string> {
    const existingNames = await fileSystem.listFileNames(fileSystem.documentsDirectory);
    const uniqueName = getUniqueFileName(fileName, [...existingNames, ...getReservedNames()]);
    await fileSystem.moveFile(temporaryPath, getDocumentPath(uniqueName));
    temporaryPaths.delete(temporaryPath);
    return uniqueName;
  }

  async function deleteTemporaryFile(temporaryPath: string): Promise<void> {
    temporaryPaths.delete(temporaryPath);
    await fileSystem.deleteFile(temporaryPath).catch(ignoreCleanupFailure);
  }

  return {
    getDocumentPath,
    deleteTemporaryFile,
    createTemporaryPath() {
      const path = `${fileSystem.temporaryDirectory}/${TEMPORARY_FILE_PREFIX}${createUuid()}`;
      temporaryPaths.add(path);
      return path;
    },
    moveToDocuments(temporaryPath, fileName) {
      // Moves run one at a time, so that two downloads never choose the same name.
      const startMove = () => moveUnderUniqueName(temporaryPath, fileName);
      const move = lastMove.then(startMove, startMove);
      lastMove = move;
      return move;
    },
    async deleteStaleFiles() {
      const { temporaryDirectory } = fileSystem;
      const names = await fileSystem.listFileNames(temporaryDirectory).catch(ignoreCleanupFailure);
      const stalePaths = (names ?? [])
        .filter(name => name.startsWith(TEMPORARY_FILE_PREFIX))
        .map(name => `${temporaryDirectory}/${name}`)
        .filter(path => !temporaryPaths.has(path));
      await Promise.all(stalePaths.map(deleteTemporaryFile));
    },
  };
}
