import { isSyncedTab } from 'src/domain/sync/tabRecord';
import { getActiveTab } from 'src/domain/tabs/tabSet';
import type { SimulatedDevice } from 'test/unit/sync/simulation/createSimulatedDevice';

export interface Random {
  /** An integer from 0 to `limit` - 1. */
  pickInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
}

type UserAction = (device: SimulatedDevice, random: Random) => unknown;

/** Few addresses, so that devices often save and visit the same one. */
function pickLink({ pickInteger }: Random) {
  const url = `https://example.com/${pickInteger(8)}${pickInteger(4) === 0 ? '#top' : ''}`;
  return { url, title: `Title ${pickInteger(1000)}` };
}

function pickBookmark({ app }: SimulatedDevice, random: Random) {
  const { favorites, readLaterItems } = app.bookmarks.getState();
  return random.pickItem([...favorites, ...readLaterItems]);
}

function pickTab({ app }: SimulatedDevice, random: Random) {
  return random.pickItem(app.tabs.getState().tabs.filter(isSyncedTab));
}

const saveBookmark: UserAction = ({ app }, random) => {
  const kind = random.pickInteger(3) === 0 ? 'readLater' : 'favorite';
  return app.bookmarks.getState().saveBookmark(kind, pickLink(random));
};

const editBookmark: UserAction = (device, random) => {
  const bookmark = pickBookmark(device, random);
  const { url, title } = pickLink(random);
  if (bookmark) {
    const address = random.pickInteger(4) === 0 ? url : bookmark.url;
    device.app.bookmarks.getState().editBookmark(bookmark.id, { title, address });
  }
};

const markAsRead: UserAction = (device, random) =>
  device.app.bookmarks.getState().markAsRead(pickBookmark(device, random)?.id ?? '');

const deleteBookmark: UserAction = (device, random) =>
  device.app.bookmarks.getState().deleteBookmark(pickBookmark(device, random)?.id ?? '');

const undoListDeletion: UserAction = ({ app }) => {
  const { toast, dismissToast } = app.toasts.getState();
  if (toast?.message.startsWith('Removed')) {
    toast.action?.onPress();
  }
  dismissToast();
};

const visitPage: UserAction = ({ app }, random) =>
  app.history.getState().recordVisit(pickLink(random));

const deleteHistoryEntry: UserAction = ({ app }, random) => {
  const { entries, deleteEntry } = app.history.getState();
  deleteEntry(random.pickItem(entries)?.id ?? '');
};

const clearHistory: UserAction = ({ app }, random) => {
  const range = random.pickItem(['lastHour', 'lastHour', 'today', 'all'] as const);
  return app.history.getState().clearHistory(range ?? 'all');
};

const openTab: UserAction = (device, random) => {
  const { openBlankTab, updateTab } = device.app.tabs.getState();
  const isPrivate = random.pickInteger(4) === 0;
  const tabId = openBlankTab({ isPrivate });
  updateTab(tabId, isPrivate ? { url: 'https://private.example/' } : pickLink(random));
  if (!isPrivate) {
    device.logTabWrite(tabId);
  }
};

const selectTab: UserAction = (device, random) =>
  device.app.tabs.getState().selectTab(pickTab(device, random)?.id ?? '');

const navigateTab: UserAction = (device, random) => {
  const tab = getActiveTab(device.app.tabs.getState());
  if (isSyncedTab(tab)) {
    const link = pickLink(random);
    device.app.tabs
      .getState()
      .updateTab(tab.id, { ...link, title: `${tab.updatedAt} ${link.title}` });
    device.logTabWrite(tab.id, link.url === tab.url);
  }
};

const closeTab: UserAction = (device, random) => {
  const tab = pickTab(device, random);
  if (tab) {
    device.app.tabs.getState().closeTab(tab.id);
    device.logTabWrite(tab.id);
  }
};

/** A repeated action is proportionally more likely. */
export const USER_ACTIONS = [
  ...[saveBookmark, saveBookmark, editBookmark, editBookmark, markAsRead, deleteBookmark],
  ...[visitPage, visitPage, visitPage, deleteHistoryEntry, clearHistory, undoListDeletion],
  ...[openTab, selectTab, navigateTab, navigateTab, closeTab],
];
