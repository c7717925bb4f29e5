import { expect, test } from 'test/e2e/support/fixtures';

const BAR_BUTTON_NAMES = [
  'Close tab',
  'Back',
  'Previous tab',
  'Next tab',
  'Magic button',
  'Tabs',
  'Star',
];

test('acceptance 1: first launch shows one blank tab and empty lists', async ({
  page,
  openApp,
  user,
}) => {
  await openApp();

  await expect(page.getByText('Star a page to see it here')).toBeVisible();
  await expect(user.getButton('Tabs')).toContainText('1');
  await user.openFromMagicMenu('History');
  await expect(page.getByText('No history yet')).toBeVisible();
  await user.tapButton('Done');
  await user.openFromMagicMenu('Saved Lists');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('acceptance 2: a press on the star adds a favourite', async ({ openApp, user }) => {
  await openApp();
  await user.visitPage('wiki.example/lighthouse');

  await user.tapButton('Star');
  await user.openFromMagicMenu('Saved Lists');

  await expect(user.getButton('Lighthouse, wiki.example, Today')).toBeVisible();
});

test('acceptance 3: a Read Later item is unread until it is opened', async ({
  openApp,
  touch,
  user,
}) => {
  await openApp();
  await user.visitPage('wiki.example/lighthouse');

  await touch.longPress(user.getButton('Star'));
  await user.openReadLater();
  await user.tapButton(/^Lighthouse, wiki\.example, Today, Unread/);
  await user.openReadLater();

  await expect(user.getButton(/^Lighthouse, wiki\.example, Today, Read/)).toBeVisible();
});

test('acceptance 4: reopens a closed tab at its former position', async ({
  page,
  openApp,
  touch,
  user,
}) => {
  await openApp();
  await user.visitPage('wiki.example');
  await touch.longPress(user.getButton('Tabs'));
  await user.visitPage('recipes.example');
  await user.tapButton('Previous tab');
  await user.waitForPage('wiki.example');

  await user.tapButton('Close tab');
  await user.waitForPage('recipes.example');
  await touch.longPress(user.getButton('Close tab'));
  await user.waitForPage('wiki.example');
  await user.tapButton('Tabs');

  await expect(page.getByRole('dialog').getByRole('button', { name: /\.example/ })).toHaveText([
    /wiki\.example/,
    /recipes\.example/,
  ]);
});

test('acceptance 5: a press on back goes back and a long press goes forward', async ({
  openApp,
  touch,
  user,
  webPage,
}) => {
  await openApp();
  await user.visitPage('wiki.example');
  await user.visitPage('recipes.example');

  await user.tapButton('Back');
  await expect(webPage.getByRole('heading', { level: 1 })).toHaveText('Wiki');
  await touch.longPress(user.getButton('Back'));
  await expect(webPage.getByRole('heading', { level: 1 })).toHaveText('Recipes');
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
]) {
  test(`acceptance 6: swipes hide and restore the bar at ${viewport.width} × ${viewport.height}`, async ({
    page,
    openApp,
    user,
  }) => {
    await page.setViewportSize(viewport);
    await openApp();

    await user.swipeMagicButton('down');
    await expect(user.getButton('Close tab')).toBeHidden();
    await expect(user.magicButton).toBeVisible();
    await user.swipeMagicButton('up');
    await expect(user.getButton('Close tab')).toBeVisible();
  });
}

test('acceptance 7: find counts matches and the arrows move the highlight', async ({
  page,
  openApp,
  user,
}) => {
  const getActiveMatchOffset = () =>
    page
      .frameLocator('iframe[title="Page"]')
      .locator('body')
      .evaluate(() => {
        const [range] = [...CSS.highlights].find(([name]) => /active/.test(name))?.[1] ?? [];
        return range?.startOffset;
      });
  await openApp();
  await user.visitPage('news.example/night-ferries');

  await user.swipeMagicButton('right');
  await expect(page.getByLabel('Find in page')).toBeFocused();
  await page.keyboard.type('news');
  await expect(page.getByRole('status')).toHaveText('1 of 3');
  const firstOffset = await getActiveMatchOffset();
  await user.tapButton('Next match');
  await expect(page.getByRole('status')).toHaveText('2 of 3');
  await expect.poll(getActiveMatchOffset).toBeGreaterThan(firstOffset);
  await user.tapButton('Previous match');
  await expect.poll(getActiveMatchOffset).toBe(firstOffset);
});

test('acceptance 8: a private tab leaves no history and no closed tab', async ({
  page,
  openApp,
  touch,
  user,
}) => {
  await openApp();
  await user.togglePrivateMode();
  await user.visitPage('wiki.example');

  await user.tapButton('Close tab');
  await touch.longPress(user.getButton('Close tab'));

  await expect(page.getByText('No closed tabs')).toBeVisible();
  await user.openFromMagicMenu('History');
  await expect(page.getByText('No history yet')).toBeVisible();
});

test('acceptance 9: only an http page shows the insecure banner', async ({
  page,
  openApp,
  user,
}) => {
  await openApp();

  await user.visitPage('http://old.example');
  await expect(page.getByText('Connection not secure')).toBeVisible();
  await user.visitPage('https://wiki.example');
  await expect(page.getByText('Connection not secure')).toBeHidden();
});

test('acceptance 10: an offline update shows an error and keeps the rules', async ({
  page,
  context,
  openApp,
  user,
}) => {
  await openApp();
  await user.openFromMagicMenu('Settings');
  const versionText = await page.getByText(/^Rules \d{4}\.\d{2}\.\d+$/).innerText();

  await context.setOffline(true);
  await user.tapButton('Update now');

  await expect(page.getByRole('alert')).toContainText('Couldn’t update');
  await expect(page.getByText(versionText)).toBeVisible();
});

test('acceptance 11: a downloaded PDF is done and opens the share sheet', async ({
  page,
  openApp,
  user,
}) => {
  await openApp();
  await user.visitPage('files.example');

  await user.openLinkMenu('Timetable (PDF)');
  await user.tapButton('Download file');
  await user.tapButton(/^timetable\.pdf Done/);

  const saveLink = page.getByRole('dialog', { name: 'Share sheet' }).getByRole('link');
  expect(await saveLink.evaluate(async link => (await fetch(link.href)).text())).toMatch(
    /^%PDF[^]*%%EOF\s*$/,
  );
});

test('acceptance 12: the bar buttons fit and respond at the largest text size', async ({
  page,
  openApp,
  user,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ textScale: 3.571 });
  await user.visitPage('wiki.example');
  await user.visitPage('recipes.example');

  let previousRight = 0;
  for (const name of BAR_BUTTON_NAMES) {
    await expect(user.getButton(name)).toBeInViewport({ ratio: 0.99 });
    const box = await user.getButton(name).boundingBox();
    expect(box.x, `left edge of ${name}`).toBeGreaterThanOrEqual(previousRight - 0.1);
    previousRight = box.x + box.width;
  }

  await user.tapButton('Back');
  await user.waitForPage('wiki.example');
  await user.tapButton('Star');
  await expect(page.getByText('Added to favourites')).toBeVisible();
  await user.tapButton('Tabs');
  await user.tapButton('New tab');
  await user.tapButton('Next tab');
  await user.waitForPage('wiki.example');
  await user.tapButton('Close tab');
  await expect(user.hostStrip).toContainText('New tab');
  await user.openMagicMenu();
});
