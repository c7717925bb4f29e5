import { parseBookmarkFile } from 'src/domain/bookmarks/parseBookmarkFile';

const DOCTYPE = '<!DOCTYPE NETSCAPE-Bookmark-file-1>\n';
const LINK = '<DT><A HREF="https://example.com/">Example</A>\n';
const NESTED_EXPORT = `${DOCTYPE}<TITLE>Bookmarks</TITLE>
<DT><H3 FOLDED>Travel</H3>
<DL><p>
  <DT><H3>Trains</H3>
  <DL><p>
    <DT><A HREF="https://rail.example/">Rail</A>
  </DL><p>
</DL><p>
<DT><H3 FOLDED id="com.apple.ReadingList">Leseliste</H3>
<DL><p>
  <DT><A HREF="https://news.example/essay">Essay</A>
</DL><p>
<DT><A HREF="http://shop.example/">Shop</A>
`;

function parseLinks(body: string) {
  return parseBookmarkFile(DOCTYPE + body).links;
}

test.each([
  ['as saved', NESTED_EXPORT],
  ['with CRLF line ends', NESTED_EXPORT.replace(/\n/g, '\r\n')],
  ['with a BOM', `\ufeff${NESTED_EXPORT}`],
  ['with lower-case tags', NESTED_EXPORT.replace(/<\/?\w+|HREF/g, text => text.toLowerCase())],
  ['with single quotes', NESTED_EXPORT.replace(/"/g, "'")],
  ['on one line', NESTED_EXPORT.replace(/\n/g, '')],
  ['without a doctype', NESTED_EXPORT.replace(DOCTYPE, '')],
  ['without closing link tags', NESTED_EXPORT.replace(/<\/A>/g, '')],
])('flattens folders and reads the Reading List %s', (_description, html) => {
  expect(parseBookmarkFile(html).links).toMatchObject([
    { url: 'https://rail.example/', title: 'Rail', kind: 'favorite' },
    { url: 'https://news.example/essay', title: 'Essay', kind: 'readLater' },
    { url: 'http://shop.example/', title: 'Shop', kind: 'favorite' },
  ]);
});

test('treats a folder that is only named Reading List as favourites', () => {
  expect(parseLinks(`<DT><H3>Reading List</H3><DL>${LINK}</DL>`)).toMatchObject([
    { kind: 'favorite' },
  ]);
});

test('counts links that cannot be saved as skipped', () => {
  const urls = [
    'javascript:alert(1)',
    'place:sort=8',
    'file:///a',
    '/relative',
    'https://',
    `https://example.com/${'a'.repeat(16 * 1024)}`,
  ];
  const body = urls.map(url => `<DT><A HREF="${url}">Skipped</A>`).join('') + LINK;

  expect(parseBookmarkFile(DOCTYPE + body)).toMatchObject({
    links: [{ title: 'Example' }],
    skippedCount: 6,
  });
});

test('serialises and cleans addresses', () => {
  expect(
    parseLinks('<DT><A HREF=" HTTPS://ann:pw@Bücher.example/a b?utm_source=x">A</A>'),
  ).toMatchObject([{ url: 'https://xn--bcher-kva.example/a%20b', host: 'xn--bcher-kva.example' }]);
});

test('decodes entities but not a parameter that is named like one', () => {
  expect(
    parseLinks('<DT><A HREF="https://a.example/?a=1&amp;b=2&copy=3">Q&amp;A &#x1F389;</A>'),
  ).toMatchObject([{ url: 'https://a.example/?a=1&b=2&copy=3', title: 'Q&A 🎉' }]);
});

test('leaves a description out of the title', () => {
  expect(parseLinks(`${LINK}<DD>A description`)).toMatchObject([{ title: 'Example' }]);
});

test('ignores a link in a comment', () => {
  expect(parseLinks(`<!-- ${LINK} -->`)).toEqual([]);
});

test.each([
  ['1700000000', 1_700_000_000_000],
  ['1700000000000', 1_700_000_000_000],
  ['1700000000000000', 1_700_000_000_000],
  ['0', null],
  ['yesterday', null],
])('reads ADD_DATE=%s as %s', (addDate, addedAt) => {
  expect(parseLinks(`<DT><A HREF="https://a.example/" ADD_DATE="${addDate}">A</A>`)).toMatchObject([
    { addedAt },
  ]);
});

test('reads tags and entities that cross a chunk boundary', () => {
  const links = parseLinks(
    '<DT><A HREF="https://a.example/?a&amp;b">🎉 &quot;Aa&eacute;</A>\n'.repeat(9000),
  );

  expect(links).toHaveLength(9000);
  expect(new Set(links.map(link => link.url + link.title))).toEqual(
    new Set(['https://a.example/?a&b🎉 "Aaé']),
  );
});

test.each([
  ['a web page with links', `<!DOCTYPE html><dl>${LINK}</dl>`],
  ['a fragment with links', '<p><a href="https://example.com/">Example</a></p>'],
  ['a JSON backup', '{"children":[{"uri":"https://example.com/"}]}'],
])('rejects %s', (_description, html) => {
  expect(() => parseBookmarkFile(html)).toThrow(
    expect.objectContaining({ reason: 'notBookmarks' }),
  );
});

test.each(['&reg_id=5', '&sect_id=2', '&not_found=1', '&times[]=1', '&copy'])(
  'keeps the unescaped parameter %s in a URL',
  parameter => {
    const url = `https://example.com/?a=1${parameter}`;

    expect(parseBookmarkFile(`<DL><DT><A HREF="${url}">Page</A></DL>`).links).toMatchObject([
      { url },
    ]);
  },
);
