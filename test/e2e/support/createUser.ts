import { expect, type FrameLocator, type Page } from '@playwright/test';
import type { Touchscreen } from 'test/e2e/support/createTouchscreen';

const SWIPE_DISTANCE = 60;

/** The steps that many tests share, each made by touch. */
export function createUser(page: Page, touch: Touchscreen, webPage: FrameLocator) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const magicButton = getButton('Magic button');
  const hostStrip = getButton(/^Address, /);
  const addressField = page.getByLabel('Address', { exact: true });
  const tapButton = (name: string | RegExp) => touch.tap(getButton(name));

  async function openMagicMenu() {
    await touch.press(magicButton);
    await expect(page.getByRole('dialog', { name: 'Magic Menu' })).toBeVisible();
    await touch.release();
  }

  async function typeAddress(text: string) {
    await touch.tap(hostStrip);
    await addressField.fill(text);
  }

  async function submitAddress(text: string) {
    await typeAddress(text);
    await addressField.press('Enter');
    await expect(addressField).toBeHidden();
  }

  async function waitForPage(host: string) {
    await expect(hostStrip).toContainText(host);
    await expect(getButton('Stop')).toBeHidden();
  }

  return {
    getButton,
    magicButton,
    hostStrip,
    addressField,
    tapButton,
    openMagicMenu,
    typeAddress,
    submitAddress,
    waitForPage,
    async visitPage(address: string) {
      await submitAddress(address);
      await waitForPage(address.replace(/^https?:\/\/|\/.*/g, ''));
    },
    swipeMagicButton(direction: 'up' | 'down' | 'left' | 'right') {
      const distance =
        direction === 'up' || direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE;
      const isVertical = direction === 'up' || direction === 'down';
      return touch.swipe(magicButton, isVertical ? { y: distance * 0.75 } : { x: distance });
    },
    async openFromMagicMenu(name: string | RegExp) {
      await openMagicMenu();
      await tapButton(name);
    },
    async openReader() {
      await openMagicMenu();
      await expect(getButton('Reader')).toBeEnabled();
      await tapButton('Reader');
      await page
        .frameLocator('iframe[title="Reader"]')
        .getByRole('heading', { level: 1 })
        .waitFor();
    },
    async openReadLater() {
      await openMagicMenu();
      await tapButton('Saved Lists');
      await touch.tap(page.getByRole('radio', { name: 'Read Later' }));
    },
    async togglePrivateMode() {
      await openMagicMenu();
      await touch.tap(page.getByRole('switch', { name: 'Private mode' }));
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    async openLinkMenu(linkName: string | RegExp) {
      await touch.press(webPage.getByRole('link', { name: linkName }));
      await expect(page.getByRole('dialog', { name: 'Link menu' })).toBeVisible();
      await touch.release();
    },
  };
}

export type User = ReturnType<typeof createUser>;
