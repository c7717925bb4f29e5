import type { PageChannel } from 'src/store/pageFeatures/createPageChannel';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface FindState {
  /** Null while the query is empty, and until the page first answers. */
  result: { activeIndex: number; matchCount: number } | null;
  /** `obscuredHeight` is the height, in points, of the page view that keyboard and bar cover. */
  findText(tabId: string, query: string, obscuredHeight: number): void;
  moveToMatch(step: 1 | -1): void;
  closeFind(): void;
}

export type FindStore = StoreApi<FindState>;

export function createFindStore(channel: PageChannel): FindStore {
  let search: { tabId: string; requestId: string; query: string; obscuredHeight: number } | null =
    null;

  const store = createStore<FindState>((set, get) => ({
    result: null,
    findText(tabId, query, obscuredHeight) {
      if (query === '' || search?.tabId !== tabId) {
        get().closeFind();
      }
      if (query !== '') {
        const request = { requestId: createUuid(), query, obscuredHeight };
        search = { tabId, ...request };
        channel.sendCommand(tabId, { type: 'findText', ...request });
      }
    },
    moveToMatch(step) {
      if (search) {
        channel.sendCommand(search.tabId, { type: 'moveToMatch', step });
      }
    },
    closeFind() {
      if (search) {
        channel.sendCommand(search.tabId, { type: 'closeFind' });
        search = null;
        set({ result: null });
      }
    },
  }));

  channel.subscribeToMessages(({ message }) => {
    if (message.type !== 'findResultChanged' || message.requestId !== search?.requestId) {
      return;
    }
    const { activeIndex, matchCount } = message;
    const { result } = store.getState();
    if (result?.activeIndex !== activeIndex || result.matchCount !== matchCount) {
      store.setState({ result: { activeIndex, matchCount } });
    }
  });

  channel.subscribeToPageEvents(({ tabId, type }) => {
    if (search?.tabId !== tabId) {
      return;
    }
    if (type === 'committed' || type === 'processTerminated') {
      store.setState({ result: null });
    } else if (type === 'finished') {
      store.getState().findText(tabId, search.query, search.obscuredHeight);
    }
  });
  return store;
}
