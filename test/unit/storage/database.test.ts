import { createStores } from 'src/store/createStores';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  hasNewerFormat,
} from 'src/store/persistence/formatVersion';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { createUrls, launchStores } from 'test/support/launchStores';

const [FIRST_URL, SECOND_URL, THIRD_URL] = createUrls(3);

jest.useFakeTimers({ advanceTimers: true });

async function relaunchWithDamagedTab(damagedValue: string) {
  const app = await launchStores();
  const [, tabId] = app.openTabs(FIRST_URL, SECOND_URL, THIRD_URL);
  app.storage.openStorage('browser').set(`tab/${tabId}`, damagedValue);
  return { ...(await launchStores(app.storage)), tabId };
}

test.each([
  ['truncated JSON', '{"id":"a","url":"https://si'],
  ['a field of the wrong type', '{"id":7}'],
  ['null', 'null'],
])('a record that holds %s costs only that record', async (_kind, damagedValue) => {
  const app = await relaunchWithDamagedTab(damagedValue);

  expect(app.getTabUrls()).toEqual([FIRST_URL, THIRD_URL]);
});

test('a damaged record is kept under a quarantine key', async () => {
  const { storage, tabId } = await relaunchWithDamagedTab('{"id"');

  expect(storage.openStorage('browser').getString(`quarantine:tab/${tabId}`)).toBe('{"id"');
});

test('a failed write is shown to the user', async () => {
  const app = await launchStores();
  app.storage.isFull = true;

  app.tabs.getState().openBlankTab();

  expect(app.getToast()).toMatchObject({ isError: true, message: expect.stringMatching(/save/) });
});

test('a tab that failed to save is saved with the next change', async () => {
  const app = await launchStores();
  app.storage.isFull = true;
  app.visitUrl(FIRST_URL);
  app.storage.isFull = false;

  app.tabs.getState().openBlankTab();

  expect((await launchStores(app.storage)).getTabUrls()).toEqual([FIRST_URL, '']);
});

test.each([
  [FORMAT_VERSION, false],
  [FORMAT_VERSION + 1, true],
])('format %d is newer than this app: %s', async (version, isNewer) => {
  const { storage } = await launchStores();

  storage.openStorage('browser').set(FORMAT_VERSION_KEY, String(version));

  expect(hasNewerFormat(storage.openStorage)).toBe(isNewer);
});

test('creating the stores opens only the browser area', () => {
  const services = createFakeServices();

  createStores(services).favicons.getState().getFavicon('news.example');

  expect([...services.storage.valuesByArea.keys()]).toEqual(['browser']);
});
