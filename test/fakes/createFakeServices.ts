import type { DeviceServices } from 'src/services/services';
import type { PickedFile } from 'src/services/system';
import { createFakeClock } from 'test/fakes/createFakeClock';
import { createFakeContentBlocker } from 'test/fakes/createFakeContentBlocker';
import { createFakeDownloader } from 'test/fakes/createFakeDownloader';
import { createFakePageEngine } from 'test/fakes/createFakePageEngine';
import { createFakeRulesApi } from 'test/fakes/createFakeRulesApi';
import { createFakeSyncStore } from 'test/fakes/createFakeSyncStore';
import { createMemoryFileSystem } from 'test/fakes/createMemoryFileSystem';
import { createMemoryStorage } from 'test/fakes/createMemoryStorage';

const FAVICON_DATA_URI = 'data:image/png;base64,iVBORw0KGgo=';

/** What the app asked of the services that have no state of their own. */
function createCallLog() {
  return {
    copiedTexts: new Array<string>(),
    faviconUrls: new Array<string>(),
    hapticStrengths: new Array<string>(),
    launchedUrls: new Array<string>(),
    sharedPaths: new Array<string>(),
    sharedUrls: new Array<string>(),
  };
}

/** Pass the `storage` of an earlier set of services to simulate a relaunch. */
export function createFakeServices(storage = createMemoryStorage()) {
  const callLog = createCallLog();
  const documentPicker: { pickedFile: PickedFile | null } & DeviceServices['documentPicker'] = {
    pickedFile: null,
    pickFile: async () => documentPicker.pickedFile,
  };
  const services = {
    appLauncher: { openUrl: async url => void callLog.launchedUrls.push(url) },
    clipboard: { setText: text => void callLog.copiedTexts.push(text) },
    clock: createFakeClock(),
    contentBlocker: createFakeContentBlocker(),
    documentPicker,
    downloader: createFakeDownloader(),
    faviconClient: {
      async fetchFavicon(url): Promise<string | null> {
        callLog.faviconUrls.push(url);
        return FAVICON_DATA_URI;
      },
    },
    fileSystem: createMemoryFileSystem(),
    haptics: { playImpact: strength => void callLog.hapticStrengths.push(strength) },
    openStorage: storage.openStorage,
    pageEngine: createFakePageEngine(),
    rulesApi: createFakeRulesApi(),
    shareSheet: {
      shareUrl: async url => void callLog.sharedUrls.push(url),
      shareFile: async path => void callLog.sharedPaths.push(path),
    },
    syncStore: createFakeSyncStore(),
  } satisfies DeviceServices;
  return { ...services, storage, callLog };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
