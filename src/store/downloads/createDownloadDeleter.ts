import type { Download } from 'src/domain/downloads/download';
import type { StoreContext } from 'src/store/createStoreContext';
import type { DownloadFiles } from 'src/store/downloads/createDownloadFiles';
import type { DownloadOrigin, DownloadRecords } from 'src/store/downloads/createDownloadRecords';

/**
 * A deleted file leaves the documents directory at once. It waits in the temporary directory while
 * its Undo toast is displayed, so the next launch deletes it if the app is killed meanwhile.
 */
export function createDownloadDeleter(
  { services: { fileSystem }, toasts }: StoreContext,
  records: DownloadRecords,
  files: DownloadFiles,
): (id: string) => Promise<void> {
  const deletingIds = new Set<string>();

  /** Resolves to true when the user presses Undo, and to false when the toast goes away. */
  function waitForUndo(): Promise<boolean> {
    return new Promise(resolve => {
      const action = { label: 'Undo', onPress: () => resolve(true) };
      toasts.getState().showToast({ message: 'Download deleted', action });
      const unsubscribe = toasts.subscribe(() => {
        unsubscribe();
        // A press dismisses the toast and calls `onPress` in the same task, in either order.
        void Promise.resolve(false).then(resolve);
      });
    });
  }

  /** Resolves to null when `download` has no file. */
  async function moveOutOfDocuments({ localPath }: Download): Promise<string | null> {
    if (localPath === null || !(await fileSystem.hasFile(files.getDocumentPath(localPath)))) {
      return null;
    }
    const temporaryPath = files.createTemporaryPath();
    await fileSystem.moveFile(files.getDocumentPath(localPath), temporaryPath);
    return temporaryPath;
  }

  async function restoreDownload(
    download: Download,
    origin: DownloadOrigin,
    temporaryPath: string | null,
  ): Promise<void> {
    const fileName =
      temporaryPath && (await files.moveToDocuments(temporaryPath, download.fileName));
    records.addRecord(fileName ? { ...download, fileName, localPath: fileName } : download, origin);
  }

  async function deleteWithUndo(download: Download): Promise<void> {
    const origin = records.getOrigin(download.id);
    const temporaryPath = await moveOutOfDocuments(download);
    records.removeRecord(download.id);
    if (await waitForUndo()) {
      await restoreDownload(download, origin, temporaryPath).catch(() =>
        toasts.getState().showError('Couldn’t restore the file'),
      );
    } else if (temporaryPath) {
      await files.deleteTemporaryFile(temporaryPath);
    }
  }

  return async function deleteDownload(id) {
    const download = records.getRecord(id);
    if (!download || deletingIds.has(id)) {
      return;
    }
    deletingIds.add(id);
    await deleteWithUndo(download).catch(() =>
      toasts.getState().showError('Couldn’t delete the file'),
    );
    deletingIds.delete(id);
  };
}
