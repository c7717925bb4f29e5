import { useEffect, useState, useSyncExternalStore } from 'react';
import { Text, View } from 'react-native';
import type { PageCommand } from 'src/domain/pageMessages/pageCommand';
import type { LoadFailureReason } from 'src/domain/pages/loadFailure';
import type { ArticleContent } from 'src/domain/reader/article';
import type { PageViewProps, ReaderViewProps } from 'src/services/pageEngine';
import type { FakePageEngine } from 'test/fakes/createFakePageEngine';

export interface FakePage {
  title?: string;
  text?: string;
  mimeType?: string;
  article?: ArticleContent;
  failureReason?: LoadFailureReason;
  /** The load starts and then waits for the test's own events. */
  isPending?: boolean;
}

function parseCommand(source: string): PageCommand {
  const prefix = '{"detail":';
  return JSON.parse(source.slice(source.lastIndexOf(prefix), source.lastIndexOf('));'))).detail;
}

/** Makes `engine` answer its commands with the events that WebKit and the page scripts send. */
export function createFakeWeb(engine: FakePageEngine, pagesByUrl: Record<string, FakePage>) {
  const historiesByTabId = new Map<string, { urls: string[]; index: number }>();
  const requestedUrls: string[] = [];
  let findResult = { requestId: '', activeIndex: 0, matchCount: 0 };

  const getHistory = (tabId: string) => historiesByTabId.get(tabId) ?? { urls: [], index: -1 };
  const getUrl = (tabId: string) => getHistory(tabId).urls[getHistory(tabId).index] ?? '';

  function loadEntry(tabId: string, urls: string[], index: number) {
    const url = urls[index];
    const { failureReason, isPending, mimeType, title = new URL(url).host } = pagesByUrl[url] ?? {};
    requestedUrls.push(url);
    setTimeout(() => {
      if (failureReason || isPending) {
        engine.emit({ tabId, type: 'started' });
      } else {
        historiesByTabId.set(tabId, { urls, index });
        const directions = { canGoBack: index > 0, canGoForward: index < urls.length - 1 };
        engine.emit({ tabId, type: 'backForwardChanged', ...directions });
        engine.emitLoad(tabId, url, { title, mimeType });
      }
      if (failureReason) {
        engine.emit({ tabId, type: 'failed', url, reason: failureReason });
      }
    });
  }

  function loadUrl(tabId: string, url: string) {
    const { urls, index } = getHistory(tabId);
    loadEntry(tabId, [...urls.slice(0, index + 1), url], index + 1);
  }

  function traverseHistory(tabId: string, step: number) {
    loadEntry(tabId, getHistory(tabId).urls, getHistory(tabId).index + step);
  }

  function createAnswer({ text = '', article }: FakePage, command: PageCommand) {
    switch (command.type) {
      case 'findText': {
        const matchCount = text.split(command.query).length - 1;
        findResult = { requestId: command.requestId, activeIndex: 0, matchCount };
        return { type: 'findResultChanged', ...findResult };
      }
      case 'moveToMatch': {
        const { activeIndex, matchCount } = findResult;
        findResult.activeIndex = (activeIndex + command.step + matchCount) % matchCount;
        return { type: 'findResultChanged', ...findResult };
      }
      case 'getFaviconUrl':
        return { ...command, type: 'faviconUrlFound', url: null };
      case 'checkArticle':
        return { ...command, type: 'articleChecked', isArticle: article !== undefined };
      case 'extractArticle':
        return { ...command, type: 'articleExtracted', content: article ?? null };
      case 'closeFind':
        return null;
    }
  }

  const pageEngine: FakePageEngine = {
    ...engine,
    loadUrl,
    reload: tabId => traverseHistory(tabId, 0),
    goBack: tabId => traverseHistory(tabId, -1),
    goForward: tabId => traverseHistory(tabId, 1),
    stopLoading: tabId => void setTimeout(() => engine.emit({ tabId, type: 'finished' })),
    runScript(tabId, source) {
      const answer = createAnswer(pagesByUrl[getUrl(tabId)] ?? {}, parseCommand(source));
      if (answer) {
        const data = JSON.stringify(answer);
        setTimeout(() => engine.emit({ tabId, type: 'messagePosted', data }));
      }
    },
  };

  function PageView({ tabId, initialUrl, isPrivate }: PageViewProps) {
    const [mountedUrl] = useState(initialUrl);
    const url = useSyncExternalStore(engine.subscribe, () => getUrl(tabId));
    useEffect(() => {
      loadUrl(tabId, mountedUrl);
      return () => void historiesByTabId.delete(tabId);
    }, [tabId, mountedUrl]);
    return (
      <View testID="page" nativeID={tabId} aria-valuetext={url}>
        {isPrivate && <Text>Private data store</Text>}
      </View>
    );
  }

  return { pageEngine, PageView, requestedUrls };
}

export function FakeReaderView({ html, onLinkPress }: ReaderViewProps) {
  return (
    <Text testID="reader" onPress={() => onLinkPress(/href="([^"]+)"/.exec(html)?.[1] ?? '')}>
      {html}
    </Text>
  );
}
