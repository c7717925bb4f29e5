import { compileRules } from 'src/domain/blocking/compileRules';
import { forEachInSlices } from 'src/store/forEachInSlices';

const VALID_RULE = { host: 'ads.example.com', pattern: '' };
const NO_HIDING = { generic: [], genericExceptions: [], specific: [], exceptions: [] };

function compile(rules, hidingRules = {}) {
  return compileRules({ rules, hidingRules: { ...NO_HIDING, ...hidingRules } }, forEachInSlices);
}

test.each([
  ['a value that is not an object', null],
  ['a missing pattern', { host: 'example.org' }],
  ['an upper-case host', { host: 'Example.org', pattern: '' }],
  ['a host with regular expression syntax', { host: '(a|b).example.org', pattern: '' }],
  ['a non-ASCII pattern', { host: '', pattern: '/werbefläche' }],
  ['a pattern that continues the host', { host: 'example.org', pattern: 'anic' }],
  ['an overlong pattern', { host: '', pattern: 'a'.repeat(2049) }],
  ['nine separators', { host: '', pattern: '/ad^^^^^^^^^' }],
  ['an unknown resource type', { ...VALID_RULE, resourceTypes: ['hologram'] }],
  ['an empty domain list', { ...VALID_RULE, ifDomains: [] }],
  ['an empty domain', { ...VALID_RULE, unlessDomains: [''] }],
  ['both domain lists', { ...VALID_RULE, ifDomains: ['a.test'], unlessDomains: ['b.test'] }],
  ['a block of every request', { host: '', pattern: '*' }],
  ['an exception for every request', { host: '', pattern: '', isException: true }],
])('skips %s and keeps the other rules', async (_, invalidRule) => {
  expect(await compile([invalidRule, VALID_RULE])).toEqual(await compile([VALID_RULE]));
});

test('ignores a field that a later server adds', async () => {
  expect(await compile([{ ...VALID_RULE, comment: 'a' }])).toEqual(await compile([VALID_RULE]));
});

test('skips a selector that is not a string and keeps the others of its rule', async () => {
  expect(await compile([], { generic: [{ selectors: [7, '', '.ad'] }] })).toEqual(
    await compile([], { generic: [{ selectors: ['.ad'] }] }),
  );
});

test('counts network rules and selectors', async () => {
  const specific = [{ domain: 'example.org', selectors: ['.ad', '#ad'] }];

  const { ruleCount } = await compile([VALID_RULE, { host: '', pattern: '/ad^' }], { specific });

  expect(ruleCount).toBe(4);
});

test('returns no list for exceptions alone', async () => {
  expect((await compile([{ ...VALID_RULE, isException: true }])).encodedLists).toEqual([]);
});

describe('a set that needs several lists', () => {
  const BLOCK_COUNT = 33_000;
  let encodedLists;
  const findListIndexes = text =>
    encodedLists.flatMap((list, index) => (list.includes(text) ? [index] : []));

  beforeAll(async () => {
    const blocks = Array.from({ length: BLOCK_COUNT }, (_, index) => ({
      host: `ads.site${index}.test`,
      pattern: '',
    }));
    const exceptions = [
      { host: 'cdn.ads.site0.test', pattern: '/subdomain' },
      { host: 'site0.test', pattern: '/parent' },
      { host: '', pattern: '/anywhere' },
      { host: 'unlisted.test', pattern: '/unrelated' },
    ].map(rule => ({ ...rule, isException: true }));
    ({ encodedLists } = await compile([...exceptions, ...blocks]));
  });

  test('has every block exactly once', () => {
    expect(encodedLists.join().match(/\)\?ads\\\\\.site\d+/g)).toHaveLength(BLOCK_COUNT);
  });

  test.each(['/subdomain', '/parent'])('keeps the exception %s with its block', pattern => {
    expect(findListIndexes(pattern)).toContain(findListIndexes('?ads\\\\.site0\\\\')[0]);
  });

  test('repeats an exception for any host in every list', () => {
    expect(findListIndexes('/anywhere')).toEqual([0, 1, 2]);
  });

  test('keeps an unrelated exception only in the list that blocks on any host', () => {
    expect(findListIndexes('/unrelated')).toEqual([2]);
  });

  test('ends every list with the exception for top-frame navigations', () => {
    const lastContexts = encodedLists.map(list => JSON.parse(list).at(-1).trigger['load-context']);

    expect(lastContexts).toEqual([['top-frame'], ['top-frame'], ['top-frame']]);
  });
});
