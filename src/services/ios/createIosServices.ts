import Clipboard from '@react-native-clipboard/clipboard';
import NativeContentBlocker from 'modules/pollex-native/specs/NativePollexContentBlocker';
import NativeDownloader from 'modules/pollex-native/specs/NativePollexDownloader';
import NativePageEngine from 'modules/pollex-native/specs/NativePollexPageEngine';
import NativeTextFile from 'modules/pollex-native/specs/NativePollexTextFile';
import { Linking, useWindowDimensions } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { createFaviconClient } from 'src/networking/createFaviconClient';
import { createRulesApi } from 'src/networking/createRulesApi';
import { createCloudKitSyncStore } from 'src/services/ios/createCloudKitSyncStore';
import { createContentBlocker } from 'src/services/ios/createContentBlocker';
import { createDocumentPicker } from 'src/services/ios/createDocumentPicker';
import { createDownloader } from 'src/services/ios/createDownloader';
import { createFileSystem } from 'src/services/ios/createFileSystem';
import { createShareSheet } from 'src/services/ios/createShareSheet';
import { createPageEngine } from 'src/services/ios/page/createPageEngine';
import { createPageView } from 'src/services/ios/page/createPageView';
import { createViewRegistry } from 'src/services/ios/page/createViewRegistry';
import { ReaderView } from 'src/services/ios/page/ReaderView';
import { createStorageOpener } from 'src/services/ios/storage/createStorageOpener';
import type { Services } from 'src/services/services';

const IMPACT_TYPES = { light: 'impactLight', medium: 'impactMedium' } as const;

function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

export function createIosServices(apiBaseUrl: string): Services {
  const fileSystem = createFileSystem(NativeTextFile);
  const views = createViewRegistry();

  return {
    appLauncher: { openUrl: url => Linking.openURL(url) },
    clipboard: { setText: text => Clipboard.setString(text) },
    clock: { getTime: () => Date.now() },
    contentBlocker: createContentBlocker(NativeContentBlocker),
    documentPicker: createDocumentPicker(),
    downloader: createDownloader(NativeDownloader),
    faviconClient: createFaviconClient(),
    fileSystem,
    haptics: { playImpact: strength => HapticFeedback.trigger(IMPACT_TYPES[strength]) },
    openStorage: createStorageOpener(fileSystem),
    pageEngine: createPageEngine(NativePageEngine, views),
    rulesApi: createRulesApi(apiBaseUrl),
    shareSheet: createShareSheet(),
    syncStore: createCloudKitSyncStore(),
    PageView: createPageView(views),
    ReaderView,
    useTextScale,
  };
}
