import { setUpPageDriver } from 'test/webkit/pageScripts/pageDriver';

const page = setUpPageDriver();

test.each([
  ['resolves a relative address', '<link rel="Shortcut Icon" href="a.ico">', '/2027/a.ico'],
  [
    'prefers a bitmap to SVG',
    '<link rel="icon" href="/a.svg?v=2"><link rel="icon" type="image/svg+xml" href="/b"><link rel="icon" href="/c.png">',
    '/c.png',
  ],
  [
    'prefers the size nearest to a tile',
    '<link rel="icon" sizes="16x16" href="/a.png"><link rel="icon" sizes="1024x1024" href="/b.png"><link rel="apple-touch-icon" href="/c.png">',
    '/c.png',
  ],
  [
    'reports none when no icon is usable',
    '<link rel="mask-icon" href="/a.png"><link rel="icon" href="data:,"><link rel="icon">',
    null,
  ],
])('%s', async (_title, html, expectedPath) => {
  await page.loadPage(html);

  expect(await page.sendCommand({ type: 'getFaviconUrl', requestId: 'request' })).toEqual({
    type: 'faviconUrlFound',
    requestId: 'request',
    url: expectedPath && `https://news.example${expectedPath}`,
  });
});
