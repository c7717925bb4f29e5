import { buildCommandScript } from 'src/domain/pageMessages/buildCommandScript';
import type { PageCommand } from 'src/domain/pageMessages/pageCommand';
import { parsePageMessage, type PageMessage } from 'src/domain/pageMessages/pageMessage';
import { ARTICLE_SCRIPT_SOURCE } from 'src/pageScripts/generated/sources';
import { createEmitter } from 'src/services/createEmitter';
import type { PageEngine } from 'src/services/pageEngine';
import { v4 as createUuid } from 'uuid';

/** A document that runs no script, such as a PDF, never answers. */
const ANSWER_TIMEOUT_MS = 10_000;

type RequestType = 'getFaviconUrl' | 'checkArticle' | 'extractArticle';

interface PendingRequest {
  tabId: string;
  type: RequestType;
  resolveRequest(answer: PageMessage | null): void;
}

export interface PageChannel {
  /** Receives each valid message that is not the answer to `requestAnswer`. */
  subscribeToMessages(listener: (event: { tabId: string; message: PageMessage }) => void): void;
  subscribeToPageEvents: PageEngine['subscribe'];
  sendCommand(tabId: string, command: PageCommand): void;
  /** Resolves to null when the tab's document is replaced, or does not answer in time. */
  requestAnswer(tabId: string, type: RequestType): Promise<PageMessage | null>;
}

export function createPageChannel(pageEngine: PageEngine): PageChannel {
  const messages = createEmitter<{ tabId: string; message: PageMessage }>();
  const pendingRequests = new Map<string, PendingRequest>();

  function getTabRequests(tabId: string): PendingRequest[] {
    return [...pendingRequests.values()].filter(request => request.tabId === tabId);
  }

  function receiveMessage(tabId: string, data: string): void {
    const isArticleExpected = getTabRequests(tabId).some(({ type }) => type === 'extractArticle');
    const message = parsePageMessage(data, isArticleExpected);
    if (!message) {
      return;
    }
    const request = 'requestId' in message ? pendingRequests.get(message.requestId) : undefined;
    if (request?.tabId === tabId) {
      request.resolveRequest(message);
    } else {
      messages.emit({ tabId, message });
    }
  }

  function sendCommand(tabId: string, command: PageCommand): void {
    const needsReadability = command.type === 'checkArticle' || command.type === 'extractArticle';
    const librarySource = needsReadability ? ARTICLE_SCRIPT_SOURCE : '';
    pageEngine.runScript(tabId, librarySource + buildCommandScript(command));
  }

  pageEngine.subscribe(event => {
    if (event.type === 'messagePosted') {
      receiveMessage(event.tabId, event.data);
    } else if (event.type === 'committed' || event.type === 'processTerminated') {
      getTabRequests(event.tabId).forEach(request => request.resolveRequest(null));
    }
  });

  return {
    subscribeToMessages: messages.subscribe,
    subscribeToPageEvents: listener => pageEngine.subscribe(listener),
    sendCommand,
    requestAnswer: (tabId, type) =>
      new Promise(resolve => {
        const requestId = createUuid();
        const timerId = setTimeout(() => resolveRequest(null), ANSWER_TIMEOUT_MS);
        function resolveRequest(answer: PageMessage | null): void {
          clearTimeout(timerId);
          pendingRequests.delete(requestId);
          resolve(answer);
        }
        pendingRequests.set(requestId, { tabId, type, resolveRequest });
        sendCommand(tabId, { type, requestId });
      }),
  };
}
