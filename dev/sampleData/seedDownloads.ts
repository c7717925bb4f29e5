import type { StoreContext } from 'src/store/createStoreContext';
import { createDownloadStore } from 'src/store/downloads/createDownloadStore';
import type { TabStore } from 'src/store/tabs/createTabStore';

const FAILING_URLS = ['https://files.example/crossing.mp4', 'https://files.example/missing.pdf'];

/** Runs real transfers from files.example, one at a time. */
export async function seedDownloads(
  context: StoreContext,
  tabs: TabStore,
  fileNames: string[],
): Promise<void> {
  const downloads = createDownloadStore(context, tabs);
  await downloads.getState().loadDownloads();
  const finishedUrls = fileNames.map(
    fileName => `https://files.example/timetable/${encodeURIComponent(fileName)}`,
  );
  for (const url of [...FAILING_URLS, ...finishedUrls]) {
    downloads.getState().startDownload({ url, tabId: tabs.getState().activeTabId });
    await new Promise<void>(resolve => {
      const unsubscribe = downloads.subscribe(({ downloadsById }) => {
        if (
          Object.values(downloadsById).every(({ state }) => state === 'done' || state === 'failed')
        ) {
          unsubscribe();
          resolve();
        }
      });
    });
  }
}
