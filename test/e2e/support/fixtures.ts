import { test as baseTest, expect, type FrameLocator } from '@playwright/test';
import { formatPreviewOptions, type PreviewOptions } from 'dev/previewOptions';
import { createTouchscreen, type Touchscreen } from 'test/e2e/support/createTouchscreen';
import { createUser, type User } from 'test/e2e/support/createUser';

interface Fixtures {
  /** Launches the app. A second call is a relaunch over the same storage. */
  openApp(options?: Partial<PreviewOptions>): Promise<void>;
  touch: Touchscreen;
  user: User;
  /** The web page of the visible tab. */
  webPage: FrameLocator;
  /** The strength of each haptic so far, oldest first. */
  haptics: string[];
}

export const test = baseTest.extend<Fixtures>({
  async page({ page }, provide) {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await provide(page);
    expect(errors, 'uncaught page errors').toEqual([]);
  },
  async openApp({ page }, provide) {
    await provide(async (options = {}) => {
      await page.goto(`/${formatPreviewOptions(options)}`);
      await page.locator('#root > *').first().waitFor({ state: 'attached', timeout: 45_000 });
    });
  },
  async touch({ page }, provide) {
    await provide(await createTouchscreen(page));
  },
  async webPage({ page }, provide) {
    const selector = 'iframe[title="Page"]:not([aria-hidden="true"] *):visible';
    await provide(page.locator(selector).contentFrame());
  },
  async user({ page, touch, webPage }, provide) {
    await provide(createUser(page, touch, webPage));
  },
  async haptics({ page }, provide) {
    const strengths: string[] = [];
    page.on('console', message => {
      const [label, strength] = message.text().split(' ');
      if (label === 'haptic' && strength) {
        strengths.push(strength);
      }
    });
    await provide(strengths);
  },
});

export { expect };
