import type { DeviceServices } from 'src/services/services';
import { createBlockingStore, type BlockingStore } from 'src/store/blocking/createBlockingStore';
import { createBookmarkStore, type BookmarkStore } from 'src/store/bookmarks/createBookmarkStore';
import {
  createBookmarkTransferStore,
  type BookmarkTransferStore,
} from 'src/store/bookmarks/createBookmarkTransferStore';
import type { SettingsStore } from 'src/store/createSettingsStore';
import { createSiteControlStore, type SiteControlStore } from 'src/store/createSiteControlStore';
import { createStoreContext } from 'src/store/createStoreContext';
import type { ToastStore } from 'src/store/createToastStore';
import { createDownloadStore, type DownloadStore } from 'src/store/downloads/createDownloadStore';
import { createHistoryStore, type HistoryStore } from 'src/store/history/createHistoryStore';
import { createArticleStore, type ArticleStore } from 'src/store/pageFeatures/createArticleStore';
import { createFaviconStore, type FaviconStore } from 'src/store/pageFeatures/createFaviconStore';
import { createFindStore, type FindStore } from 'src/store/pageFeatures/createFindStore';
import {
  createLinkMenuStore,
  type LinkMenuStore,
} from 'src/store/pageFeatures/createLinkMenuStore';
import { createPageChannel } from 'src/store/pageFeatures/createPageChannel';
import { createAppLinkStore, type AppLinkStore } from 'src/store/pages/createAppLinkStore';
import { createPageController, type PageController } from 'src/store/pages/createPageController';
import { createPageViewStore, type PageViewStore } from 'src/store/pages/createPageViewStore';
import { createSyncStatusStore, type SyncStatusStore } from 'src/store/sync/createSyncStatusStore';
import { createTabStore, type TabStore } from 'src/store/tabs/createTabStore';

export interface Stores {
  appLinks: AppLinkStore;
  articles: ArticleStore;
  blocking: BlockingStore;
  bookmarks: BookmarkStore;
  bookmarkTransfer: BookmarkTransferStore;
  downloads: DownloadStore;
  favicons: FaviconStore;
  find: FindStore;
  history: HistoryStore;
  linkMenu: LinkMenuStore;
  pageController: PageController;
  pageViews: PageViewStore;
  settings: SettingsStore;
  siteControls: SiteControlStore;
  sync: SyncStatusStore;
  tabs: TabStore;
  toasts: ToastStore;
  /** Call once, after the first frame: attaches the rule lists, loads the lists and starts sync. */
  startBackgroundWork(): Promise<void>;
}

/** Reads only the settings, tabs and site controls, since the first frame waits for it. */
export function createStores(services: DeviceServices): Stores {
  const context = createStoreContext(services);
  const channel = createPageChannel(services.pageEngine);
  const tabs = createTabStore(context);
  const pageViews = createPageViewStore(tabs);
  const blocking = createBlockingStore(context);
  const bookmarks = createBookmarkStore(context);
  const history = createHistoryStore(context);
  const pageController = createPageController(context, { tabs, pageViews, history, blocking });
  const articles = createArticleStore(context, channel, bookmarks);
  const downloads = createDownloadStore(context, tabs);
  const favicons = createFaviconStore(context, channel, tabs);
  const sync = createSyncStatusStore(context, { bookmarks, history, tabs });

  history.getState().subscribeToClears(range => {
    tabs.getState().removeClosedTabs(range);
    Promise.all([
      favicons.getState().removeFavicons(range),
      context.database.eraseDeletedValues('browser'),
    ]).catch(() => context.toasts.getState().showError('Couldn’t finish clearing history'));
  });

  downloads.subscribe(({ offer }, previousState) => {
    if (previousState.offer && !offer) {
      pageController.removeUnusedLinkTab();
    }
  });

  async function loadLists(): Promise<void> {
    favicons.getState().openCache();
    await bookmarks.getState().loadBookmarks();
    articles.getState().loadOfflineIndex();
    await history.getState().loadHistory();
    const { favorites, readLaterItems } = bookmarks.getState();
    await favicons
      .getState()
      .removeUnusedFavicons([
        tabs.getState().tabs,
        favorites,
        readLaterItems,
        history.getState().entries,
      ]);
  }

  return {
    appLinks: createAppLinkStore(context, tabs),
    articles,
    blocking,
    bookmarks,
    bookmarkTransfer: createBookmarkTransferStore(context, bookmarks),
    downloads,
    favicons,
    find: createFindStore(channel),
    history,
    linkMenu: createLinkMenuStore(context, channel, tabs),
    pageController,
    pageViews,
    settings: context.settings,
    siteControls: createSiteControlStore(context, tabs),
    sync,
    tabs,
    toasts: context.toasts,
    async startBackgroundWork() {
      await Promise.all([
        blocking.getState().startBlocking(),
        downloads.getState().loadDownloads(),
        loadLists(),
        sync.getState().startSync(),
      ]);
    },
  };
}
