import type { PreviewOptions } from 'dev/previewOptions';
import {
  createExtremeData,
  createLargeData,
  createSampleData,
  type DataSet,
  type SamplePage,
} from 'dev/sampleData/dataSets';
import { seedDownloads } from 'dev/sampleData/seedDownloads';
import { isBlankTab } from 'src/domain/tabs/tab';
import { getActiveTab } from 'src/domain/tabs/tabSet';
import type { DeviceServices } from 'src/services/services';
import { createBookmarkStore } from 'src/store/bookmarks/createBookmarkStore';
import { createStoreContext } from 'src/store/createStoreContext';
import { createHistoryStore } from 'src/store/history/createHistoryStore';
import { createTabStore, type TabStore } from 'src/store/tabs/createTabStore';
import { createFakeClock } from 'test/fakes/createFakeClock';

const DATA_SET_FACTORIES = {
  sample: createSampleData,
  extreme: createExtremeData,
  large: createLargeData,
};

function openPage(tabs: TabStore, page: { url: string; title: string }): void {
  const activeTab = getActiveTab(tabs.getState());
  const tabId =
    isBlankTab(activeTab) && !activeTab.isPrivate
      ? activeTab.id
      : tabs.getState().openBlankTab({ isPrivate: false });
  tabs.getState().updateTab(tabId, { url: page.url, title: page.title });
}

async function seedData(services: DeviceServices, dataSet: DataSet): Promise<void> {
  const launchTime = services.clock.getTime();
  const clock = createFakeClock(launchTime);
  const context = createStoreContext({ ...services, clock });
  const tabs = createTabStore(context);
  const bookmarks = createBookmarkStore(context).getState();
  const history = createHistoryStore(context).getState();
  const setClock = ({ ageMinutes }: SamplePage) => (clock.time = launchTime - ageMinutes * 60_000);

  context.settings.getState().updateSettings({ gestureGuideDismissed: true });
  dataSet.tabs.forEach(page => openPage(tabs, page));
  await seedDownloads(context, tabs, dataSet.finishedFileNames);

  for (const page of dataSet.favorites) {
    setClock(page);
    await bookmarks.saveBookmark('favorite', page);
  }
  for (const page of [...dataSet.unreadItems, ...dataSet.readItems]) {
    setClock(page);
    await bookmarks.saveBookmark('readLater', page);
  }
  dataSet.readItems
    .flatMap(({ url }) => bookmarks.findBookmark('readLater', url) ?? [])
    .forEach(({ id }) => bookmarks.markAsRead(id));

  await history.loadHistory();
  for (const page of dataSet.visits.toSorted((a, b) => b.ageMinutes - a.ageMinutes)) {
    setClock(page);
    history.recordVisit(page);
  }
}

/** Applies `data`, `hand` and `url` through the app's own stores, before the app launches. */
export async function prepareStorage(
  services: DeviceServices,
  { data, hand, url }: PreviewOptions,
): Promise<void> {
  if (data !== 'empty' && services.openStorage('browser').getAllKeys().length === 0) {
    await seedData(services, DATA_SET_FACTORIES[data]());
  }
  if (hand) {
    createStoreContext(services).settings.getState().updateSettings({ handedness: hand });
  }
  if (url) {
    openPage(createTabStore(createStoreContext(services)), { url: new URL(url).href, title: '' });
  }
}
