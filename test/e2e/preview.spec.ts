import { SESSION_PATH } from 'dev/relay/protocol';
import { expect, test } from 'test/e2e/support/fixtures';

const NEWS_URL = 'https://news.example/night-ferries';

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

  test('opens a clicked sample address inside the phone frame', async ({ page, openApp }) => {
    await openApp();

    await page.getByRole('button', { name: 'wiki.example' }).click();

    const webPage = page.frameLocator('[title=Pollex]').frameLocator('[title=Page]');
    await expect(webPage.getByRole('heading', { name: 'Lighthouse' })).toBeVisible();
  });

  test('ends a mouse drag that is released over the page', async ({ page, openApp }) => {
    await openApp({ url: NEWS_URL });
    const app = page.frameLocator('[title=Pollex]');
    await expect(app.frameLocator('[title=Page]').getByRole('article')).toBeVisible();
    await app.getByLabel('Magic button').hover();
    await page.mouse.down();
    await page.mouse.move(640, 600, { steps: 4 });
    await expect(app.getByText('Reload', { exact: true })).toBeVisible();

    await page.mouse.up();

    await expect(app.getByText('Reload', { exact: true })).toBeHidden();
  });

  test('relaunches the app with a changed switch', async ({ page, openApp }) => {
    await openApp();

    await page.getByRole('button', { name: 'Offline' }).click();

    await expect(page.locator('[title=Pollex]')).toHaveAttribute('src', /offline=true/);
  });
});

test('draws no frame on a phone-sized window', async ({ page, openApp }) => {
  await openApp();

  await expect(page.getByRole('region', { name: 'Preview switches' })).toHaveCount(0);
});

test('follows a tapped link through the relay', async ({ openApp, touch, webPage }) => {
  await openApp({ url: NEWS_URL });

  await touch.tap(webPage.getByRole('link', { name: 'lighthouse' }));

  await expect(webPage.getByRole('heading', { name: 'Lighthouse' })).toBeVisible();
});

test('submits a GET form through the relay', async ({ openApp, touch, webPage }) => {
  await openApp({ url: 'https://wiki.example/' });

  await webPage.getByRole('textbox').fill('tide & time');
  await touch.tap(webPage.getByRole('button', { name: 'Search' }));

  await expect(webPage.getByRole('heading', { name: 'Results for tide & time' })).toBeVisible();
});

test('scales a desktop-width page to fit the screen', async ({ openApp, webPage }) => {
  await openApp({ url: 'https://desktop.example/' });

  await expect(webPage.owner()).toHaveAttribute('data-scale', '0.40');
});

test('keeps the relay token from a relayed page', async ({ openApp, webPage, baseURL }) => {
  await openApp({ url: NEWS_URL });

  const result = await webPage.locator('body').evaluate(
    (_, sessionUrl) =>
      fetch(sessionUrl).then(
        response => response.text(),
        () => 'refused',
      ),
    baseURL + SESSION_PATH,
  );

  expect(result).toBe('refused');
});

test('keeps the relay token from a request with another Host header', async ({ request }) => {
  const headers = { host: 'rebound.example', 'sec-fetch-site': 'same-origin' };

  expect((await request.get(SESSION_PATH, { headers })).status()).toBe(403);
});

test('proxies the rules API on its own origin', async ({ request }) => {
  expect(await (await request.get('/api/rules/latest')).json()).toHaveProperty('rules');
});
