import { parsePageMessage } from 'src/domain/pageMessages/pageMessage';
import { ARTICLE_SCRIPT_SOURCE } from 'src/pageScripts/generated/sources';
import { createPageHarness } from 'test/unit/pageFeatures/pageHarness';
import { ARTICLE } from 'test/unit/reader/sampleArticle';

const ANSWER = { type: 'articleChecked', isArticle: true };

const createLinkData = (text: string) => JSON.stringify({ type: 'linkLongPressed', url: '', text });
const createArticleData = (length: number) =>
  JSON.stringify({
    type: 'articleExtracted',
    requestId: 'request',
    content: { ...ARTICLE, html: 'a'.repeat(length) },
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['text that is not JSON', '{'],
  ['null', 'null'],
  ['an unknown type', '{"type":"navigate","url":"https://other.example/"}'],
  ['a field of the wrong type', '{"type":"linkLongPressed","url":1,"text":""}'],
  [
    'an index beyond the match count',
    '{"type":"findResultChanged","requestId":"a","activeIndex":3,"matchCount":3}',
  ],
  ['a message above 64 KB', createLinkData('a'.repeat(64 * 1024))],
  ['a short message of more than 64 KB in UTF-8', createLinkData('語'.repeat(30_000))],
  ['an article above 5 MB', createArticleData(5 * 1024 * 1024)],
])('rejects %s', (_title, data) => {
  expect(parsePageMessage(data, true)).toBeNull();
});

test('accepts a large article only while one is expected', () => {
  const data = createArticleData(5_000_000);

  expect(parsePageMessage(data, true)?.type).toBe('articleExtracted');
  expect(parsePageMessage(data, false)).toBeNull();
});

test.each([
  ['getFaviconUrl', false],
  ['checkArticle', true],
  ['extractArticle', true],
] as const)('%s injects Readability: %s', (type, expected) => {
  const app = createPageHarness();

  void app.channel.requestAnswer(app.getActiveTabId(), type);

  const [, source] = app.services.pageEngine.getCalls('runScript')[0];
  expect(String(source).includes(ARTICLE_SCRIPT_SOURCE)).toBe(expected);
});

test('resolves a request with its answer', async () => {
  const app = createPageHarness();
  const answer = app.channel.requestAnswer(app.getActiveTabId(), 'checkArticle');

  await app.postAnswer(ANSWER);

  expect(await answer).toMatchObject(ANSWER);
});

test('times out when only another tab, or a frame without the request id, answers', async () => {
  const app = createPageHarness();
  const answer = app.channel.requestAnswer(app.getActiveTabId(), 'checkArticle');

  await app.postAnswer(ANSWER, 'other-tab');
  await app.postAnswer({ ...ANSWER, requestId: 'guess' });
  jest.runAllTimers();

  expect(await answer).toBeNull();
});

test('resolves to null when the tab commits another document', async () => {
  const app = createPageHarness();
  const answer = app.channel.requestAnswer(app.getActiveTabId(), 'checkArticle');

  app.loadPage('https://other.example/');
  await app.postAnswer(ANSWER);

  expect(await answer).toBeNull();
});
