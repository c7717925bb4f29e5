import { launchHistory } from 'test/unit/history/launchHistory';

const HOUR_MS = 3_600_000;
const OLD_URL = 'https://example.com/old';
const RECENT_URL = 'https://example.com/recent';

async function launchWithVisits() {
  const app = await launchHistory();
  app.visitUrl(OLD_URL);
  app.clock.time += 2 * HOUR_MS;
  app.visitUrl(RECENT_URL);
  return app;
}

test('clearing the last hour keeps older entries', async () => {
  const app = await launchWithVisits();

  await app.getState().clearHistory('lastHour');

  expect(app.getUrls()).toEqual([OLD_URL]);
});

test('clearing all erases every address, quarantined records and deleted bytes', async () => {
  const app = await launchWithVisits();
  app.services.openStorage('history').set('entry/broken', `{"url":"${OLD_URL}"`);
  const relaunchedApp = await launchHistory(app.services);

  await relaunchedApp.getState().clearHistory('all');

  expect(app.services.storage.serializeContents()).not.toContain('example.com');
  expect(app.services.storage.erasedAreas).toEqual(['history']);
});

test('reports the cleared range to subscribers', async () => {
  const app = await launchWithVisits();
  const listener = jest.fn();
  app.getState().subscribeToClears(listener);

  await app.getState().clearHistory('lastHour');

  expect(listener.mock.calls).toEqual([
    [{ startTime: app.clock.time - HOUR_MS, endTime: app.clock.time }],
  ]);
});

test('clears entries that are dated in the future', async () => {
  const app = await launchWithVisits();
  app.clock.time -= HOUR_MS;

  await app.getState().clearHistory('all');

  expect(app.getUrls()).toEqual([]);
});

test('keeps a visit made after a clear when the clock was set back', async () => {
  const app = await launchWithVisits();
  await app.getState().clearHistory('all');
  app.clock.time -= HOUR_MS;
  app.visitUrl(RECENT_URL);

  const relaunchedApp = await launchHistory(app.services);

  expect(relaunchedApp.getUrls()).toEqual([RECENT_URL]);
});

test('Undo of an earlier delete restores nothing that was cleared', async () => {
  const app = await launchWithVisits();
  app.getState().deleteEntry(app.getState().entries[0]?.id ?? '');
  await app.getState().clearHistory('all');

  app.getToast()?.action?.onPress();

  expect(app.getUrls()).toEqual([]);
});

test('completes an interrupted clear at the next launch', async () => {
  const app = await launchWithVisits();
  const endTime = app.clock.time;
  app.getState().clearCollection.putRecord({
    id: 'clear',
    updatedAt: endTime,
    deleted: false,
    startTime: 0,
    endTime,
  });

  const relaunchedApp = await launchHistory(app.services);

  expect(relaunchedApp.getUrls()).toEqual([]);
});

test('reports a failure to erase deleted bytes', async () => {
  const app = await launchWithVisits();
  app.services.openStorage('history').eraseDeletedValues = () => Promise.reject(new Error('EIO'));

  await app.getState().clearHistory('all');

  expect(app.getToast()?.isError).toBe(true);
});

test('a remote clear removes the local entries in its range', async () => {
  const app = await launchWithVisits();
  const otherApp = await launchWithVisits();
  await otherApp.getState().clearHistory('lastHour');

  await app.getState().applyRemoteClears(otherApp.getState().clearCollection.getItems());

  expect(app.getUrls()).toEqual([OLD_URL]);
});

test('rejects remote entries in a range that was cleared', async () => {
  const app = await launchWithVisits();
  const otherApp = await launchWithVisits();
  await app.getState().clearHistory('all');

  await app
    .getState()
    .entryCollection.applyRemoteRecords(otherApp.getState().entryCollection.getRecords());

  expect(app.getUrls()).toEqual([]);
});
