import { SESSION_PATH } from 'dev/relay/protocol';
import { expect, test } from 'test/e2e/support/fixtures';

const PREVIEW_FILE_PATTERN = new RegExp(`^(/|/assets/.*|${SESSION_PATH})$`);

/** The address that the phone would request, or null for the preview's own files. */
function getPhoneUrl(requestUrl: string, previewOrigin: string) {
  const url = new URL(requestUrl);
  if (url.origin === previewOrigin) {
    return PREVIEW_FILE_PATTERN.test(url.pathname) ? null : url.pathname.replace(/^\/api/, '');
  }
  if (url.protocol === 'data:' || url.protocol === 'blob:') {
    return null;
  }
  return (url.hostname === '127.0.0.1' && url.searchParams.get('url')) || requestUrl;
}

test('every feature together requests only pages, their favicons and the rules', async ({
  baseURL,
  context,
  page,
  openApp,
  touch,
  user,
}) => {
  test.slow();
  const requestedUrls = new Set();
  context.on('request', request => requestedUrls.add(getPhoneUrl(request.url(), baseURL)));
  page.on('websocket', socket => requestedUrls.add(socket.url()));
  await openApp();

  await user.typeAddress('text that is never submitted');
  await touch.tap({ x: 195, y: 150 });
  await user.visitPage('news.example/night-ferries');
  await touch.tap(user.magicButton);
  await touch.tap(user.magicButton);
  await user.tapButton('Star');
  await touch.longPress(user.getButton('Star'));
  await user.swipeMagicButton('right');
  await page.getByLabel('Find in page').fill('news');
  await user.tapButton('Next match');
  await user.tapButton('Copy address');
  await page.getByLabel('Find in page').press('Enter');
  await user.openReader();
  await user.tapButton('Done');
  await user.openFromMagicMenu('Share');
  await user.tapButton('Close');
  await user.openLinkMenu(/Winter timetable/);
  await user.tapButton('Download file');
  await expect(user.getButton(/^timetable\.pdf Done/)).toBeVisible();
  await user.tapButton('Done');
  await user.openMagicMenu();
  await touch.tap(page.getByRole('switch', { name: 'Ads blocked' }));
  await user.togglePrivateMode();
  await user.visitPage('books.example');
  await user.tapButton('Tabs');
  await user.tapButton(/^Night ferries/);
  await user.tapButton('Close tab');
  await touch.longPress(user.getButton('Close tab'));
  await user.openFromMagicMenu('Saved Lists');
  await user.tapButton('Import or export');
  await user.tapButton(/^Export bookmarks/);
  await user.tapButton('Close');
  await touch.tap({ x: 195, y: 150 });
  await user.tapButton('Done');
  await user.openFromMagicMenu('Settings');
  await user.tapButton('Update now');
  await touch.tap(page.getByRole('switch', { name: 'iCloud sync' }));
  await expect(page.getByText(/^Up to date/)).toBeVisible();
  await user.tapButton('Clear website data');
  await user.tapButton('Clear');
  await user.tapButton('Done');
  await user.openFromMagicMenu('History');
  await page.getByLabel('Search history').fill('night');
  await user.tapButton('Clear search');
  await user.tapButton('Clear history');
  await user.tapButton('Clear');
  await expect(page.getByText('No history yet')).toBeVisible();

  expect([...requestedUrls].filter(Boolean).sort()).toEqual([
    '/rules/latest',
    'https://books.example/',
    'https://files.example/timetable.pdf',
    expect.stringMatching(/^https:\/\/news\.example\/favicon\.\w+$/),
    'https://news.example/night-ferries',
  ]);
});
