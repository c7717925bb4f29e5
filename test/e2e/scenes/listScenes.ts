import type { Scene, SceneTools } from 'test/e2e/scenes/scene';

const SAMPLE = { data: 'sample' } as const;
const EXTREME = { data: 'extreme' } as const;

/** Opens a screen from the Magic Menu, then taps each of `buttonNames` in turn. */
function createOpener(screenName: string, ...buttonNames: (string | RegExp)[]) {
  return async ({ user }: SceneTools) => {
    await user.openFromMagicMenu(screenName);
    for (const name of buttonNames) {
      await user.tapButton(name);
    }
  };
}

async function importFile(tools: SceneTools, text: string) {
  const chooserPromise = tools.page.waitForEvent('filechooser');
  await createOpener('Saved Lists', 'Import or export', /^Import bookmarks/)(tools);
  const fileChooser = await chooserPromise;
  await fileChooser.setFiles({
    name: 'export.html',
    mimeType: 'text/html',
    buffer: Buffer.from(text),
  });
}

async function turnSyncOn(tools: SceneTools) {
  await createOpener('Settings')(tools);
  await tools.touch.tap(tools.page.getByRole('switch', { name: 'iCloud sync' }));
  await tools.user.getButton('About privacy').scrollIntoViewIfNeeded();
}

export const LIST_SCENES: Scene[] = [
  { name: 'saved-lists-empty', open: createOpener('Saved Lists'), readyText: 'Nothing saved yet' },
  {
    name: 'favourites',
    options: SAMPLE,
    open: createOpener('Saved Lists'),
    readyText: '8 favourites',
  },
  {
    name: 'favourites-extreme',
    options: EXTREME,
    open: createOpener('Saved Lists'),
    readyText: '10 favourites',
  },
  {
    name: 'read-later',
    options: SAMPLE,
    async open(tools) {
      await tools.user.waitForPage('news.example');
      await tools.touch.longPress(tools.user.getButton('Star'));
      await tools.user.openReadLater();
    },
    readyText: /Available offline/,
  },
  {
    name: 'bookmark-editor-error',
    options: SAMPLE,
    async open(tools) {
      await createOpener('Saved Lists', 'Edit The Coast Report')(tools);
      await tools.user.addressField.fill('not an address');
      await tools.user.tapButton('Save');
    },
    readyText: /^Enter a web address/,
  },
  {
    name: 'import-export',
    open: createOpener('Saved Lists', 'Import or export'),
    readyText: 'Export bookmarks',
  },
  {
    name: 'import-done',
    open: tools =>
      importFile(
        tools,
        '<DL><DT><A HREF="https://wiki.example/">Wiki</A><DT><A HREF="place:recent">Recent</A></DL>',
      ),
    readyText: '1 bookmark added',
  },
  {
    name: 'import-failed',
    open: tools => importFile(tools, 'Notes'),
    readyText: 'Couldn’t import',
  },
  { name: 'history-empty', open: createOpener('History'), readyText: 'No history yet' },
  { name: 'history', options: SAMPLE, open: createOpener('History'), readyText: 'Clear history' },
  {
    name: 'history-extreme',
    options: EXTREME,
    open: createOpener('History'),
    readyText: 'Clear history',
  },
  {
    name: 'history-no-match',
    options: SAMPLE,
    async open(tools) {
      await createOpener('History')(tools);
      await tools.page.getByRole('textbox', { name: 'Search history' }).fill('zebra');
    },
    readyText: 'No matches',
  },
  {
    name: 'clear-history',
    options: SAMPLE,
    open: createOpener('History', 'Clear history'),
    readyText: 'Clear history?',
  },
  { name: 'downloads-empty', open: createOpener('Downloads'), readyText: 'No downloads yet' },
  {
    name: 'downloads',
    options: { ...SAMPLE, url: 'https://files.example/' },
    async open({ user }) {
      await user.openLinkMenu(/Island maps/);
      await user.tapButton('Download file');
    },
    readyText: /In progress · .* MB of/,
  },
  {
    name: 'downloads-extreme',
    options: EXTREME,
    open: createOpener('Downloads'),
    readyText: /^3 files/,
  },
  { name: 'settings', open: createOpener('Settings'), readyText: /^Rules \d/ },
  {
    name: 'settings-no-rules',
    options: { offline: true },
    open: createOpener('Settings'),
    readyText: 'Rules not yet downloaded',
  },
  { name: 'settings-sync-on', open: turnSyncOn, readyText: /^Up to date/ },
  {
    name: 'settings-sync-signed-out',
    options: { icloud: 'unavailable' },
    open: turnSyncOn,
    readyText: /^Not signed in/,
  },
  {
    name: 'settings-sync-full',
    options: { ...SAMPLE, icloud: 'full' },
    open: turnSyncOn,
    readyText: /^iCloud is full/,
  },
  {
    name: 'delete-icloud-data',
    async open(tools) {
      await turnSyncOn(tools);
      await tools.user.tapButton('Delete iCloud data');
    },
    readyText: 'Delete iCloud data?',
  },
  { name: 'search-engine', open: createOpener('Settings', /^Search engine/), readyText: 'Bing' },
  {
    name: 'site-settings-empty',
    open: createOpener('Settings', 'Site settings'),
    readyText: 'No sites changed',
  },
  {
    name: 'site-settings',
    options: SAMPLE,
    async open(tools) {
      await tools.user.waitForPage('news.example');
      await tools.user.openMagicMenu();
      await tools.touch.tap(tools.page.getByRole('switch', { name: 'Desktop' }));
      await createOpener('Settings', /^Site settings/)(tools);
    },
    readyText: 'Desktop site',
  },
  {
    name: 'gesture-guide',
    open: createOpener('Settings', 'Gesture guide'),
    readyText: 'Everything under one thumb',
  },
  {
    name: 'about-privacy',
    open: createOpener('Settings', 'About privacy'),
    readyText: 'We collect nothing',
  },
  {
    name: 'clear-website-data',
    open: createOpener('Settings', 'Clear website data'),
    readyText: 'Clear website data?',
  },
];
