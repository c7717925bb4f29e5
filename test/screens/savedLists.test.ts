import { screen } from '@testing-library/react-native';
import {
  launchApp,
  type LaunchedApp,
  relaunchApp,
  runAndFlush,
} from 'test/screens/support/launchApp';
import { getButton, getRowLabels, getRowTitles, getVisibleUrl } from 'test/screens/support/queries';
import { MAPS_URL, NEWS_PAGE, NEWS_URL, SHOP_URL } from 'test/screens/support/samplePages';
import {
  chooseMenuItem,
  enterText,
  longPressBarButton,
  openReadLater,
  performAccessibilityAction,
  pressBarButton,
  pressButton,
  toggleMenuSwitch,
  visitAddress,
} from 'test/screens/support/userActions';

async function openFavorites(...urls: string[]) {
  const app = await launchApp();
  for (const url of urls) {
    app.clock.time += 1000;
    await visitAddress(url);
    await pressBarButton('Star');
  }
  await chooseMenuItem('Saved Lists');
  return app;
}

test('a second press on the star offers to remove the favourite', async () => {
  await launchApp();
  await visitAddress(SHOP_URL);
  await pressBarButton('Star');

  await pressBarButton('Star');
  await pressButton('Remove from favourites');

  expect(getButton('Star')).not.toHaveAccessibilityValue({ text: 'In favourites' });
});

test('a favourite opens from its tile on the start page', async () => {
  await launchApp();
  await visitAddress(SHOP_URL);
  await pressBarButton('Star');
  await longPressBarButton('Tabs');

  await pressButton('Corner shop');

  expect(getVisibleUrl()).toBe(SHOP_URL);
});

test('Undo restores a deleted favourite', async () => {
  await openFavorites(SHOP_URL);
  await performAccessibilityAction(/^Corner shop,/, 'Delete');
  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(getRowTitles()).toEqual(['Corner shop']);
});

test('the search field filters the list', async () => {
  await openFavorites(SHOP_URL, MAPS_URL);

  await enterText('Search saved lists', 'corner');
  expect(getRowTitles()).toEqual(['Corner shop']);
  await enterText('Search saved lists', 'volcano');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

describe('the editor', () => {
  test('updates the row', async () => {
    await openFavorites(SHOP_URL);
    await pressButton('Edit Corner shop');

    await enterText('Title', 'Grocer');
    await enterText('Address', 'grocer.example');
    await pressButton('Save');

    expect(getRowLabels()).toEqual(['Grocer, grocer.example, Today']);
  });

  test.each([
    ['not an address', 'Enter a web address, such as example.com.'],
    [`${MAPS_URL}#top`, 'This address is already in the list.'],
  ])('rejects "%s" and keeps the typed text', async (address, message) => {
    const app = await openFavorites(SHOP_URL, MAPS_URL);
    await pressButton('Edit Corner shop');

    await enterText('Address', address);
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(app.getAnnouncements()).toContain(message);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(address);
  });

  test('asks before a tap outside discards typed text', async () => {
    await openFavorites(SHOP_URL);
    await pressButton('Edit Corner shop');
    await enterText('Title', 'Grocer');

    await pressButton('Dismiss');
    expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
    await pressButton('Discard');
    expect(getRowTitles()).toEqual(['Corner shop']);
  });

  test('shows a failed write and keeps the typed text', async () => {
    const app = await openFavorites(SHOP_URL);
    await pressButton('Edit Corner shop');
    await enterText('Title', 'Grocer');
    app.storage.isFull = true;

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save your changes/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Grocer');
  });
});

describe('import and export', () => {
  async function importFile({ fileSystem, documentPicker }: LaunchedApp, text: string) {
    const path = `${fileSystem.temporaryDirectory}/picked.html`;
    await fileSystem.writeTextFile(path, text);
    documentPicker.pickedFile = { path, byteCount: text.length };
    await pressButton('Import or export');
    await pressButton('Import bookmarks');
  }

  test('an import reports its counts and lists the new links', async () => {
    const app = await openFavorites(SHOP_URL);

    await importFile(
      app,
      `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL>
        <DT><A HREF="${SHOP_URL}">Shop</A>
        <DT><A HREF="${MAPS_URL}">Imported maps</A>
        <DT><A HREF="ftp://files.example/">Files</A>
      </DL>`,
    );

    expect(screen.getByText('1 bookmark added')).toBeOnTheScreen();
    expect(app.getAnnouncements()).toContain('1 bookmark added. 1 already saved · 1 skipped');
    await pressButton('Dismiss');
    expect(getRowTitles().sort()).toEqual(['Corner shop', 'Imported maps']);
  });

  test('an import of another kind of file names the cause', async () => {
    await importFile(await openFavorites(), 'name,price');

    expect(screen.getByText(/^This isn’t a bookmarks file/)).toBeOnTheScreen();
  });

  test('an export opens the share sheet', async () => {
    const app = await openFavorites(SHOP_URL);
    await pressButton('Import or export');

    await pressButton('Export bookmarks');

    expect(app.callLog.sharedPaths).toEqual([expect.stringMatching(/Pollex Bookmarks\.html$/)]);
  });
});

test('a Read Later item opens its offline copy when the page cannot load', async () => {
  const app = await launchApp();
  await visitAddress(NEWS_URL);
  await longPressBarButton('Star');
  await visitAddress(SHOP_URL);
  app.pagesByUrl[NEWS_URL] = { failureReason: 'offline' };
  await relaunchApp(app);
  await openReadLater();

  await pressButton('Night ferries, news.example, Today, Unread, 4 min · Available offline');

  expect(screen.getByTestId('reader')).toHaveTextContent(/the copy saved with Read Later/);
  expect(screen.getByTestId('reader')).toHaveTextContent(/The news reached the harbour/);
});

test('an article saved while it loads is saved again when it is complete', async () => {
  const app = await launchApp();
  app.pagesByUrl[NEWS_URL] = { ...NEWS_PAGE, article: undefined };
  await visitAddress(NEWS_URL);
  const [[tabId]] = app.pageEngine.getCalls('setActiveTabId');
  await runAndFlush(() =>
    app.pageEngine.emit({ tabId, type: 'committed', url: NEWS_URL, mimeType: 'text/html' }),
  );
  await longPressBarButton('Star');

  app.pagesByUrl[NEWS_URL] = NEWS_PAGE;
  await runAndFlush(() => app.pageEngine.emit({ tabId, type: 'finished' }));

  await openReadLater();
  expect(getRowLabels()).toEqual([expect.stringContaining('Available offline')]);
});

test('a Read Later item opened in private mode stays unread', async () => {
  await launchApp();
  await visitAddress(NEWS_URL);
  await longPressBarButton('Star');
  await toggleMenuSwitch('Private mode');
  await openReadLater();

  await pressButton(/^Night ferries, news\.example/);

  await openReadLater();
  expect(getRowLabels()).toEqual([expect.stringContaining('Unread')]);
});

test.each([
  ['the bar', async () => undefined],
  ['the Tab Menu', () => pressBarButton('Tabs')],
  ['History', () => chooseMenuItem('History')],
  ['Saved Lists', () => chooseMenuItem('Saved Lists')],
])('%s displays a host with one Cyrillic letter in punycode', async (_name, openScreen) => {
  await launchApp();
  await visitAddress('n\u0435ws.example');
  await pressBarButton('Star');

  await openScreen();

  expect(screen.getAllByText('xn--nws-rdd.example')).not.toEqual([]);
});
