import { runInNewContext } from 'node:vm';
import type { PageCommand } from 'src/domain/pageMessages/pageCommand';
import { ARTICLE_SCRIPT_SOURCE } from 'src/pageScripts/generated/sources';
import { createStoreContext } from 'src/store/createStoreContext';
import { createPageChannel } from 'src/store/pageFeatures/createPageChannel';
import { createTabStore } from 'src/store/tabs/createTabStore';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { flushPromises } from 'test/unit/downloads/downloadHarness';

/** Evaluates a command script and returns the command that a page would receive. */
function readCommand(source: string): PageCommand {
  const dispatchEvent = jest.fn();
  runInNewContext(source.replace(ARTICLE_SCRIPT_SOURCE, ''), {
    window: { dispatchEvent },
    CustomEvent: function (_type: string, options: object) {
      return options;
    },
  });
  return dispatchEvent.mock.calls[0][0].detail;
}

export function createPageHarness(services = createFakeServices()) {
  const { pageEngine } = services;
  const context = createStoreContext(services);
  const tabs = createTabStore(context);
  const getActiveTabId = () => tabs.getState().activeTabId;
  const getCommands = () =>
    pageEngine.getCalls('runScript').map(([, source]) => readCommand(String(source)));

  function postMessage(message: object, tabId = getActiveTabId()) {
    pageEngine.emit({ tabId, type: 'messagePosted', data: JSON.stringify(message) });
  }

  return {
    services,
    context,
    tabs,
    channel: createPageChannel(pageEngine),
    getActiveTabId,
    getCommands,
    postMessage,
    /** Posts `message` with the `requestId` of the last command that has one. */
    async postAnswer(message: object, tabId = getActiveTabId()) {
      const requestId = getCommands().findLast(command => 'requestId' in command)?.requestId;
      postMessage({ requestId, ...message }, tabId);
      await flushPromises();
    },
    loadPage(url: string) {
      tabs.getState().updateTab(getActiveTabId(), { url });
      pageEngine.emitLoad(getActiveTabId(), url);
    },
  };
}
