import { buildReaderDocument } from 'src/domain/reader/buildReaderDocument';
import { sanitizeArticleHtml } from 'src/domain/reader/sanitizeArticleHtml';
import { ARTICLE, READER_OPTIONS } from 'test/unit/reader/sampleArticle';

test.each([
  '<h2>Times</h2><p>A <em>late</em> <a href="https://a.example/?b=1&amp;c=2">boat</a><br></p>',
  '<pre><code>if (a &lt; b) {\n  run(&quot;&lt;script&gt;&quot;);\n}</code></pre>',
  '<ol start="3"><li lang="ar" dir="rtl">نص</li></ol>',
  '<table><tbody><tr><td colspan="2">a</td></tr></tbody></table>',
  '<figure><img src="https://a.example/b.png" alt="Boat"><figcaption>c</figcaption></figure>',
  '<math><msup><mi>x</mi><mn>2</mn></msup></math>',
])('keeps %j', html => {
  expect(sanitizeArticleHtml(html, true)).toBe(html);
});

test.each([
  ['a script', '<script>run("<p>")</script>a', 'a'],
  ['a style sheet', '<style>p { color: red }</style>a', 'a'],
  ['nested removed elements', '<svg><g><svg><text>b</text></svg>c</g></svg>a', 'a'],
  [
    'an event handler and a style',
    '<p onclick="run()" style="top:0" class="site">a</p>',
    '<p>a</p>',
  ],
  ['a javascript: link', '<a href="java&#115;cript:run()">a</a>', '<a>a</a>'],
  ['a link to another app', '<a href="sampleapp://open">a</a>', '<a>a</a>'],
  [
    'link attributes that send requests',
    '<a href="https://a.example/" ping="https://b.example/" referrerpolicy="unsafe-url" target="_blank" download>a</a>',
    '<a href="https://a.example/">a</a>',
  ],
  ['a meta refresh', '<meta http-equiv="refresh" content="0;url=https://b.example/">a', 'a'],
  ['a base address', '<base href="https://b.example/">a', 'a'],
  ['a resource hint', '<link rel="preconnect" href="https://b.example/">a', 'a'],
  ['a form', '<form action="https://b.example/">a<input><button>Send</button></form>', 'a'],
  ['end tags of the reader itself', '</article></main></body>a', 'a'],
  ['a comment', '<!-- <script> -->a', 'a'],
])('removes %s', (_title, html, expectedHtml) => {
  expect(sanitizeArticleHtml(html, true)).toBe(expectedHtml);
});

test('keeps a quotation mark inside its attribute', () => {
  expect(sanitizeArticleHtml(`<p title='" onclick="run()'>a</p>`, true)).toBe(
    '<p title="&quot; onclick=&quot;run()">a</p>',
  );
});

test('omits images and their policy when they are not allowed', () => {
  const article = { ...ARTICLE, html: '<img src="https://a.example/b.png">' };

  const html = buildReaderDocument(article, { ...READER_OPTIONS, allowsImages: false });

  expect(html).not.toMatch(/<img|img-src/);
});

test('forbids every source by default and sends no referrer', () => {
  const html = buildReaderDocument(ARTICLE, READER_OPTIONS);

  expect(html).toContain(`content="default-src 'none'; base-uri 'none'; form-action 'none';`);
  expect(html).toContain('<meta name="referrer" content="no-referrer">');
});

test.each(['title', 'byline', 'language', 'host'])('keeps the %s as text', field => {
  const article = { ...ARTICLE, [field]: '"></title><marker>' };

  expect(buildReaderDocument(article, READER_OPTIONS)).not.toContain('<marker>');
});

test('shows the notice and the reading time', () => {
  const html = buildReaderDocument(ARTICLE, { ...READER_OPTIONS, notice: 'Offline <copy>' });

  expect(html).toMatch(/Offline &lt;copy&gt;[^]*4 min read/);
});

test('follows the theme and the text scale', () => {
  const colors = { ...READER_OPTIONS.colors, background: '#0A0E1A' };

  const html = buildReaderDocument(ARTICLE, {
    ...READER_OPTIONS,
    colors,
    isDark: true,
    textScale: 2,
  });

  expect(html).toMatch(/color-scheme: dark;[^]*background: #0A0E1A;[^]*font: 38\.0px/);
});
