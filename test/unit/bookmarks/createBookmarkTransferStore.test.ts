import type { Bookmark } from 'src/domain/bookmarks/bookmark';
import { createBookmarkTransferStore } from 'src/store/bookmarks/createBookmarkTransferStore';
import { launchBookmarks } from 'test/unit/bookmarks/launchBookmarks';

const DOCTYPE = '<!DOCTYPE NETSCAPE-Bookmark-file-1>';
const PICKED_PATH = '/container/tmp/picked.html';
const FIRST_URL = 'https://example.com/a';
const SECOND_URL = 'https://example.org/b';

function createExport(urls: string[]) {
  return DOCTYPE + urls.map(url => `<DT><A HREF="${url}">Imported</A>`).join('');
}

async function launchTransfer() {
  const app = await launchBookmarks();
  const { documentPicker, fileSystem, shareSheet } = app.services;
  const transfer = createBookmarkTransferStore(app.context, app.bookmarks);

  async function importFile(content: string | Uint8Array) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    fileSystem.files.set(PICKED_PATH, bytes);
    documentPicker.pickedFile = { path: PICKED_PATH, byteCount: bytes.length };
    await transfer.getState().importBookmarks();
    return transfer.getState().importStatus;
  }

  async function exportFile() {
    let sharedText = '';
    shareSheet.shareFile = async path => {
      sharedText = await fileSystem.readTextFile(path);
    };
    await transfer.getState().exportBookmarks();
    return sharedText;
  }

  return { ...app, transfer, importFile, exportFile };
}

describe('import', () => {
  test('counts added, duplicate and skipped links', async () => {
    const app = await launchTransfer();
    await app.saveLink(FIRST_URL);

    const status = await app.importFile(
      createExport([`${FIRST_URL}#top`, SECOND_URL, `${SECOND_URL}?gclid=1`, 'about:blank']),
    );

    expect(status).toEqual({ state: 'done', addedCount: 1, duplicateCount: 2, skippedCount: 1 });
  });

  test('keeps the title of an existing bookmark', async () => {
    const app = await launchTransfer();
    await app.saveLink(FIRST_URL, 'Mine');

    await app.importFile(createExport([FIRST_URL]));

    expect(app.getState().favorites).toMatchObject([{ title: 'Mine' }]);
  });

  test('keeps undated links in file order after a relaunch', async () => {
    const app = await launchTransfer();
    await app.importFile(createExport([FIRST_URL, SECOND_URL]));

    expect((await launchBookmarks(app.services)).getFavoriteUrls()).toEqual([
      FIRST_URL,
      SECOND_URL,
    ]);
  });

  test('shows that it is working', async () => {
    const app = await launchTransfer();
    const states: string[] = [];
    app.transfer.subscribe(({ importStatus }) => states.push(importStatus.state));

    await app.importFile(createExport([FIRST_URL]));

    expect(states).toEqual(['importing', 'done']);
  });

  test('stays idle when the picker is cancelled', async () => {
    const app = await launchTransfer();

    await app.transfer.getState().importBookmarks();

    expect(app.transfer.getState().importStatus).toEqual({ state: 'idle' });
  });

  test.each([createExport([FIRST_URL]), 'notes'])(
    'deletes its copy of the file %j',
    async content => {
      const app = await launchTransfer();

      await app.importFile(content);

      expect(app.services.fileSystem.files.size).toBe(0);
    },
  );

  test.each([
    ['is empty', () => ' \n'],
    ['isn’t a bookmarks file', () => `url,title\n${FIRST_URL},First`],
    ['ZIP archive', () => Uint8Array.of(0x50, 0x4b, 3, 4, 0xff, 0xfe)],
    ['larger than 20 MB', () => createExport([FIRST_URL]).padEnd(20 * 1024 * 1024 + 1)],
    ['more than 100,000 links', () => createExport(new Array(100_001).fill(FIRST_URL))],
  ])('refuses a file with "%s" and changes nothing', async (cause, createContent) => {
    const app = await launchTransfer();

    const status = await app.importFile(createContent());

    expect(status).toEqual({ state: 'failed', message: expect.stringContaining(cause) });
    expect(app.getFavoriteUrls()).toEqual([]);
  });

  test('reports a picker failure', async () => {
    const app = await launchTransfer();
    app.services.documentPicker.pickFile = () => Promise.reject(new Error('file provider failed'));

    expect(await app.importFile('')).toEqual({
      state: 'failed',
      message: expect.stringContaining('Couldn’t open'),
    });
  });

  test('reports how many links were added before storage filled up', async () => {
    const app = await launchTransfer();
    app.getState().collection.subscribeToLocalChanges(() => {
      app.services.storage.isFull = true;
    });

    const status = await app.importFile(createExport([FIRST_URL, SECOND_URL]));

    expect(status).toEqual({ state: 'failed', message: expect.stringContaining('1 added') });
    expect(app.getFavoriteUrls()).toEqual([FIRST_URL]);
  });
});

describe('export', () => {
  test('imports back to the same two lists', async () => {
    const app = await launchTransfer();
    await app.saveLink(`${FIRST_URL}?a=1&copy;=2&lt=3#top`, '"Q&amp;A" </A> <b> 東京 🎉');
    await app.saveLink(SECOND_URL, '');
    await app.saveLink(FIRST_URL, 'Unread', 'readLater');
    app.getState().markAsRead(await app.saveLink(SECOND_URL, 'Read', 'readLater'));
    const otherApp = await launchTransfer();
    const getContent = (bookmarks: Bookmark[]) =>
      bookmarks.map(({ url, title, isRead }) => ({ url, title, isRead }));

    await otherApp.importFile(await app.exportFile());

    expect(getContent(otherApp.getState().favorites)).toEqual(getContent(app.getState().favorites));
    expect(getContent(otherApp.getState().readLaterItems)).toEqual(
      getContent(app.getState().readLaterItems),
    );
  });

  test('writes markup in a title as text', async () => {
    const app = await launchTransfer();
    await app.saveLink(FIRST_URL, '<script>alert(1)</script>');

    expect(await app.exportFile()).toContain('>&lt;script&gt;alert(1)&lt;/script&gt;</A>');
  });

  test('leaves no file after the share sheet closes', async () => {
    const app = await launchTransfer();
    await app.saveLink(FIRST_URL);

    await app.exportFile();

    expect(app.services.fileSystem.files.size).toBe(0);
  });

  test('shares nothing when both lists are empty', async () => {
    const app = await launchTransfer();

    expect(await app.exportFile()).toBe('');
    expect(app.getToast()?.message).toBe('Nothing saved yet');
  });

  test('reports a failed write', async () => {
    const app = await launchTransfer();
    await app.saveLink(FIRST_URL);
    app.services.fileSystem.writeTextFile = () => Promise.reject(new Error('ENOSPC'));

    await app.exportFile();

    expect(app.getToast()?.isError).toBe(true);
  });
});
