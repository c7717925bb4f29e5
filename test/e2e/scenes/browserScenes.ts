import { parsePreviewOptions } from 'dev/previewOptions';
import type { Scene, SceneTools } from 'test/e2e/scenes/scene';

const SAMPLE = { data: 'sample' } as const;
const EXTREME = { data: 'extreme' } as const;
const FILES = { url: 'https://files.example/' };

const openNewTab = ({ touch, user }: SceneTools) => touch.longPress(user.getButton('Tabs'));

async function openFind({ page, user }: SceneTools, query: string) {
  await user.waitForPage('news.example');
  await user.swipeMagicButton('right');
  await page.getByRole('textbox', { name: 'Find in page' }).fill(query);
}

export const BROWSER_SCENES: Scene[] = [
  { name: 'first-launch', readyText: 'Star a page to see it here' },
  { name: 'start-page', options: SAMPLE, open: openNewTab, readyText: 'Favourites' },
  { name: 'start-page-extreme', options: EXTREME, open: openNewTab, readyText: 'Favourites' },
  {
    name: 'start-page-private',
    open: ({ user }) => user.togglePrivateMode(),
    readyText: 'Never synced',
  },
  {
    name: 'page',
    options: SAMPLE,
    open: ({ user }) => user.waitForPage('news.example'),
    readyText: 'news.example',
  },
  {
    name: 'page-long-host',
    options: EXTREME,
    open: ({ user }) => user.waitForPage('long-host.example'),
    readyText: /long-host\.example/,
  },
  {
    name: 'swipe-hint',
    options: SAMPLE,
    async open({ touch, user }) {
      await user.waitForPage('news.example');
      await touch.drag(user.magicButton, { y: -60 });
    },
    readyText: 'Reload',
  },
  {
    name: 'bar-hidden',
    options: SAMPLE,
    async open({ user }) {
      await user.waitForPage('news.example');
      await user.swipeMagicButton('down');
      await user.hostStrip.waitFor({ state: 'detached' });
    },
    readyText: 'Magic button',
  },
  {
    name: 'http-banner',
    options: { url: 'http://old.example/' },
    open: ({ user }) => user.waitForPage('old.example'),
    readyText: 'Connection not secure',
  },
  { name: 'error-offline', options: { ...SAMPLE, offline: true }, readyText: 'You’re offline' },
  {
    name: 'error-unknown-host',
    options: { url: 'https://nowhere.example/' },
    readyText: 'Can’t find this site',
  },
  {
    name: 'error-timeout',
    options: { url: 'https://timeout.example/' },
    readyText: 'This is taking too long',
  },
  {
    name: 'error-certificate',
    options: { url: 'https://certificate.example/' },
    readyText: 'This site can’t be trusted',
  },
  {
    name: 'error-assumed-https',
    open: ({ user }) => user.submitAddress('old.example'),
    readyText: 'Try http (not secure)',
  },
  {
    name: 'toast',
    options: SAMPLE,
    async open({ user }) {
      await user.tapButton('Close tab');
      await user.waitForPage('recipes.example');
    },
    readyText: 'Tab closed',
  },
  {
    name: 'address-bar',
    options: SAMPLE,
    open: ({ user }) => user.typeAddress('new'),
    readyText: 'Search for “new”',
  },
  {
    name: 'address-bar-extreme',
    options: EXTREME,
    open: ({ user }) => user.typeAddress('e'),
    readyText: /Switch to tab/,
  },
  { name: 'find', options: SAMPLE, open: tools => openFind(tools, 'news'), readyText: /1 of \d/ },
  {
    name: 'find-no-match',
    options: SAMPLE,
    open: tools => openFind(tools, 'zebra'),
    readyText: 'No matches',
  },
  {
    name: 'magic-menu',
    options: SAMPLE,
    async open({ user }) {
      await user.waitForPage('news.example');
      await user.openMagicMenu();
    },
    readyText: 'Ads blocked',
  },
  {
    name: 'magic-menu-private',
    async open({ user }) {
      await user.togglePrivateMode();
      await user.openMagicMenu();
    },
    readyText: 'Saved Lists',
  },
  {
    name: 'tab-menu',
    options: SAMPLE,
    async open({ user }) {
      await user.togglePrivateMode();
      await user.visitPage('books.example/gifts');
      await user.togglePrivateMode();
      await user.tapButton('Tabs');
    },
    readyText: 'Tabs · 3',
  },
  {
    name: 'tab-menu-extreme',
    options: EXTREME,
    open: ({ user }) => user.tapButton('Tabs'),
    readyText: /current tab/,
  },
  {
    name: 'close-all',
    options: SAMPLE,
    async open({ user }) {
      await user.tapButton('Tabs');
      await user.tapButton('Close all');
    },
    readyText: 'Close 3 tabs?',
  },
  {
    name: 'link-menu',
    options: SAMPLE,
    open: ({ user }) => user.openLinkMenu('lighthouse'),
    readyText: 'Open in new tab',
  },
  {
    name: 'open-app',
    options: SAMPLE,
    open: ({ touch, webPage }) =>
      touch.tap(webPage.getByRole('link', { name: 'Write to the editor' })),
    readyText: 'Open in another app?',
  },
  {
    name: 'download-offer',
    options: FILES,
    open: ({ touch, webPage }) => touch.tap(webPage.getByRole('link', { name: 'Fares table' })),
    readyText: 'Download this file?',
  },
  {
    name: 'remove-favourite',
    options: { ...SAMPLE, url: 'https://wiki.example/' },
    async open({ user }) {
      await user.waitForPage('wiki.example');
      await user.tapButton('Star');
    },
    readyText: 'Remove from favourites',
  },
  {
    name: 'privacy-overlay',
    hasNoControls: true,
    async open({ page, user }) {
      await user.togglePrivateMode();
      await page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      });
    },
    readyText: 'Private content hidden',
  },
  {
    name: 'newer-data',
    hasNoControls: true,
    async open({ page }) {
      await page.evaluate(() => {
        const keys = Object.keys(localStorage).filter(key => key.endsWith('formatVersion'));
        keys.forEach(key => localStorage.setItem(key, '999'));
      });
      await page.reload();
    },
    readyText: 'Update Pollex',
  },
  {
    name: 'offline-copy',
    options: SAMPLE,
    async open({ page, openApp, touch, user }) {
      await user.waitForPage('news.example');
      await touch.longPress(user.getButton('Star'));
      await user.openReadLater();
      await page.getByText(/Available offline/).waitFor();
      await openApp({ ...parsePreviewOptions(new URL(page.url()).search), offline: true });
      await page.frameLocator('iframe[title="Reader"]').getByRole('note').waitFor();
    },
    readyText: 'Retry',
  },
  {
    name: 'reader',
    options: SAMPLE,
    async open({ user }) {
      await user.waitForPage('news.example');
      await user.openReader();
    },
    readyText: 'Done',
  },
];
