import { buildReaderDocument } from 'src/domain/reader/buildReaderDocument';
import { ARTICLE, READER_OPTIONS } from 'test/unit/reader/sampleArticle';
import { setUpPageDriver } from 'test/webkit/pageScripts/pageDriver';

const ACTIVE_HTML = `
  <script>window.hasRun = true</script>
  <img src="data:image/png," onerror="window.hasRun = true">
  <svg onload="window.hasRun = true"><a href="javascript:window.hasRun = true">a</a></svg>
  <p onclick="window.hasRun = true">b</p>
  <a href="javascript:window.hasRun = true">c</a><a href=" JaVa&#9;Script:window.hasRun = true">d</a>
  <iframe srcdoc="<script>parent.hasRun = true</script>"></iframe>
  <noscript><p title="</noscript><img src=x onerror='window.hasRun = true'>"></noscript>
  <math><mtext><table><mglyph><style><img src=x onerror="window.hasRun = true">`;
const REQUESTING_HTML = `
  <meta http-equiv="refresh" content="0; url=https://other.example/refresh">
  <link rel="prefetch" href="https://other.example/prefetch">
  <link rel="stylesheet" href="https://other.example/style">
  <p style="background: url(https://other.example/background)">text</p>
  <table background="https://other.example/table"><td>cell</table>
  <video poster="https://other.example/poster" src="https://other.example/video"></video>
  <object data="https://other.example/object"></object>
  <img src="https://news.example/photo.png">`;

const page = setUpPageDriver();

/** JavaScript stays on, unlike in the app, so these tests rely on the document alone. */
const loadReader = (html: string, options = {}) =>
  page
    .getWebKit()
    .loadHtml(buildReaderDocument({ ...ARTICLE, html }, { ...READER_OPTIONS, ...options }));

test('runs no script, event handler or javascript: link of the article', async () => {
  await loadReader(ACTIVE_HTML);

  await page.evaluate(`[...document.querySelectorAll('article *')].forEach(element =>
    element.dispatchEvent(new MouseEvent('click')))`);

  expect(await page.evaluate('[window.hasRun, document.links.length]')).toEqual([null, 0]);
});

test('requests only the images of the article', async () => {
  await loadReader(REQUESTING_HTML);

  expect(page.getWebKit().requestedUrls).toEqual(['https://news.example/photo.png']);
});

test('requests nothing when images are not allowed', async () => {
  await loadReader(REQUESTING_HTML, { allowsImages: false });

  expect(page.getWebKit().requestedUrls).toEqual([]);
});

test('does not scroll sideways with wide content at the largest text size', async () => {
  const longWord = 'w'.repeat(200);
  await loadReader(
    `<p>${longWord}</p><pre>${longWord}</pre><table><td>${longWord}</table><img width="3000" height="9" src="data:image/png,">`,
    { textScale: 3.571 },
  );

  expect(await page.evaluate('document.documentElement.scrollWidth <= innerWidth')).toBe(true);
});
