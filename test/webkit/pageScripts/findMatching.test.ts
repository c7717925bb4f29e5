import { setUpFindDriver } from 'test/webkit/pageScripts/findDriver';

const page = setUpFindDriver();

test.each([
  [
    'skips text under display: none and in a script',
    '<p>ferry</p><div style="display:none">ferry <b>ferry</b></div><script>"ferry"</script>',
    'ferry',
    '1 of 1',
  ],
  ['matches across inline elements', 'time<wbr>Zone and time<b>Zone</b>', 'timezone', '1 of 2'],
  ['does not match across blocks', '<p>time</p><p>zone</p>', 'timezone', 'No matches'],
  ['does not match across cells', '<table><td>time <td>zone</table>', 'time zone', 'No matches'],
  ['matches around a hidden element', 'time<i hidden>x</i>zone', 'timezone', '1 of 1'],
  [
    'counts the visible child of an invisible element',
    '<p style="visibility:hidden">ferry <b style="visibility:visible">ferry</b></p>',
    'ferry',
    '1 of 1',
  ],
  [
    'counts only the summary of closed details',
    '<details><summary>ferry</summary>ferry<p>ferry</p></details>',
    'ferry',
    '1 of 1',
  ],
  [
    'skips fallback content and metadata',
    `<title>ferry</title><noscript>ferry</noscript><canvas>ferry</canvas><video>ferry</video>
     <template>ferry</template><svg><title>ferry</title></svg><!-- ferry --><p title="ferry"></p>`,
    'ferry',
    'No matches',
  ],
  ['skips hidden content', '<p style="content-visibility:hidden">ferry</p>', 'ferry', 'No matches'],
  ['ignores case beyond ASCII', 'ÉCOLE école Σοφός', 'École', '1 of 2'],
  ['keeps offsets after a letter whose lower case is longer', 'İİİ ferry', 'FERRY', '1 of 1'],
  [
    'treats source line breaks as spaces',
    'night\n   ferry, night&nbsp;ferry',
    'night ferry',
    '1 of 2',
  ],
  ['treats a line break element as a space', 'night<br>ferry', 'night ferry', '1 of 1'],
  ['ignores soft hyphens', 'time&shy;table', 'timetable', '1 of 1'],
  ['matches a curly apostrophe with a straight one', "it's it’s", 'it’s', '1 of 2'],
  ['treats pattern syntax as text', 'a.c abc (a|b)* [x-z]+ $1', '(a|b)* [x-z]+ $1', '1 of 1'],
  ['treats a full stop as text', 'a.c abc', 'a.c', '1 of 1'],
  ['matches an emoji', '⛴️ 🚢 🚣', '🚢', '1 of 1'],
  ['finds nothing for white space', 'night ferry', '  ', 'No matches'],
  [
    'searches open shadow roots and their slots once',
    '<div><template shadowrootmode="open">ferry fer<slot></slot></template>ry<b slot="x">ferry</b></div>',
    'ferry',
    '1 of 2',
  ],
])('%s', async (_title, html, query, expectedLabel) => {
  await page.loadPage(html);

  expect(await page.findText(query)).toBe(expectedLabel);
});

test('treats quotes, backslashes and a script end tag as text', async () => {
  const query = `"'\\\`\${x}</script>\\`;
  await page.loadPage(`<p>before ${query.replace('<', '&lt;')} after</p>`);

  await page.findText(query);

  expect(await page.getActiveText()).toBe(query);
});

test('highlights exactly the text of a match that spans elements', async () => {
  await page.loadPage('<p>İ the ti<b>me</b><i></i>Zone here</p>');

  await page.findText('timezone');

  expect(await page.getActiveText()).toBe('timeZone');
});

test('counts more matches than it paints', async () => {
  await page.loadPage('<p>ferry</p>'.repeat(3000));
  await page.findText('ferry');

  expect(await page.moveToMatch(-1)).toBe('3000 of 3000');
});
