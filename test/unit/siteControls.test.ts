import { launchStores } from 'test/support/launchStores';

jest.useFakeTimers({ advanceTimers: true });

const getExceptions = app => app.engine.getCalls('setSiteExceptions').at(-1)[0];

function allowAds(app, host: string, isPrivate = false) {
  app.siteControls.getState().updateSiteControls(host, isPrivate, { isAdBlockOff: true });
}

test('a choice covers the registrable domain, also after a relaunch', async () => {
  const app = await launchStores();

  allowAds(app, 'www.shop.co.uk');

  expect(getExceptions(await launchStores(app.storage)).normal.adBlockOffSites).toEqual([
    'shop.co.uk',
  ]);
});

test('a choice on a shared hosting domain covers that site alone', async () => {
  const app = await launchStores();

  allowAds(app, 'project.github.io');

  expect(getExceptions(app).normal.adBlockOffSites).toEqual(['project.github.io']);
});

test('a site that returns to the defaults leaves storage', async () => {
  const app = await launchStores();
  allowAds(app, 'shop.example');

  app.siteControls.getState().updateSiteControls('shop.example', false, { isAdBlockOff: false });

  expect(app.storage.serializeContents()).not.toContain('shop.example');
});

test('a private choice applies to private tabs only', async () => {
  const app = await launchStores();

  allowAds(app, 'shop.example', true);

  expect(getExceptions(app)).toMatchObject({
    normal: { adBlockOffSites: [] },
    private: { adBlockOffSites: ['shop.example'] },
  });
});

test('a private choice is not stored', async () => {
  const app = await launchStores();

  allowAds(app, 'shop.example', true);

  expect(app.storage.serializeContents()).not.toContain('shop.example');
});

test('a private choice ends with the last private tab', async () => {
  const app = await launchStores();
  app.tabs.getState().setPrivateMode(true);
  allowAds(app, 'shop.example', true);

  app.tabs.getState().closeAllTabs();

  expect(getExceptions(app).private.adBlockOffSites).toEqual([]);
});

test('Undo restores a site that was reset', async () => {
  const app = await launchStores();
  allowAds(app, 'shop.example');
  app.siteControls.getState().resetSites(['shop.example']);

  app.getToast().action.onPress();

  expect(getExceptions(app).normal.adBlockOffSites).toEqual(['shop.example']);
});
