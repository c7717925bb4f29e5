import {
  BookmarkFileError,
  MAX_FILE_BYTES,
  type BookmarkFileErrorReason,
} from 'src/domain/bookmarks/bookmarkFileFormat';
import { createImportedBookmarks } from 'src/domain/bookmarks/createImportedBookmarks';
import { formatBookmarkFile } from 'src/domain/bookmarks/formatBookmarkFile';
import { parseInSteps, type BookmarkFile } from 'src/domain/bookmarks/parseBookmarkFile';
import type { PickedFile } from 'src/services/system';
import type { BookmarkStore } from 'src/store/bookmarks/createBookmarkStore';
import type { StoreContext } from 'src/store/createStoreContext';
import { forEachInSlices } from 'src/store/forEachInSlices';
import { createStore, type StoreApi } from 'zustand/vanilla';

const EXPORT_FILE_NAME = 'Pollex Bookmarks.html';
const UNREADABLE_FILE_MESSAGE =
  'Couldn’t open this file. Check that it has finished downloading, then try again.';
const FILE_ERROR_MESSAGES: Record<BookmarkFileErrorReason, string> = {
  tooLarge: 'This file is larger than 20 MB. Export your bookmarks in smaller parts.',
  notText:
    'This file isn’t UTF-8 text. If it’s a ZIP archive from Safari, tap it in the Files app to unzip it, then choose the HTML file inside.',
  empty: 'This file is empty. Export your bookmarks again.',
  notBookmarks:
    'This isn’t a bookmarks file. In Safari, Chrome or Firefox, export your bookmarks as HTML and choose that file.',
  tooManyLinks: 'This file has more than 100,000 links. Export your bookmarks in smaller parts.',
};

export type ImportStatus =
  | { state: 'idle' }
  | { state: 'importing' }
  | { state: 'done'; addedCount: number; duplicateCount: number; skippedCount: number }
  | { state: 'failed'; message: string };

interface BookmarkTransferState {
  importStatus: ImportStatus;
  importBookmarks(): Promise<void>;
  exportBookmarks(): Promise<void>;
  /** Dismisses a result. It does not interrupt an import. */
  resetImportStatus(): void;
}

export type BookmarkTransferStore = StoreApi<BookmarkTransferState>;

export function createBookmarkTransferStore(
  { services, toasts }: StoreContext,
  bookmarks: BookmarkStore,
): BookmarkTransferStore {
  const { clock, documentPicker, fileSystem, shareSheet } = services;
  let isImportRunning = false;
  let isExportRunning = false;

  /** Ignores a failure, because the system purges the temporary directory. */
  function deleteTemporaryFile(path: string): Promise<void> {
    return fileSystem.deleteFile(path).catch(() => undefined);
  }

  async function readBookmarkFile({ path, byteCount }: PickedFile): Promise<BookmarkFile> {
    if (byteCount > MAX_FILE_BYTES) {
      throw new BookmarkFileError(
        'tooLarge',
        `byteCount=${byteCount} exceeds MAX_FILE_BYTES=${MAX_FILE_BYTES}`,
      );
    }
    const html = await fileSystem.readTextFile(path).catch(async (error: unknown) => {
      throw (await fileSystem.hasFile(path))
        ? new BookmarkFileError('notText', `path=${path}: not UTF-8`)
        : error;
    });
    const file: BookmarkFile = { links: [], skippedCount: 0 };
    await forEachInSlices(parseInSteps(html, file), () => undefined);
    return file;
  }

  async function importFile(pickedFile: PickedFile): Promise<ImportStatus> {
    const { links, skippedCount } = await readBookmarkFile(pickedFile).finally(() =>
      deleteTemporaryFile(pickedFile.path),
    );
    const { addedCount, duplicateCount, isComplete } = await bookmarks
      .getState()
      .addBookmarks(createImportedBookmarks(links, clock.getTime()));
    if (!isComplete) {
      const message = `Not enough space: ${addedCount} added so far. Free up some space, then import the file again to add the rest.`;
      return { state: 'failed', message };
    }
    return { state: 'done', addedCount, duplicateCount, skippedCount };
  }

  async function shareExport(path: string): Promise<void> {
    await bookmarks.getState().loadBookmarks();
    const { favorites, readLaterItems } = bookmarks.getState();
    if (favorites.length + readLaterItems.length === 0) {
      toasts.getState().showToast({ message: 'Nothing saved yet' });
      return;
    }
    const parts: string[] = [];
    await forEachInSlices(formatBookmarkFile(favorites, readLaterItems), part => parts.push(part));
    await fileSystem.writeTextFile(path, parts.join(''));
    await shareSheet.shareFile(path);
  }

  return createStore<BookmarkTransferState>((set, get) => ({
    importStatus: { state: 'idle' },

    async importBookmarks() {
      if (isImportRunning) {
        return;
      }
      isImportRunning = true;
      try {
        const pickedFile = await documentPicker.pickFile();
        if (pickedFile) {
          set({ importStatus: { state: 'importing' } });
          set({ importStatus: await importFile(pickedFile) });
        }
      } catch (error) {
        const message =
          error instanceof BookmarkFileError
            ? FILE_ERROR_MESSAGES[error.reason]
            : UNREADABLE_FILE_MESSAGE;
        set({ importStatus: { state: 'failed', message } });
      } finally {
        isImportRunning = false;
      }
    },

    async exportBookmarks() {
      if (isExportRunning) {
        return;
      }
      isExportRunning = true;
      const path = `${fileSystem.temporaryDirectory}/${EXPORT_FILE_NAME}`;
      try {
        await shareExport(path);
      } catch {
        toasts
          .getState()
          .showError('Couldn’t export your bookmarks. Check your free space and try again.');
      } finally {
        await deleteTemporaryFile(path);
        isExportRunning = false;
      }
    },

    resetImportStatus() {
      if (get().importStatus.state !== 'importing') {
        set({ importStatus: { state: 'idle' } });
      }
    },
  }));
}
