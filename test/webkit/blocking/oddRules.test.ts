import fc from 'fast-check';
import { compileRules } from 'src/domain/blocking/compileRules';
import { RESOURCE_TYPES } from 'src/domain/blocking/ruleSchemas';
import { forEachInSlices } from 'src/store/forEachInSlices';
import { getHiddenClassNames } from 'test/webkit/blocking/startBlockingApp';
import { startWebKit } from 'test/webkit/support/startWebKit';

const SEED = 20270110;
const RUN_COUNT = 200;
const PATTERN_PARTS = [...'|^*.+?$(){}[]\\/:-_%&=#@!~"aZ0', '||', '\\d', '\\b', '(?=', '{2}', '[^'];
const ODD_TEXTS = ['', ' ', '\0', '\n', 'é', 'İ', '\ud800', '😀', '.', '*', 'A', 'a'.repeat(2000)];

const createText = parts => fc.string({ unit: fc.constantFrom(...parts), maxLength: 10 });
/** Mostly `usual`, so that most rules pass validation and reach WebKit. */
const mixIn = (usual, odd) => fc.oneof({ arbitrary: usual, weight: 12 }, odd, fc.jsonValue());
const createArray = item => fc.array(item, { maxLength: 30, size: 'max' });

const oddText = createText([...PATTERN_PARTS, ...ODD_TEXTS]);
const domain = mixIn(
  fc.oneof(fc.domain(), fc.ipV4(), fc.constantFrom('a', '_a.-b', '[::1]', 'xn--e1a.test')),
  oddText,
);
const domains = fc.array(domain, { maxLength: 3 });
const optional = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 2 });
const networkRule = mixIn(
  fc.record({
    host: fc.oneof(fc.constant(''), domain),
    pattern: mixIn(
      fc
        .tuple(fc.constantFrom('', '/', '^', ':', '*', '|', '||'), createText(PATTERN_PARTS))
        .map(parts => parts.join('')),
      oddText,
    ),
    isException: optional(fc.boolean()),
    isThirdParty: optional(fc.boolean()),
    resourceTypes: optional(fc.subarray([...RESOURCE_TYPES])),
    ifDomains: optional(domains),
    unlessDomains: optional(domains),
  }),
  oddText,
);
const hidingRule = fc.record({
  domain,
  selectors: fc.array(mixIn(oddText, fc.constant('.ad'))),
  unlessDomains: optional(domains),
});
const ruleSet = fc.record({
  rules: createArray(networkRule),
  hidingRules: fc.record({
    generic: fc.array(hidingRule),
    genericExceptions: fc.array(networkRule),
    specific: fc.array(hidingRule),
    exceptions: fc.array(networkRule),
  }),
});

let webKit;

beforeAll(async () => {
  webKit = await startWebKit();
});
afterAll(() => webKit.stop());

/** Rejects when WebKit refuses a list. */
async function compileInWebKit(response) {
  const { encodedLists } = await compileRules(response, forEachInSlices);
  for (const [index, encodedRules] of encodedLists.entries()) {
    await webKit.contentBlocker.compileRuleList(String(index), encodedRules);
  }
  return encodedLists.map((_, index) => String(index));
}

test('WebKit refuses a list with an alternation, as a control', async () => {
  const list = JSON.stringify([{ trigger: { 'url-filter': 'a|b' }, action: { type: 'block' } }]);

  await expect(webKit.contentBlocker.compileRuleList('control', list)).rejects.toThrow();
});

test('no rule yields a list that WebKit refuses', async () => {
  let listCount = 0;

  await fc.assert(
    fc.asyncProperty(ruleSet, async response => {
      listCount += (await compileInWebKit(response)).length;
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );

  expect(listCount).toBeGreaterThan(RUN_COUNT * 2);
});

test('WebKit compiles patterns at the limits of validation', async () => {
  const patterns = [
    '/^^^^^^^^a',
    '*/^^^^*/^^^^',
    'a'.repeat(2048),
    'a*'.repeat(1024),
    '\\'.repeat(2048),
  ];
  const rules = patterns.map(pattern => ({ host: '', pattern }));

  expect(await compileInWebKit({ rules })).toHaveLength(1);
});

test.each(['p:unknown-state', '..a', 'p { color: red }', 'p[a="', 'p:not(a', 'p/*', 'p\\'])(
  'the selector %s costs no other selector',
  async selector => {
    const generic = [{ selectors: ['.first', selector, '.last'] }];
    const hidingRules = { generic, genericExceptions: [], specific: [], exceptions: [] };
    await webKit.contentBlocker.activateRuleLists(
      await compileInWebKit({ rules: [], hidingRules }),
    );
    webKit.responses.set('https://example.org/', {
      body: '<!doctype html><div class="first">a</div><div class="story">b</div><div class="last">c',
    });
    await webKit.openView();

    await webKit.loadUrl('https://example.org/');

    expect(await getHiddenClassNames(webKit)).toEqual(['first', 'last']);
  },
);
