import { setUpFindDriver } from 'test/webkit/pageScripts/findDriver';
import { waitUntil } from 'test/webkit/support/waitUntil';

const THREE_MATCHES = '<p id="a">news</p><p id="b">news</p><p id="c">news</p>';
const SPACER = '<div style="height:3000px"></div>';
const KEYBOARD_HEIGHT = 460;

const page = setUpFindDriver();

test('moves the highlight to the next match', async () => {
  await page.loadPage(THREE_MATCHES);
  await page.findText('news');

  expect([await page.moveToMatch(1), await page.getActiveParentId()]).toEqual(['2 of 3', 'b']);
});

test('wraps at both ends', async () => {
  await page.loadPage(THREE_MATCHES);
  await page.findText('news');

  expect([await page.moveToMatch(-1), await page.moveToMatch(1)]).toEqual(['3 of 3', '1 of 3']);
});

test('starts at the first match that is not above the screen', async () => {
  await page.loadPage(`<p>news</p>${SPACER}<p>news</p>${SPACER}`);
  await page.evaluate('scrollTo(0, 2800)');

  expect(await page.findText('news')).toBe('2 of 2');
});

test('keeps the active match when only the obscured height changes', async () => {
  await page.loadPage(THREE_MATCHES);
  await page.findText('news');
  await page.moveToMatch(1);

  expect(await page.findText('news', KEYBOARD_HEIGHT)).toBe('2 of 3');
});

test.each([
  ['behind the keyboard', `<p style="margin-top:600px">news</p>${SPACER}`],
  ['in the last line of the page', `${SPACER}<p>news</p>`],
  ['at the end of a page that does not scroll', '<p style="margin-top:700px">news</p>'],
  [
    'at the end of a body of fixed height',
    `<style>html, body { height: 100% }</style>${SPACER}<p>news</p>`,
  ],
  [
    'in a scrolling container',
    `<div style="height:700px;overflow:auto">${SPACER}<p>news</p>${SPACER}</div>`,
  ],
  ['to the side of the screen', `<p style="margin-left:2000px">news</p>${SPACER}`],
  [
    'on a page with smooth scrolling',
    `<style>html { scroll-behavior: smooth }</style>${SPACER}<p>news</p>${SPACER}`,
  ],
])('scrolls a match %s clear of the keyboard', async (_title, html) => {
  await page.loadPage(html);

  await page.findText('news', KEYBOARD_HEIGHT);

  expect(await page.isActiveMatchVisible(KEYBOARD_HEIGHT)).toBe(true);
});

test('makes no change to the DOM', async () => {
  await page.loadPage(`${SPACER}${THREE_MATCHES}<script>
    window.mutationCount = 0;
    addEventListener('load', () => new MutationObserver(() => window.mutationCount++).observe(
      document, { subtree: true, childList: true, attributes: true, characterData: true }));
  </script>`);

  await page.findText('news', KEYBOARD_HEIGHT);
  await page.moveToMatch(1);
  await page.sendCommand({ type: 'closeFind' });

  expect(await page.evaluate('mutationCount')).toBe(0);
});

test('removes its highlights and extra page height on close', async () => {
  const pageState = `[CSS.highlights.size, document.adoptedStyleSheets.length,
    document.documentElement.scrollHeight]`;
  await page.loadPage(`${SPACER}<p>news</p>`);
  const initialState = await page.evaluate(pageState);
  await page.findText('news', KEYBOARD_HEIGHT);

  await page.sendCommand({ type: 'closeFind' });

  expect(await page.evaluate(pageState)).toEqual(initialState);
});

test('applies its styles on a page with a strict content security policy', async () => {
  await page.loadPage(`${'<br>'.repeat(100)}<p>news</p>`, {
    'content-security-policy': "default-src 'none'; require-trusted-types-for 'script'",
  });

  await page.findText('news', KEYBOARD_HEIGHT);

  expect(await page.isActiveMatchVisible(KEYBOARD_HEIGHT)).toBe(true);
  expect(
    await page.evaluate(
      `getComputedStyle(document.querySelector('p'), '::highlight(pollex-active-match)').backgroundColor`,
    ),
  ).toBe('rgb(251, 146, 60)');
});

test('recounts and keeps the active match when the page inserts text before it', async () => {
  await page.loadPage(THREE_MATCHES);
  await page.findText('news');
  await page.moveToMatch(1);

  await page.evaluate(`document.body.prepend('more news')`);
  await waitUntil(() => page.getLabel() !== '2 of 3');

  expect([page.getLabel(), await page.getActiveParentId()]).toEqual(['3 of 4', 'b']);
});

test('selects a remaining match when the page removes the active one', async () => {
  await page.loadPage(THREE_MATCHES);
  await page.findText('news');
  await page.moveToMatch(-1);

  await page.evaluate(`document.getElementById('c').remove()`);
  await waitUntil(() => page.getLabel() !== '3 of 3');

  expect(page.getLabel()).toBe('2 of 2');
});

test('skips a match that the page hid just before a move', async () => {
  await page.loadPage(THREE_MATCHES);
  await page.findText('news');
  await page.evaluate(`document.getElementById('b').hidden = true`);

  await page.moveToMatch(1);

  expect(await page.getActiveParentId()).toBe('c');
});
