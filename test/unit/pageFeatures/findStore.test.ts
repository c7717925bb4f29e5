import { createFindStore } from 'src/store/pageFeatures/createFindStore';
import { createPageHarness } from 'test/unit/pageFeatures/pageHarness';

const RESULT = { activeIndex: 2, matchCount: 12 };
const ANSWER = { type: 'findResultChanged', ...RESULT };

async function startFind(query = 'news') {
  const app = createPageHarness();
  const find = createFindStore(app.channel);
  find.getState().findText(app.getActiveTabId(), query, 400);
  await app.postAnswer(ANSWER);
  return { app, find };
}

test('shows the result that the page reports', async () => {
  const { find } = await startFind();

  expect(find.getState().result).toEqual(RESULT);
});

test('passes quotes, backslashes and a script end tag to the page as text', async () => {
  const query = '"\'\\`</script>\u2028");throw 1;//';

  const { app } = await startFind(query);

  expect(app.getCommands()).toMatchObject([{ type: 'findText', query, obscuredHeight: 400 }]);
});

test('ignores a late result of the previous query', async () => {
  const { app, find } = await startFind();
  const [previousCommand] = app.getCommands();
  find.getState().findText(app.getActiveTabId(), 'newsr', 400);

  app.postMessage({ ...previousCommand, ...ANSWER, matchCount: 99 });

  expect(find.getState().result).toEqual(RESULT);
});

test('sends a move to the page', async () => {
  const { app, find } = await startFind();

  find.getState().moveToMatch(-1);

  expect(app.getCommands().at(-1)).toEqual({ type: 'moveToMatch', step: -1 });
});

test('an empty query removes the result and the highlights', async () => {
  const { app, find } = await startFind();

  find.getState().findText(app.getActiveTabId(), '', 400);

  expect([find.getState().result, app.getCommands().at(-1)]).toEqual([null, { type: 'closeFind' }]);
});

test('ignores a result that arrives after the close', async () => {
  const { app, find } = await startFind();
  find.getState().closeFind();

  await app.postAnswer(ANSWER);

  expect(find.getState().result).toBeNull();
});

test('closes the search of the previous tab', async () => {
  const { app, find } = await startFind();

  find.getState().findText('other-tab', 'news', 400);

  expect(app.services.pageEngine.getCalls('runScript')[1]).toEqual([
    app.getActiveTabId(),
    expect.stringContaining('closeFind'),
  ]);
});

test('searches the new document after a navigation', async () => {
  const { app, find } = await startFind();

  app.loadPage('https://news.example/next');

  expect(find.getState().result).toBeNull();
  expect(app.getCommands()).toMatchObject([{ query: 'news' }, { query: 'news' }]);
});
