import { setUpPageDriver } from 'test/webkit/pageScripts/pageDriver';

const page = setUpPageDriver();

test('starts no timer for a press that the page synthesises', async () => {
  await page.loadPage(`<a href="/file.pdf">File</a><script>
    window.timerCount = 0;
    window.setTimeout = () => window.timerCount++;
    document.links[0].dispatchEvent(new PointerEvent('pointerdown', { bubbles: true, isPrimary: true }));
  </script>`);

  expect(await page.evaluate('timerCount')).toBe(0);
});

test('disables the drag of a link, which would compete with the press', async () => {
  await page.loadPage('<a href="/file.pdf">File</a>', {
    'content-security-policy': "default-src 'none'",
  });

  expect(await page.evaluate('getComputedStyle(document.links[0]).webkitUserDrag')).toBe('none');
});
