import { ARTICLE_SCRIPT_SOURCE } from 'src/pageScripts/generated/sources';
import { setUpPageDriver } from 'test/webkit/pageScripts/pageDriver';

const PARAGRAPH = `<p>${'The overnight crossing is back, and the timetable suits the islands. '.repeat(8)}</p>`;
const ARTICLE_PAGE = `<html lang="en-GB"><title>Night ferries return to the islands</title>
  <meta name="author" content="Isla Munro"><meta property="og:site_name" content="The Coast Report">
  <nav><a href="/">Subscribe today</a></nav>
  <article>${PARAGRAPH.repeat(5)}<p>See the <a href="../times">times</a> <img src="map.png"></p></article>`;

const page = setUpPageDriver();

const sendArticleCommand = (type: 'checkArticle' | 'extractArticle') =>
  page.sendCommand({ type, requestId: 'request' }, ARTICLE_SCRIPT_SOURCE);

async function extractContent() {
  const answer = await sendArticleCommand('extractArticle');
  return answer?.type === 'articleExtracted' ? answer.content : undefined;
}

test('recognises an article', async () => {
  await page.loadPage(ARTICLE_PAGE);

  expect(await sendArticleCommand('checkArticle')).toMatchObject({ isArticle: true });
});

test('does not recognise a sign-in form as an article', async () => {
  await page.loadPage('<h1>Sign in</h1><form><p>Email <input></p></form>');

  expect(await sendArticleCommand('checkArticle')).toMatchObject({ isArticle: false });
  expect(await extractContent()).toBeNull();
});

test('extracts the title, author, site, language and length', async () => {
  await page.loadPage(ARTICLE_PAGE);

  expect(await extractContent()).toMatchObject({
    title: 'Night ferries return to the islands',
    byline: 'Isla Munro',
    siteName: 'The Coast Report',
    language: 'en-GB',
    wordCount: 443,
  });
});

test('leaves out the navigation', async () => {
  await page.loadPage(ARTICLE_PAGE);

  expect((await extractContent())?.html).toEqual(expect.not.stringContaining('Subscribe'));
});

test('makes link and image addresses absolute', async () => {
  await page.loadPage(ARTICLE_PAGE);

  expect((await extractContent())?.html).toContain(
    '<a href="https://news.example/times">times</a> <img src="https://news.example/2027/map.png">',
  );
});

test('leaves the page unchanged', async () => {
  await page.loadPage(ARTICLE_PAGE);
  const initialHtml = await page.evaluate('document.documentElement.outerHTML');

  await extractContent();

  expect(await page.evaluate('document.documentElement.outerHTML')).toBe(initialHtml);
});

test('answers once after several injections', async () => {
  await page.loadPage(ARTICLE_PAGE);
  await sendArticleCommand('checkArticle');

  await extractContent();
  await page.evaluate('null');

  expect(page.getWebKit().messages).toHaveLength(1);
});

test('extracts from a page with a strict content security policy', async () => {
  await page.loadPage(ARTICLE_PAGE, { 'content-security-policy': "default-src 'none'" });

  expect((await extractContent())?.html).toContain('overnight crossing');
});

test('refuses an article above 5 MB', async () => {
  await page.loadPage(`<article>${PARAGRAPH.repeat(5)}<p>${'crossing '.repeat(600_000)}</article>`);

  expect(await extractContent()).toBeNull();
});
