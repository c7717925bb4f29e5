import { expect, test } from 'test/e2e/support/fixtures';

const LONG_HOST_URL = 'https://bank.example.com.account.sign-in.verify.example.net/';

for (const [width, height, bottomClearance] of [
  [320, 568, 24],
  [390, 844, 34],
  [440, 956, 34],
  [844, 390, 24],
]) {
  test.describe(`at ${width} × ${height}`, () => {
    test.use({ viewport: { width, height } });

    test('the magic button is at the exact centre', async ({ openApp, user }) => {
      await openApp();

      const box = await user.magicButton.boundingBox();

      expect(box.x + box.width / 2).toBeCloseTo(width / 2, 0);
    });

    test('the buttons end above the bottom inset', async ({ openApp, user }) => {
      await openApp();

      const box = await user.getButton('Close tab').boundingBox();

      expect(box.y + box.height).toBeLessThanOrEqual(height - bottomClearance);
    });
  });
}

test('the left-hand bar is mirrored, and its left half still means previous', async ({
  page,
  openApp,
}) => {
  await openApp({ hand: 'left' });

  const names = await page
    .getByRole('toolbar')
    .getByRole('button', { name: /^(?!Address)/ })
    .evaluateAll(buttons =>
      buttons
        .sort((first, second) => first.getBoundingClientRect().x - second.getBoundingClientRect().x)
        .map(button => button.ariaLabel),
    );

  expect(names).toEqual([
    'Star',
    'Tabs',
    'Magic button',
    'Previous tab',
    'Next tab',
    'Back',
    'Close tab',
  ]);
});

test('the registrable domain of a long host stays visible at 320 pt', async ({
  page,
  openApp,
  user,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ url: LONG_HOST_URL, offline: true, textScale: 3.571 });

  const isEndVisible = await user.hostStrip
    .getByText(/example\.net$/)
    .evaluate(
      text =>
        text.scrollWidth <= text.clientWidth &&
        text.getBoundingClientRect().right <= text.parentElement.getBoundingClientRect().right + 1,
    );

  expect(isEndVisible).toBe(true);
});
