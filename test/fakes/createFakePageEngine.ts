import { createEmitter } from 'src/services/createEmitter';
import type { PageEngine, PageEvent } from 'src/services/pageEngine';

type CommandName = Exclude<keyof PageEngine, 'subscribe'>;

export interface FakePageEngine extends PageEngine {
  emit(event: PageEvent): void;
  /** Emits the events of a successful top-frame load. */
  emitLoad(tabId: string, url: string, options?: { title?: string; mimeType?: string }): void;
  /** The argument list of each call to the command, oldest first. */
  getCalls(name: CommandName): unknown[][];
}

export function createFakePageEngine(): FakePageEngine {
  const emitter = createEmitter<PageEvent>();
  const calls: { name: CommandName; parameters: unknown[] }[] = [];
  const createRecorder =
    (name: CommandName) =>
    (...parameters: unknown[]) =>
      void calls.push({ name, parameters });

  return {
    ...emitter,
    emitLoad(tabId, url, { title = '', mimeType = 'text/html' } = {}) {
      emitter.emit({ tabId, type: 'started' });
      emitter.emit({ tabId, type: 'committed', url, mimeType });
      emitter.emit({ tabId, type: 'titleChanged', title });
      emitter.emit({ tabId, type: 'finished' });
    },
    getCalls: name => calls.filter(call => call.name === name).map(call => call.parameters),
    loadUrl: createRecorder('loadUrl'),
    reload: createRecorder('reload'),
    stopLoading: createRecorder('stopLoading'),
    goBack: createRecorder('goBack'),
    goForward: createRecorder('goForward'),
    setZoomLevel: createRecorder('setZoomLevel'),
    scrollToOffset: createRecorder('scrollToOffset'),
    runScript: createRecorder('runScript'),
    setActiveTabId: createRecorder('setActiveTabId'),
    setSiteExceptions: createRecorder('setSiteExceptions'),
    discardTabState: createRecorder('discardTabState'),
    resetPrivateDataStore: createRecorder('resetPrivateDataStore'),
    clearWebsiteData: async () => createRecorder('clearWebsiteData')(),
  };
}
