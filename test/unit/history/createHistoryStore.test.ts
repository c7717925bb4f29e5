import { DAY_MS } from 'src/domain/syncedRecord';
import { createStoreContext } from 'src/store/createStoreContext';
import { createHistoryStore } from 'src/store/history/createHistoryStore';
import { launchHistory } from 'test/unit/history/launchHistory';

const MINUTE_MS = 60_000;
const FIRST_URL = 'https://example.com/a';
const SECOND_URL = 'https://example.org/b';

test('counts a repeat visit at 30 minutes and moves its row to the top', async () => {
  const app = await launchHistory();
  app.visitUrl(FIRST_URL);
  app.clock.time += MINUTE_MS;
  app.visitUrl(SECOND_URL);
  app.clock.time += 29 * MINUTE_MS;

  app.visitUrl(FIRST_URL);

  expect(app.getState().entries).toMatchObject([
    { url: FIRST_URL, visitCount: 2, visitedAt: app.clock.time },
    { url: SECOND_URL, visitCount: 1 },
  ]);
});

test('adds a row for a repeat visit after 30 minutes', async () => {
  const app = await launchHistory();
  app.visitUrl(FIRST_URL);
  app.clock.time += 30 * MINUTE_MS + 1;

  app.visitUrl(FIRST_URL);

  expect(app.getUrls()).toEqual([FIRST_URL, FIRST_URL]);
});

test('writes one key for a visit', async () => {
  const app = await launchHistory();
  app.visitUrl(FIRST_URL);
  app.services.storage.writeCount = 0;

  app.visitUrl(SECOND_URL);

  expect(app.services.storage.writeCount).toBe(1);
});

test('stores no credentials or tracking parameters', async () => {
  const app = await launchHistory();

  app.visitUrl('https://ann:secret@example.com/a?utm_source=mail');

  expect(app.getUrls()).toEqual([FIRST_URL]);
});

test.each([
  ['a blank page', 'about:blank'],
  ['an address over 16 KB', FIRST_URL + 'a'.repeat(16 * 1024)],
])('does not record %s', async (_description, url) => {
  const app = await launchHistory();

  app.visitUrl(url);

  expect(app.getUrls()).toEqual([]);
});

test('merges a visit and its title from before the load with the stored row', async () => {
  const app = await launchHistory();
  app.visitUrl(FIRST_URL);
  const history = createHistoryStore(createStoreContext(app.services));

  history.getState().recordVisit({ url: FIRST_URL, title: '' });
  history.getState().updateVisitTitle(FIRST_URL, 'Later');
  await history.getState().loadHistory();

  expect(history.getState().entries).toMatchObject([{ visitCount: 2, title: 'Later' }]);
});

test('updates the title of a visit whose address had tracking parameters', async () => {
  const app = await launchHistory();
  app.visitUrl(`${FIRST_URL}?gclid=1`, '');

  app.getState().updateVisitTitle(`${FIRST_URL}?gclid=1`, 'Loaded');

  expect(app.getState().entries).toMatchObject([{ title: 'Loaded', visitCount: 1 }]);
});

test('keeps the title when a repeat visit has none yet', async () => {
  const app = await launchHistory();
  app.visitUrl(FIRST_URL, 'Known');

  app.visitUrl(FIRST_URL, '');

  expect(app.getState().entries).toMatchObject([{ title: 'Known' }]);
});

test('removes only entries older than 90 days at launch', async () => {
  const app = await launchHistory();
  app.visitUrl(FIRST_URL);
  app.clock.time += 1;
  app.visitUrl(SECOND_URL);
  app.clock.time += 90 * DAY_MS;

  const relaunchedApp = await launchHistory(app.services);

  expect(relaunchedApp.getUrls()).toEqual([SECOND_URL]);
  expect(app.services.storage.serializeContents()).not.toContain(FIRST_URL);
});

test('removes expired entries while the app keeps running', async () => {
  const app = await launchHistory();
  app.visitUrl(FIRST_URL);
  app.clock.time += 91 * DAY_MS;

  app.visitUrl(SECOND_URL);
  await new Promise(setImmediate);

  expect(app.getUrls()).toEqual([SECOND_URL]);
});

test('Undo restores a deleted entry', async () => {
  const app = await launchHistory();
  app.visitUrl(FIRST_URL);
  app.getState().deleteEntry(app.getState().entries[0]?.id ?? '');
  expect(app.getUrls()).toEqual([]);

  app.getToast()?.action?.onPress();

  expect(app.getUrls()).toEqual([FIRST_URL]);
});
