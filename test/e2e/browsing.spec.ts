import { expect, test } from 'test/e2e/support/fixtures';

const NEWS = { url: 'https://news.example/night-ferries' };
const ROW_SWIPE = { x: -140 };

test('a tab returns at its scroll position after a relaunch', async ({
  page,
  openApp,
  user,
  webPage,
}) => {
  await openApp(NEWS);
  await user.waitForPage('news.example');
  await webPage.locator('body').evaluate(() => scrollTo(0, 500));
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/scrollY\\*":500/);

  await openApp();

  await expect.poll(() => webPage.locator('body').evaluate(() => scrollY)).toBe(500);
});

test('switching tabs does not reload a page', async ({ openApp, touch, user, webPage }) => {
  await openApp({ url: 'https://wiki.example/' });
  await webPage.getByRole('textbox').fill('unsent text');
  await touch.longPress(user.getButton('Tabs'));
  await user.visitPage('recipes.example');

  await user.tapButton('Previous tab');

  await expect(webPage.getByRole('textbox')).toHaveValue('unsent text');
});

test('a new-window link opens a second tab', async ({ openApp, touch, user, webPage }) => {
  await openApp(NEWS);

  await touch.tap(webPage.getByRole('link', { name: /new window/ }));

  await user.waitForPage('trains.example');
  await expect(user.getButton('Tabs')).toContainText('2');
});

test('Stop returns a blank tab to the start page', async ({ page, openApp, user }) => {
  await openApp();
  await user.submitAddress('slow.example');

  await user.tapButton('Stop');

  await expect(page.getByText('Star a page to see it here')).toBeVisible();
});

test('the error page of an assumed https address loads http on request', async ({
  page,
  openApp,
  user,
}) => {
  await openApp();
  await user.submitAddress('old.example');

  await user.tapButton('Try http (not secure)');

  await expect(page.getByText('Connection not secure')).toBeVisible();
});

test('a long Tab Menu opens at the active tab', async ({ openApp, user }) => {
  await openApp({ data: 'large' });

  await user.tapButton('Tabs');

  await expect(user.getButton(/current tab$/)).toBeInViewport({ ratio: 0.95 });
});

test('a swipe left in the Tab Menu closes a tab, and Undo restores it', async ({
  openApp,
  touch,
  user,
}) => {
  await openApp({ data: 'sample' });
  await user.tapButton('Tabs');
  const row = user.getButton(/^Ten-minute noodles/);

  await touch.swipe(row, ROW_SWIPE);
  await expect(row).toBeHidden();
  await user.tapButton('Undo');
  await expect(row).toBeInViewport({ ratio: 0.95 });
});

test('a swipe left deletes one history entry without opening it', async ({
  openApp,
  touch,
  user,
}) => {
  await openApp({ data: 'sample' });
  await user.openFromMagicMenu('History');

  await touch.swipe(user.getButton(/^Lighthouse/), ROW_SWIPE);

  await expect(user.getButton(/^Lighthouse/)).toBeHidden();
  await expect(user.getButton(/^Ten-minute noodles/)).toBeInViewport({ ratio: 0.95 });
});

test('a list of 10,000 entries renders only the rows near the screen', async ({
  page,
  openApp,
  user,
}) => {
  await openApp({ data: 'large' });

  await user.openFromMagicMenu('History');

  const rows = page.getByRole('button', { name: /\.example, \d\d:\d\d/ });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(60);
});

test('rows with long titles grow and do not overlap at the largest text size', async ({
  page,
  openApp,
  user,
}) => {
  await openApp({ data: 'extreme', textScale: 3.571 });
  await user.openFromMagicMenu('Saved Lists');
  const rows = page.getByRole('button', { name: /\.example, (Today|Yesterday)/ });
  await expect(rows.nth(2)).toBeAttached();

  const boxes = await rows.evaluateAll(elements =>
    elements
      .map(element => element.getBoundingClientRect().toJSON())
      .sort((first, second) => first.top - second.top),
  );

  expect(boxes[0].height).toBeGreaterThan(120);
  expect(boxes.filter((box, index) => index > 0 && box.top < boxes[index - 1].bottom - 1)).toEqual(
    [],
  );
});

test('a Read Later article opens offline from its saved copy', async ({
  page,
  openApp,
  touch,
  user,
}) => {
  await openApp(NEWS);
  await user.waitForPage('news.example');
  await touch.longPress(user.getButton('Star'));
  await user.tapButton('Close tab');
  await expect(user.getButton(/Available offline$/)).toBeVisible();

  await openApp({ offline: true });
  await user.tapButton(/Available offline$/);

  const copy = page.frameLocator('iframe[title="Reader"]');
  await expect(copy.getByRole('note')).toContainText('copy saved with Read Later');
  await expect(copy.getByText(/built for Baltic winters/)).toBeAttached();
});

test('a blob download is done and leaves the page open', async ({
  openApp,
  touch,
  user,
  webPage,
}) => {
  await openApp({ url: 'https://files.example/' });

  await touch.tap(webPage.getByRole('link', { name: 'Fares table' }));
  await user.tapButton('Download');

  await expect(user.getButton(/^table\.csv Done/)).toBeVisible();
  await user.tapButton('Done');
  await expect(webPage.getByRole('heading', { level: 1 })).toHaveText('Maps and files');
});

test('Desktop reloads the site in its desktop version', async ({
  page,
  openApp,
  touch,
  user,
  webPage,
}) => {
  await openApp({ url: 'https://desktop.example/' });
  await user.waitForPage('desktop.example');
  await user.openMagicMenu();

  await touch.tap(page.getByRole('switch', { name: 'Desktop' }));

  await expect(webPage.getByText('You asked for the desktop site.')).toBeAttached();
});
