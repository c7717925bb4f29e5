import { createUrls, launchStores } from 'test/support/launchStores';

const [FIRST_URL, SECOND_URL] = createUrls(2);
const PRIVATE_URL = 'https://marker.example/';

jest.useFakeTimers({ advanceTimers: true });

async function launchWithPrivatePage() {
  const app = await launchStores();
  const normalTabIds = app.openTabs(FIRST_URL, SECOND_URL);
  app.tabs.getState().selectTab(normalTabIds[0]);
  app.tabs.getState().setPrivateMode(true);
  app.visitUrl(PRIVATE_URL, 'Marker');
  return { ...app, normalTabIds };
}

test('turning it off returns to the latest normal tab', async () => {
  const app = await launchWithPrivatePage();

  app.tabs.getState().setPrivateMode(false);

  expect(app.getActiveTab().url).toBe(FIRST_URL);
});

test('turning it on again selects the latest private tab', async () => {
  const app = await launchWithPrivatePage();
  app.tabs.getState().setPrivateMode(false);

  app.tabs.getState().setPrivateMode(true);

  expect(app.getActiveTab().url).toBe(PRIVATE_URL);
});

test('selecting a normal tab turns it off', async () => {
  const app = await launchWithPrivatePage();

  app.tabs.getState().selectTab(app.normalTabIds[1]);

  expect(app.settings.getState().privateMode).toBe(false);
});

test('the tab button stays within the mode', async () => {
  const app = await launchWithPrivatePage();

  app.tabs.getState().selectAdjacentTab(1);

  expect(app.getActiveTab().url).toBe(PRIVATE_URL);
});

test('closing the last private tab leaves a blank private tab', async () => {
  const app = await launchWithPrivatePage();

  app.tabs.getState().closeTab(app.getActiveTabId());

  expect(app.getActiveTab()).toMatchObject({ url: '', isPrivate: true });
});

test('closing the last private tab discards the private data store', async () => {
  const app = await launchWithPrivatePage();

  app.tabs.getState().closeTab(app.getActiveTabId());

  expect(app.engine.getCalls('resetPrivateDataStore')).toHaveLength(1);
});

test('closing one of two private tabs keeps the private data store', async () => {
  const app = await launchWithPrivatePage();

  app.tabs.getState().closeTab(app.tabs.getState().openBlankTab());

  expect(app.engine.getCalls('resetPrivateDataStore')).toEqual([]);
});

test('a closed private tab has no Undo', async () => {
  const app = await launchWithPrivatePage();

  app.tabs.getState().closeAllTabs();

  expect(app.getToast()).toBeNull();
});

test('a closed normal tab cannot be reopened from private mode', async () => {
  const app = await launchWithPrivatePage();
  app.tabs.getState().closeTab(app.normalTabIds[1]);

  app.tabs.getState().reopenClosedTab();

  expect(app.getToast().message).toBe('No closed tabs');
});

test('a relaunch opens a fresh blank private tab', async () => {
  const { storage } = await launchWithPrivatePage();

  const app = await launchStores(storage);

  expect(app.tabs.getState().tabs.filter(tab => tab.isPrivate)).toMatchObject([
    { id: app.getActiveTabId(), url: '' },
  ]);
});

test('a new window from a private tab is private', async () => {
  const app = await launchWithPrivatePage();

  app.pageController.openUrlInNewTab(SECOND_URL, { isPrivate: false });

  expect(app.getActiveTab().isPrivate).toBe(true);
});

test('closing the last private page discards the data store although a blank private tab remains', async () => {
  const app = await launchWithPrivatePage();
  const pageTabId = app.getActiveTabId();
  app.tabs.getState().openBlankTab();

  app.tabs.getState().closeTab(pageTabId);

  expect(app.engine.getCalls('resetPrivateDataStore')).toHaveLength(1);
});
