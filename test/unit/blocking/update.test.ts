import { FIXED_RULES_RESPONSE, STALE_RULES_RESPONSE } from 'test/fakes/createFakeRulesApi';
import { flushPromises, launchApp, NEWER_RESPONSE } from 'test/unit/blocking/createApp';

async function updateTo(app, response) {
  app.services.rulesApi.response = response;
  await app.blocking.getState().updateRules();
}

function getSnapshot({ blocking, services, getActiveRules }) {
  return {
    ruleSet: blocking.getState().ruleSet,
    activeRules: getActiveRules(),
    compiledLists: new Map(services.contentBlocker.compiledLists),
    storage: services.storage.serializeContents(),
  };
}

describe('a newer version', () => {
  test('replaces the active rules', async () => {
    const app = await launchApp();

    await updateTo(app, NEWER_RESPONSE);

    expect(app.getActiveRules()).toContain('tracker');
    expect(app.getActiveRules()).not.toContain('banner');
  });

  test('is announced', async () => {
    const app = await launchApp();

    await updateTo(app, NEWER_RESPONSE);

    expect(app.getToast()).toEqual({ message: 'Ad-blocking rules updated' });
  });

  test('keeps its version, download time, rule count and credit after a relaunch', async () => {
    const app = await launchApp();
    const attribution = [{ authors: 'The list authors', isConverted: true }];
    app.services.clock.time += 5000;

    await updateTo(app, { ...NEWER_RESPONSE, attribution });

    expect((await launchApp(app.services)).blocking.getState().ruleSet).toMatchObject({
      version: '2027.01.10',
      fetchedAt: app.services.clock.time,
      ruleCount: 1,
      attribution,
    });
  });

  test("removes the previous version's lists and JSON", async () => {
    const app = await launchApp();

    await updateTo(app, NEWER_RESPONSE);

    const { listIdentifiers } = app.blocking.getState().ruleSet;
    expect([...app.services.contentBlocker.compiledLists.keys()]).toEqual(listIdentifiers);
    expect(app.services.openStorage('rules').getAllKeys()).toEqual(listIdentifiers);
  });

  test('is stored but not attached while blocking is off', async () => {
    const app = await launchApp();
    app.settings.getState().updateSettings({ adBlockOn: false });
    await flushPromises();

    await updateTo(app, NEWER_RESPONSE);

    expect(app.blocking.getState().ruleSet.version).toBe('2027.01.10');
    expect(app.getActiveRules()).toBe('');
  });
});

test.each([
  ['the same', FIXED_RULES_RESPONSE],
  ['an older', STALE_RULES_RESPONSE],
])('%s version changes nothing', async (_, response) => {
  const app = await launchApp();
  const snapshot = getSnapshot(app);

  await updateTo(app, { ...response, rules: NEWER_RESPONSE.rules });

  expect(getSnapshot(app)).toEqual(snapshot);
  expect(app.getToast()).toEqual({ message: 'Ad-blocking rules are up to date' });
});

describe('the last set stays and an error shows after', () => {
  async function expectFailedUpdate(app, response) {
    const snapshot = getSnapshot(app);

    await updateTo(app, response);

    expect(getSnapshot(app)).toEqual(snapshot);
    expect(app.getToast()).toMatchObject({ isError: true });
    expect(app.blocking.getState().isUpdating).toBe(false);
  }

  test.each([
    ['a failed request', new Error('offline')],
    ['a body that is not an object', null],
    ['a malformed version', { ...NEWER_RESPONSE, version: '../2099' }],
    ['a body without rules', { ...NEWER_RESPONSE, rules: undefined }],
    ['an empty set', { ...NEWER_RESPONSE, rules: [] }],
    ['a set of only invalid rules', { ...NEWER_RESPONSE, rules: [{ host: 7 }] }],
    [
      'a set of over 400,000 rules',
      { ...NEWER_RESPONSE, rules: Array(400_001).fill(NEWER_RESPONSE.rules[0]) },
    ],
  ])('%s', async (_, response) => {
    await expectFailedUpdate(await launchApp(), response);
  });

  test('WebKit refuses the second of two lists', async () => {
    const app = await launchApp();
    const { contentBlocker } = app.services;
    jest
      .spyOn(contentBlocker, 'compileRuleList')
      .mockImplementationOnce(async (id, rules) => contentBlocker.compiledLists.set(id, rules))
      .mockRejectedValueOnce(new Error('compilation failed'));
    const generic = [{ selectors: ['.ad'] }];
    const hidingRules = { generic, genericExceptions: [], specific: [], exceptions: [] };

    await expectFailedUpdate(app, { ...NEWER_RESPONSE, hidingRules });
  });

  test('a write to full storage', async () => {
    const app = await launchApp();
    app.services.storage.isFull = true;

    await expectFailedUpdate(app, NEWER_RESPONSE);
  });
});

test('two updates at once share one request', async () => {
  const app = await launchApp();
  app.services.rulesApi.requestCount = 0;

  await Promise.all([updateTo(app, NEWER_RESPONSE), updateTo(app, NEWER_RESPONSE)]);

  expect(app.services.rulesApi.requestCount).toBe(1);
});

test('an update succeeds after a failed one', async () => {
  const app = await launchApp();
  await updateTo(app, new Error('offline'));

  await updateTo(app, NEWER_RESPONSE);

  expect(app.getActiveRules()).toContain('tracker');
});
