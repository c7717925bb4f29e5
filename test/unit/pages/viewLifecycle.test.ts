import { getZoomScale } from 'src/domain/pages/getZoomScale';
import { createStores } from 'src/store/createStores';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { createUrls, launchStores } from 'test/support/launchStores';

const [FIRST_URL, SECOND_URL] = createUrls(2);

jest.useFakeTimers({ advanceTimers: true });

async function launchWithScrolledPage() {
  const app = await launchStores();
  app.visitUrl(FIRST_URL);
  app.emitEvent({ type: 'scrolled', scrollY: 640 });
  app.pageController.flushScrollPositions();
  return app;
}

function terminateAndReload(app) {
  app.emitEvent({ type: 'processTerminated' });
  app.engine.emitLoad(app.getActiveTabId(), FIRST_URL);
}

describe('mounting', () => {
  test('waits until the rule lists are attached', async () => {
    const { storage } = await launchWithScrolledPage();

    const { pageViews } = createStores(createFakeServices(storage));

    expect(pageViews.getState().mountedViews).toEqual([]);
  });

  test('evicts the least recently used of six views', async () => {
    const app = await launchStores();
    const [firstTabId, secondTabId] = app.openTabs(...createUrls(5));
    app.tabs.getState().selectTab(firstTabId);

    app.pageController.openUrlInNewTab(FIRST_URL);

    expect(app.getMountedTabIds()).toHaveLength(5);
    expect(app.getMountedTabIds()).not.toContain(secondTabId);
  });

  test('ignores a late event from an evicted view', async () => {
    const app = await launchStores();
    const [firstTabId] = app.openTabs(FIRST_URL, SECOND_URL);
    app.pageController.evictBackgroundViews();

    app.engine.emitLoad(firstTabId, 'https://late.example/');

    expect(app.getTabUrls()).toEqual([FIRST_URL, SECOND_URL]);
  });

  test('unloads a background tab that sync moved to another URL', async () => {
    const app = await launchStores();
    const [firstTabId, secondTabId] = app.openTabs(FIRST_URL, SECOND_URL);
    const remoteTab = {
      id: firstTabId,
      url: SECOND_URL,
      host: 'site1.example',
      title: '',
      createdAt: 1,
      updatedAt: 2,
    };

    app.tabs.getState().applyRemoteTabs({ savedTabs: [remoteTab], deletedTabIds: [] });

    expect(app.getMountedTabIds()).toEqual([secondTabId]);
  });
});

describe('a restored tab', () => {
  test('returns to its scroll position', async () => {
    const app = await launchStores((await launchWithScrolledPage()).storage);

    app.engine.emitLoad(app.getActiveTabId(), FIRST_URL);

    expect(app.engine.getCalls('scrollToOffset')).toEqual([[app.getActiveTabId(), 640, false]]);
  });

  test('stays where the user scrolled while it loaded', async () => {
    const app = await launchStores((await launchWithScrolledPage()).storage);

    app.emitEvent({ type: 'committed', url: FIRST_URL, mimeType: 'text/html' });
    app.emitEvent({ type: 'scrolled', scrollY: 90 });
    app.emitEvent({ type: 'finished' });

    expect(app.engine.getCalls('scrollToOffset')).toEqual([]);
  });

  test('returns to its zoom level', async () => {
    const previousApp = await launchWithScrolledPage();
    previousApp.pageController.toggleZoom();
    const app = await launchStores(previousApp.storage);

    app.engine.emitLoad(app.getActiveTabId(), FIRST_URL);

    expect(app.engine.getCalls('setZoomLevel')).toEqual([[app.getActiveTabId(), 'normal', false]]);
  });
});

describe('a terminated process', () => {
  test('reloads the page at its scroll position', async () => {
    const app = await launchWithScrolledPage();

    terminateAndReload(app);

    expect(app.engine.getCalls('reload')).toHaveLength(1);
    expect(app.engine.getCalls('scrollToOffset')).toEqual([[app.getActiveTabId(), 640, false]]);
  });

  test('adds no visit', async () => {
    const app = await launchWithScrolledPage();

    terminateAndReload(app);

    expect(app.history.getState().entries).toMatchObject([{ visitCount: 1 }]);
  });

  test('ends on the error page the third time in a minute', async () => {
    const app = await launchWithScrolledPage();
    terminateAndReload(app);
    terminateAndReload(app);

    app.emitEvent({ type: 'processTerminated' });

    expect(app.getActivePage().failure).toMatchObject({ url: FIRST_URL, reason: 'crashed' });
  });

  test('reloads a third time when the others were over a minute ago', async () => {
    const app = await launchWithScrolledPage();
    terminateAndReload(app);
    terminateAndReload(app);
    app.services.clock.time += 61_000;

    app.emitEvent({ type: 'processTerminated' });

    expect(app.engine.getCalls('reload')).toHaveLength(3);
  });

  test('unloads a background tab', async () => {
    const app = await launchStores();
    const [firstTabId, secondTabId] = app.openTabs(FIRST_URL, SECOND_URL);

    app.engine.emit({ tabId: firstTabId, type: 'processTerminated' });

    expect(app.getMountedTabIds()).toEqual([secondTabId]);
  });
});

describe('the normal zoom level', () => {
  test('is 100% on a page wider than the screen', () => {
    expect(getZoomScale('normal', 0.4)).toBe(1);
  });

  test('is 150% on a page that already fits', () => {
    expect(getZoomScale('normal', 1)).toBe(1.5);
  });
});
