import { createFakeServices } from 'test/fakes/createFakeServices';
import { createApp, flushPromises, launchApp } from 'test/unit/blocking/createApp';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('launch', () => {
  test('the first launch downloads and activates the rules without a toast', async () => {
    const app = await launchApp();

    expect(app.getActiveRules()).toContain('banner');
    expect(app.getToast()).toBeNull();
  });

  test('readiness does not wait for the network', async () => {
    const services = createFakeServices();
    services.rulesApi.response = new Promise(() => undefined);
    const { blocking } = createApp(services);

    void blocking.getState().startBlocking();
    await flushPromises();

    expect(blocking.getState()).toMatchObject({ isReady: true, isUpdating: true, ruleSet: null });
  });

  test('the stored lists are active by the time the store is ready', async () => {
    const app = createApp((await launchApp()).services);
    let rulesWhenReady;
    app.blocking.subscribe(({ isReady }) => isReady && (rulesWhenReady ??= app.getActiveRules()));

    await app.blocking.getState().startBlocking();

    expect(rulesWhenReady).toContain('banner');
  });

  test('a relaunch compiles nothing', async () => {
    const { services } = await launchApp();
    services.contentBlocker.compileCount = 0;

    await launchApp(services);

    expect(services.contentBlocker.compileCount).toBe(0);
  });

  test('a relaunch never opens the rule JSON, even when it checks for an update', async () => {
    const { services } = await launchApp();
    services.clock.time += DAY_MS;
    const openStorage = jest.fn(services.openStorage);

    await launchApp({ ...services, openStorage });

    expect(openStorage).not.toHaveBeenCalledWith('rules');
  });
});

describe('lists that WebKit has lost', () => {
  async function loseLists() {
    const { services } = await launchApp();
    services.contentBlocker.compiledLists.clear();
    return services;
  }

  test('are rebuilt from the stored set without a request', async () => {
    const app = await launchApp(await loseLists());

    expect(app.getActiveRules()).toContain('banner');
    expect(app.services.rulesApi.requestCount).toBe(1);
  });

  test('keep the store unready while they are rebuilt', async () => {
    const { blocking } = createApp(await loseLists());
    const states = [];
    blocking.subscribe(({ isReady, isRebuilding }) => states.push({ isReady, isRebuilding }));

    await blocking.getState().startBlocking();

    expect(states).toEqual([
      { isReady: false, isRebuilding: true },
      { isReady: true, isRebuilding: false },
    ]);
  });

  test('leave the app browsing unblocked, with an error, when the rebuild fails', async () => {
    const services = await loseLists();
    services.contentBlocker.isRefusing = true;

    const app = await launchApp(services);

    expect(app.blocking.getState()).toMatchObject({ isReady: true, ruleSet: null });
    expect(app.getToast()).toMatchObject({ isError: true });
  });

  test('are rebuilt at the next launch after a failed rebuild', async () => {
    const services = await loseLists();
    services.contentBlocker.isRefusing = true;
    await (await launchApp(services)).blocking.getState().updateRules();
    services.contentBlocker.isRefusing = false;

    expect((await launchApp(services)).getActiveRules()).toContain('banner');
  });

  test('return with an update to the same version when their JSON is lost too', async () => {
    const services = await loseLists();
    services.storage.valuesByArea.get('rules').clear();
    const app = await launchApp(services);

    await app.blocking.getState().updateRules();

    expect(app.getActiveRules()).toContain('banner');
  });
});

describe('the daily check', () => {
  /** Returns the number of requests of each relaunch, after moving the clock by each offset. */
  async function countRequests(services, clockOffsets) {
    await launchApp(services);
    const requestCounts = [];
    for (const offset of clockOffsets) {
      services.clock.time += offset;
      services.rulesApi.requestCount = 0;
      await launchApp(services);
      requestCounts.push(services.rulesApi.requestCount);
    }
    return requestCounts;
  }

  test('runs again after exactly 24 hours', async () => {
    expect(await countRequests(createFakeServices(), [DAY_MS - 1, 1, 1])).toEqual([0, 1, 0]);
  });

  test('counts a failed request', async () => {
    const services = createFakeServices();
    services.rulesApi.response = new Error('offline');

    expect(await countRequests(services, [1, DAY_MS])).toEqual([0, 1]);
  });

  test('runs 24 hours after the clock was set back by a year', async () => {
    const clockOffsets = [-365 * DAY_MS, DAY_MS - 1, 1];

    expect(await countRequests(createFakeServices(), clockOffsets)).toEqual([0, 0, 1]);
  });

  test('shows an error when it fails', async () => {
    const services = createFakeServices();
    services.rulesApi.response = new Error('offline');

    expect((await launchApp(services)).getToast()).toMatchObject({ isError: true });
  });

  test('does not run while blocking is off', async () => {
    const services = createFakeServices();
    createApp(services).settings.getState().updateSettings({ adBlockOn: false });

    await launchApp(services);

    expect(services.rulesApi.requestCount).toBe(0);
  });
});

describe('the setting', () => {
  async function setAdBlockOn(app, ...values) {
    values.forEach(adBlockOn => app.settings.getState().updateSettings({ adBlockOn }));
    await flushPromises();
  }

  test('detaches the lists when turned off', async () => {
    const app = await launchApp();

    await setAdBlockOn(app, false);

    expect(app.getActiveRules()).toBe('');
  });

  test('attaches the lists again without a compile when turned on', async () => {
    const app = await launchApp();
    await setAdBlockOn(app, false);

    await setAdBlockOn(app, true);

    expect(app.getActiveRules()).toContain('banner');
    expect(app.services.contentBlocker.compileCount).toBe(1);
  });

  test('stays off when it is turned off during a rebuild', async () => {
    const { services } = await launchApp();
    services.contentBlocker.compiledLists.clear();
    const app = createApp(services);
    app.blocking.subscribe(({ isRebuilding }) => isRebuilding && setAdBlockOn(app, false));

    await app.blocking.getState().startBlocking();
    await flushPromises();

    expect(app.getActiveRules()).toBe('');
  });
});
