import { formatByteCount } from 'src/domain/downloads/formatByteCount';
import { isFileMimeType } from 'src/domain/downloads/isFileMimeType';
import { isFileUrl } from 'src/domain/downloads/isFileUrl';

test.each([
  ['https://files.example/report.PDF?v=2#page=3', true],
  ['https://files.example/source.tar.gz', true],
  ['https://files.example/report.html', false],
  ['https://files.example/view?file=report.pdf', false],
  ['https://files.example/report.pdf/comments', false],
  ['https://example.zip', false],
  ['not a url.pdf', false],
])('isFileUrl(%j) is %s', (url, expected) => {
  expect(isFileUrl(url)).toBe(expected);
});

test.each([
  ['application/pdf', true],
  ['image/png', true],
  ['text/csv', true],
  ['Text/HTML; charset=utf-8', false],
  ['application/xhtml+xml', false],
  ['', false],
])('isFileMimeType(%j) is %s', (mimeType, expected) => {
  expect(isFileMimeType(mimeType)).toBe(expected);
});

test.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [999, '999 bytes'],
  [48_400, '48 KB'],
  [999_999, '1 MB'],
  [4_940_000, '4.9 MB'],
  [312_400_000, '312 MB'],
  [1_250_000_000, '1.3 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
