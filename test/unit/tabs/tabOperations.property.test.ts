import fc from 'fast-check';
import { MAX_CLOSED_TAB_COUNT } from 'src/domain/tabs/closeTabs';
import { getModeTabs } from 'src/domain/tabs/tabSet';
import { MAX_MOUNTED_VIEW_COUNT } from 'src/store/pages/createPageViewStore';
import { launchStores } from 'test/support/launchStores';

jest.useFakeTimers({ advanceTimers: true });

const getTabId = (app, index) =>
  app.tabs.getState().tabs[index % app.tabs.getState().tabs.length].id;

const OPERATIONS = {
  visit: (app, index) => app.visitUrl(`https://site${index}.example/`, `Title ${index}`),
  openSeveral: (app, index) =>
    app.openTabs(...new Array((index % 12) + 1).fill('https://several.example/')),
  openBlank: app => app.tabs.getState().openBlankTab(),
  openLink: (app, index) =>
    app.pageController.openUrlInNewTab('https://link.example/', { isPrivate: index % 3 === 0 }),
  select: (app, index) => app.tabs.getState().selectTab(getTabId(app, index)),
  step: (app, index) => app.tabs.getState().selectAdjacentTab(index % 2 === 0 ? 1 : -1),
  close: (app, index) => app.tabs.getState().closeTab(getTabId(app, index)),
  closeAll: app => app.tabs.getState().closeAllTabs(),
  reopen: app => app.tabs.getState().reopenClosedTab(),
  undo: app => app.getToast()?.action?.onPress(),
  setMode: (app, index) => app.tabs.getState().setPrivateMode(index % 2 === 0),
  zoom: app => app.pageController.toggleZoom(),
  warnOfMemory: app => app.pageController.evictBackgroundViews(),
};

/** Runs random operations, calling `afterStep` after each and `afterRun` at the end. */
function checkProperty({ afterStep, afterRun }) {
  const operations = fc.array(fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(50)), {
    maxLength: 40,
    size: 'max',
  });
  const property = fc.asyncProperty(operations, async steps => {
    const app = await launchStores();
    for (const [name, index] of steps) {
      OPERATIONS[name](app, index);
      afterStep?.(app);
    }
    await afterRun?.(app);
  });
  return fc.assert(property, { seed: 20270110, numRuns: 100 });
}

test('exactly one tab is active, and it is of the current mode', () =>
  checkProperty({
    afterStep(app) {
      const { tabs, activeTabId } = app.tabs.getState();
      expect(tabs.filter(tab => tab.id === activeTabId)).toMatchObject([
        { isPrivate: app.settings.getState().privateMode },
      ]);
    },
  }));

test('positions are contiguous within each mode', () =>
  checkProperty({
    afterStep(app) {
      for (const isPrivate of [false, true]) {
        const positions = getModeTabs(app.tabs.getState(), isPrivate).map(tab => tab.position);
        expect(positions).toEqual([...positions.keys()]);
      }
    },
  }));

test('at most 20 closed tabs are stacked', () =>
  checkProperty({
    afterStep: app =>
      expect(app.tabs.getState().closedTabs.length).toBeLessThanOrEqual(MAX_CLOSED_TAB_COUNT),
  }));

test('at most five views are mounted, each of an open tab', () =>
  checkProperty({
    afterStep(app) {
      expect(app.getMountedTabIds().length).toBeLessThanOrEqual(MAX_MOUNTED_VIEW_COUNT);
      expect(app.tabs.getState().tabs.map(tab => tab.id)).toEqual(
        expect.arrayContaining(app.getMountedTabIds()),
      );
    },
  }));

test('a relaunch has the same normal tabs, closed tabs and active normal tab', () =>
  checkProperty({
    async afterRun(app) {
      const relaunchedApp = await launchStores(app.storage);
      const [before, after] = [app, relaunchedApp].map(({ tabs }) => {
        tabs.getState().setPrivateMode(false);
        const { closedTabs, activeTabId } = tabs.getState();
        return { tabs: getModeTabs(tabs.getState(), false), closedTabs, activeTabId };
      });
      expect(after).toEqual(before);
    },
  }));
