import { createIframePageEngine } from 'dev/pageView/createIframePageEngine';
import { createIframePageView } from 'dev/pageView/createIframePageView';
import { IframeReaderView } from 'dev/pageView/IframeReaderView';
import type { PreviewOptions } from 'dev/previewOptions';
import { createCacheFileSystem } from 'dev/services/createCacheFileSystem';
import { createFileInputPicker } from 'dev/services/createFileInputPicker';
import { createLocalStorage } from 'dev/services/createLocalStorage';
import { createPreviewSyncStore } from 'dev/services/createPreviewSyncStore';
import { createRelayClient } from 'dev/services/createRelayClient';
import { createRelayDownloader } from 'dev/services/createRelayDownloader';
import { createRelayFaviconClient } from 'dev/services/createRelayFaviconClient';
import { showSystemSheet } from 'dev/services/showSystemSheet';
import { createRulesApi } from 'src/networking/createRulesApi';
import type { Services } from 'src/services/services';
import { createFakeContentBlocker } from 'test/fakes/createFakeContentBlocker';

export function createPreviewServices(options: PreviewOptions): Services {
  const relay = createRelayClient(options.offline);
  const fileSystem = createCacheFileSystem();
  const downloader = createRelayDownloader(relay, fileSystem);
  const pageEngine = createIframePageEngine(relay, downloader);

  return {
    PageView: createIframePageView(pageEngine),
    ReaderView: IframeReaderView,
    useTextScale: () => options.textScale,
    appLauncher: { openUrl: url => showSystemSheet('Another app', url) },
    clipboard: { setText: text => void navigator.clipboard.writeText(text).catch(console.warn) },
    clock: { getTime: Date.now },
    contentBlocker: createFakeContentBlocker(),
    documentPicker: createFileInputPicker(fileSystem),
    downloader,
    faviconClient: createRelayFaviconClient(relay),
    fileSystem,
    haptics: { playImpact: strength => console.debug('haptic', strength) },
    openStorage: createLocalStorage(),
    pageEngine,
    rulesApi: options.offline
      ? { fetchLatestRules: () => Promise.reject(new Error('offline=true: no request was sent')) }
      : createRulesApi(`${location.origin}/api`),
    shareSheet: {
      shareUrl: url => showSystemSheet('Share sheet', url),
      async shareFile(path) {
        const file = new File([await fileSystem.readBlob(path)], path.replace(/.*\//, ''));
        await showSystemSheet('Share sheet', `${file.name} · ${file.size} bytes`, file);
      },
    },
    syncStore: createPreviewSyncStore(options),
  };
}
