import fc from 'fast-check';
import path from 'node:path';
import {
  getUniqueFileName,
  getUrlFileName,
  sanitizeFileName,
} from 'src/domain/downloads/fileNames';
import { createDownloadHarness } from 'test/unit/downloads/downloadHarness';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };
const NAME_PARTS = ['.', '..', '/', '\\', ' ', '\0', '\u202e', '\ud83d', 'a', 'A', 'é', 'e\u0301'];
const suggestedName = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 300 }),
  fc.string({
    unit: fc.constantFrom(...NAME_PARTS, '.pdf', ' (2)', '😀'.repeat(70)),
    maxLength: 5,
  }),
);

test.each([
  ['photo\u202Egpj.zip', 'photogpj.zip'],
  ['a\u2066b\u200fc\u061c\n\0\u0085.txt', 'abc.txt'],
  ['march travel costs.xls', 'march travel costs.xls'],
  ['100% + more%20.pdf', '100% + more%20.pdf'],
  ['../../Library/settings.json', 'settings.json'],
  ['C:\\Users\\isla\\notes.txt', 'notes.txt'],
  ['. \u202e.profile', 'profile'],
  ['a\udc00b\ud83d.txt', 'ab.txt'],
  ['..', 'download'],
  ['', 'download'],
  ['отчёт 👩‍💻.pdf', 'отчёт 👩‍💻.pdf'],
])('reduces the suggested name %j to %j', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

test('shortens a name to 255 bytes at a character boundary and keeps its extension', () => {
  expect(sanitizeFileName(`${'😀'.repeat(100)}.pdf`)).toBe(`${'😀'.repeat(62)}.pdf`);
});

test.each([
  ['name.pdf', [], 'name.pdf'],
  ['name.pdf', ['name.pdf'], 'name (2).pdf'],
  ['name.pdf', ['name.pdf', 'name (2).pdf'], 'name (3).pdf'],
  ['Name.PDF', ['name.pdf'], 'Name (2).PDF'],
  ['café.pdf', ['cafe\u0301.pdf'], 'café (2).pdf'],
  ['README', ['README'], 'README (2)'],
  ['source.tar.gz', ['source.tar.gz'], 'source (2).tar.gz'],
  [`${'a'.repeat(251)}.pdf`, [`${'a'.repeat(251)}.pdf`], `${'a'.repeat(247)} (2).pdf`],
])('names %j beside %j as %j', (name, existingNames, expectedName) => {
  expect(getUniqueFileName(name, existingNames)).toBe(expectedName);
});

test.each([
  ['https://files.example/a/march%20costs.xls?v=2', 'march costs.xls'],
  ['https://files.example/100%.pdf', '100%.pdf'],
  ['https://files.example/', 'download'],
])('names %s as %j until the response arrives', (url, expectedName) => {
  expect(getUrlFileName(url)).toBe(expectedName);
});

test('no suggested name escapes the documents directory or overwrites a file', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(suggestedName, { minLength: 1, maxLength: 4 }), async names => {
      const app = createDownloadHarness();
      const { fileSystem } = app.services;
      const repeatedNames = [...names, ...names.map(name => name.toUpperCase())];

      for (const [index, suggestedFileName] of repeatedNames.entries()) {
        await app.completeDownload({ suggestedFileName }, `file ${index}`);
      }

      const paths = app.getFilePaths();
      const foldedPaths = paths.map(filePath => filePath.normalize().toLowerCase());
      expect(new Set(foldedPaths).size).toBe(repeatedNames.length);
      for (const [index, filePath] of paths.entries()) {
        expect(path.dirname(path.resolve(filePath))).toBe(fileSystem.documentsDirectory);
        expect(path.basename(filePath)).toMatch(/^[^.]/);
        expect(Buffer.byteLength(path.basename(filePath))).toBeLessThanOrEqual(255);
        expect(await fileSystem.readTextFile(filePath)).toBe(`file ${index}`);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
