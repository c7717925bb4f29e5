import { expect, test } from 'test/e2e/support/fixtures';

const NEWS = { url: 'https://news.example/night-ferries' };

test.beforeEach(async ({ openApp, user }) => {
  await openApp(NEWS);
  await user.waitForPage('news.example');
});

test('a press enlarges a page that already fits, and another restores it', async ({
  touch,
  user,
  webPage,
}) => {
  await touch.tap(user.magicButton);
  await expect(webPage.owner()).toHaveAttribute('data-scale', '1.50');
  await touch.tap(user.magicButton);
  await expect(webPage.owner()).toHaveAttribute('data-scale', '1.00');
});

test('a movement of 30 pt is a press', async ({ touch, user, webPage }) => {
  await touch.flick(user.magicButton, { x: 30 });

  await expect(webPage.owner()).toHaveAttribute('data-scale', '1.50');
});

test('a movement of 31 pt is a swipe', async ({ page, touch, user }) => {
  await touch.flick(user.magicButton, { x: 31 });

  await expect(page.getByRole('dialog', { name: 'Address bar' })).toBeVisible();
});

test('a long press fires with a haptic while the thumb is still down', async ({
  page,
  haptics,
  touch,
  user,
}) => {
  await touch.press(user.magicButton);

  await expect(page.getByRole('dialog', { name: 'Magic Menu' })).toBeVisible();
  expect(haptics).toEqual(['medium']);
});

test('a swipe up reloads the page', async ({ user, webPage }) => {
  await webPage.locator('body').evaluate(body => (body.dataset.isStale = 'true'));

  await user.swipeMagicButton('up');

  await expect(webPage.locator('body:not([data-is-stale])')).toBeVisible();
});

test('moving back cancels the hinted swipe', async ({ page, touch, user }) => {
  await touch.drag(user.magicButton, { y: 45 });
  await expect(page.getByText('Hide bar')).toBeVisible();

  await touch.moveTo({ y: 5 });
  await expect(page.getByText('Hide bar')).toBeHidden();
  await touch.release();

  await user.tapButton('Tabs');
  await expect(page.getByRole('dialog', { name: 'Tab Menu' })).toBeVisible();
});

test('a swipe that the system cancels does nothing', async ({ page, touch, user }) => {
  await touch.drag(user.magicButton, { y: 45 });
  await expect(page.getByText('Hide bar')).toBeVisible();

  await touch.cancel();

  await expect(page.getByText('Hide bar')).toBeHidden();
  await expect(user.getButton('Close tab')).toBeVisible();
});

test('the bar stays hidden after a relaunch', async ({ openApp, user }) => {
  await user.swipeMagicButton('down');
  await expect(user.hostStrip).toBeHidden();

  await openApp();

  await expect(user.magicButton).toBeVisible();
  await expect(user.hostStrip).toBeHidden();
});

test('back at the start of the history plays a light haptic', async ({ haptics, user }) => {
  await user.tapButton('Back');

  await expect.poll(() => haptics).toEqual(['light']);
});

test('a long press on the right half of the tab button scrolls to the top', async ({
  touch,
  user,
  webPage,
}) => {
  await webPage.getByRole('heading', { name: 'More to read' }).scrollIntoViewIfNeeded();

  await touch.longPress(user.getButton('Next tab'));

  await expect.poll(() => webPage.locator('body').evaluate(() => scrollY)).toBe(0);
});

test('a drag down closes a sheet', async ({ page, touch, user }) => {
  await user.openMagicMenu();

  await touch.swipe(page.getByRole('dialog').getByText('news.example'), { y: 160 });

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tap outside dismisses the address bar', async ({ touch, user }) => {
  await user.typeAddress('wiki');

  await touch.tap({ x: 195, y: 150 });

  await expect(user.addressField).toBeHidden();
});
