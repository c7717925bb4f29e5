import { isNewerVersion } from 'src/domain/blocking/ruleSet';

test.each([
  ['2027.01.10', '2027.01.9', true],
  ['2027.01.9', '2027.01.10', false],
  ['2027.02.1', '2027.01.10', true],
  ['2027.01.1', '2026.12.9', true],
  ['2026.12.9', '2027.01.1', false],
  ['2027.01.1', '2027.01.1', false],
])('%s is newer than %s: %s', (version, currentVersion, expected) => {
  expect(isNewerVersion(version, currentVersion)).toBe(expected);
});
