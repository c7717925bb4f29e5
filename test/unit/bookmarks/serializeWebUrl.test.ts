import fc from 'fast-check';
import { parseWebUrl } from 'src/domain/address/parseUrl';
import { serializeWebUrl } from 'src/domain/address/serializeWebUrl';

function joinParts(parts: string[], maxLength: number) {
  return fc.string({ unit: fc.constantFrom(...parts), minLength: 1, maxLength });
}

test('agrees with the URL parser', () => {
  const host = joinParts(
    ['example', '.com', 'a', 'A', '.', '-', '1', '0x', 'xn--', ':443', '@'],
    3,
  );
  const path = joinParts([..."aZ9_!#$%&()*+,./:;=?@~-'^|`{\\ é\n", '/..', '/%2E', '%2e', '//'], 6);

  fc.assert(
    fc.property(host, path, (hostText, pathText) => {
      const text = `https://${hostText}/${pathText}`;
      const result = serializeWebUrl(text);
      const expected = parseWebUrl(text);

      expect([result?.href, result?.hostname]).toEqual([expected?.href, expected?.hostname]);
    }),
    { seed: 1, numRuns: 20_000 },
  );
});
