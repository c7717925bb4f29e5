import { expect, test, type Page } from '@playwright/test';
import { PAGE_SCRIPT_SOURCE } from 'src/pageScripts/generated/sources';

// The script ignores synthetic events, and only Chromium's driver can send trusted touches.

const LINK_POINT = { x: 100, y: 100 };
const LINK_MESSAGE = {
  type: 'linkLongPressed',
  url: 'https://files.example/a.pdf',
  text: 'Report',
};
const LINK_HTML = `<a href="${LINK_MESSAGE.url}" style="display:block;height:300px"><b>Report</b></a>`;

async function openPage(page: Page, bodyHtml = LINK_HTML) {
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);
  await page.setContent(`<meta name="viewport" content="width=device-width"><script>
    window.messages = [];
    window.clickCount = 0;
    window.ReactNativeWebView = { postMessage: data => messages.push(JSON.parse(data)) };
    ${PAGE_SCRIPT_SOURCE}
    addEventListener('click', event => { event.preventDefault(); clickCount += 1; });
  </script><body>${bodyHtml}`);
  const session = await page.context().newCDPSession(page);
  return {
    sendTouch: (
      type: 'touchStart' | 'touchMove' | 'touchEnd',
      ...touchPoints: (typeof LINK_POINT)[]
    ) => session.send('Input.dispatchTouchEvent', { type, touchPoints }),
    getMessages: () => page.evaluate('messages'),
    getClickCount: () => page.evaluate('clickCount'),
  };
}

test('reports a link at 400 ms, while the finger is down', async ({ page }) => {
  const { sendTouch, getMessages } = await openPage(page);
  await sendTouch('touchStart', LINK_POINT);

  await page.clock.runFor(399);
  expect(await getMessages()).toEqual([]);
  await page.clock.runFor(1);
  expect(await getMessages()).toEqual([LINK_MESSAGE]);
});

test('reports a link inside a shadow root', async ({ page }) => {
  const html = `<div><template shadowrootmode="open">${LINK_HTML}</template></div>`;
  const { sendTouch, getMessages } = await openPage(page, html);

  await sendTouch('touchStart', LINK_POINT);
  await page.clock.runFor(400);

  expect(await getMessages()).toEqual([LINK_MESSAGE]);
});

test('leaves a short tap to the page', async ({ page }) => {
  const { getMessages, getClickCount } = await openPage(page);

  await page.touchscreen.tap(LINK_POINT.x, LINK_POINT.y);
  await page.clock.runFor(400);

  expect([await getMessages(), await getClickCount()]).toEqual([[], 1]);
});

test('cancels the press when the finger moves', async ({ page }) => {
  const { sendTouch, getMessages } = await openPage(page);
  await sendTouch('touchStart', LINK_POINT);

  await sendTouch('touchMove', { ...LINK_POINT, y: LINK_POINT.y + 30 });
  await page.clock.runFor(400);

  expect(await getMessages()).toEqual([]);
});

test('cancels the press when a second finger touches', async ({ page }) => {
  const { sendTouch, getMessages } = await openPage(page);
  await sendTouch('touchStart', LINK_POINT);

  await sendTouch('touchStart', LINK_POINT, { x: 200, y: 200 });
  await page.clock.runFor(400);

  expect(await getMessages()).toEqual([]);
});

test('suppresses the click of a long press, but not the next click', async ({ page }) => {
  const { getClickCount } = await openPage(page);
  await page.mouse.move(LINK_POINT.x, LINK_POINT.y);
  await page.mouse.down();
  await page.clock.runFor(400);

  await page.mouse.up();
  expect(await getClickCount()).toBe(0);
  await page.mouse.click(LINK_POINT.x, LINK_POINT.y);
  expect(await getClickCount()).toBe(1);
});
