import { createUrls, launchStores } from 'test/support/launchStores';

const [FIRST_URL, SECOND_URL, THIRD_URL] = createUrls(3);

jest.useFakeTimers({ advanceTimers: true });

describe('switching', () => {
  test('wraps from the last tab to the first', async () => {
    const app = await launchStores();
    app.openTabs(FIRST_URL, SECOND_URL);

    app.tabs.getState().selectAdjacentTab(1);

    expect(app.getActiveTab().url).toBe(FIRST_URL);
  });

  test('wraps from the first tab to the last', async () => {
    const app = await launchStores();
    const [firstTabId] = app.openTabs(FIRST_URL, SECOND_URL, THIRD_URL);
    app.tabs.getState().selectTab(firstTabId);

    app.tabs.getState().selectAdjacentTab(-1);

    expect(app.getActiveTab().url).toBe(THIRD_URL);
  });
});

describe('closing', () => {
  test('returns to the most recently used tab', async () => {
    const app = await launchStores();
    const [firstTabId, , thirdTabId] = app.openTabs(FIRST_URL, SECOND_URL, THIRD_URL);
    app.tabs.getState().selectTab(firstTabId);
    app.tabs.getState().selectTab(thirdTabId);

    app.tabs.getState().closeTab(thirdTabId);

    expect(app.getActiveTabId()).toBe(firstTabId);
  });

  test('leaves one blank tab after the last', async () => {
    const app = await launchStores();
    const [tabId] = app.openTabs(FIRST_URL);

    app.tabs.getState().closeTab(tabId);

    expect(app.getTabUrls()).toEqual(['']);
  });

  test('stacks a blank tab that was not the only tab', async () => {
    const app = await launchStores();

    app.tabs.getState().closeTab(app.tabs.getState().openBlankTab());

    expect(app.tabs.getState().closedTabs).toHaveLength(1);
  });

  test('does not stack the only tab when it is blank', async () => {
    const app = await launchStores();

    app.tabs.getState().closeTab(app.getActiveTabId());
    app.tabs.getState().reopenClosedTab();

    expect(app.getToast().message).toBe('No closed tabs');
  });

  test('discards the native state of the tab', async () => {
    const app = await launchStores();
    const [tabId] = app.openTabs(FIRST_URL, SECOND_URL);

    app.tabs.getState().closeTab(tabId);

    expect(app.engine.getCalls('discardTabState')).toEqual([[tabId]]);
  });
});

describe('reopening', () => {
  test('returns a tab to its former position', async () => {
    const app = await launchStores();
    const [, secondTabId] = app.openTabs(FIRST_URL, SECOND_URL, THIRD_URL);
    app.tabs.getState().closeTab(secondTabId);

    app.tabs.getState().reopenClosedTab();

    expect(app.getTabUrls()).toEqual([FIRST_URL, SECOND_URL, THIRD_URL]);
  });

  test('takes the newest closed tab first, also after a relaunch', async () => {
    const app = await launchStores();
    const [firstTabId, secondTabId] = app.openTabs(FIRST_URL, SECOND_URL, THIRD_URL);
    app.tabs.getState().closeTab(secondTabId);
    app.tabs.getState().closeTab(firstTabId);
    const relaunchedApp = await launchStores(app.storage);

    relaunchedApp.tabs.getState().reopenClosedTab();

    expect(relaunchedApp.getActiveTab().url).toBe(FIRST_URL);
  });

  test('keeps the URL, title and position of unloaded tabs across two relaunches', async () => {
    const app = await launchStores();
    const urls = [FIRST_URL, SECOND_URL, THIRD_URL];
    app.openTabs(...urls);
    app.tabs.getState().closeAllTabs();
    urls.forEach(() => app.tabs.getState().reopenClosedTab());

    await launchStores(app.storage);
    const { tabs } = await launchStores(app.storage);

    expect(tabs.getState().tabs.slice(0, 3)).toMatchObject(
      urls.map((url, position) => ({ url, position, title: `Title of ${url}` })),
    );
  });
});

describe('Undo', () => {
  test('restores every tab after Close all, beyond the limit of the stack', async () => {
    const app = await launchStores();
    const urls = createUrls(25);
    app.openTabs(...urls);
    app.tabs.getState().closeAllTabs();

    app.getToast().action.onPress();

    expect(app.getTabUrls()).toEqual(urls);
  });

  test('selects the tab that was active', async () => {
    const app = await launchStores();
    const [, secondTabId] = app.openTabs(FIRST_URL, SECOND_URL, THIRD_URL);
    app.tabs.getState().selectTab(secondTabId);
    app.tabs.getState().closeAllTabs();

    app.getToast().action.onPress();

    expect(app.getActiveTab().url).toBe(SECOND_URL);
  });

  test('keeps a page that was opened after Close all', async () => {
    const app = await launchStores();
    app.openTabs(FIRST_URL, SECOND_URL);
    app.tabs.getState().closeAllTabs();
    app.visitUrl(THIRD_URL);

    app.getToast().action.onPress();

    expect(app.getTabUrls()).toEqual([FIRST_URL, SECOND_URL, THIRD_URL]);
  });
});

test('clearing history removes the tabs closed in that range', async () => {
  const app = await launchStores();
  const [firstTabId, secondTabId] = app.openTabs(FIRST_URL, SECOND_URL, THIRD_URL);
  app.tabs.getState().closeTab(firstTabId);
  app.services.clock.time += 2 * 3_600_000;
  app.tabs.getState().closeTab(secondTabId);

  await app.history.getState().clearHistory('lastHour');

  expect(app.tabs.getState().closedTabs.map(tab => tab.url)).toEqual([FIRST_URL]);
});

test('Close all stacks the last 20 of more tabs', async () => {
  const app = await launchStores();
  const urls = createUrls(25);
  app.openTabs(...urls);

  app.tabs.getState().closeAllTabs();

  expect(app.tabs.getState().closedTabs.map(tab => tab.url)).toEqual(urls.slice(5));
});
