import type { ComponentType } from 'react';
import type { ContentBlocker } from 'src/services/contentBlocker';
import type { Downloader } from 'src/services/downloader';
import type { FileSystem } from 'src/services/fileSystem';
import type { KeyValueStorage, StorageArea } from 'src/services/keyValueStorage';
import type { FaviconClient, RulesApi } from 'src/services/network';
import type { PageEngine, PageViewProps, ReaderViewProps } from 'src/services/pageEngine';
import type { SyncStore } from 'src/services/syncStore';
import type {
  AppLauncher,
  Clipboard,
  Clock,
  DocumentPicker,
  Haptics,
  ShareSheet,
} from 'src/services/system';

/** What the stores need from the device. */
export interface DeviceServices {
  appLauncher: AppLauncher;
  clipboard: Clipboard;
  clock: Clock;
  contentBlocker: ContentBlocker;
  documentPicker: DocumentPicker;
  downloader: Downloader;
  faviconClient: FaviconClient;
  fileSystem: FileSystem;
  haptics: Haptics;
  /** Returns the same instance for every call with the same `area`. */
  openStorage: (area: StorageArea) => KeyValueStorage;
  pageEngine: PageEngine;
  rulesApi: RulesApi;
  shareSheet: ShareSheet;
  syncStore: SyncStore;
}

export interface Services extends DeviceServices {
  PageView: ComponentType<PageViewProps>;
  ReaderView: ComponentType<ReaderViewProps>;
  /** The system text size as a multiplier: 1 by default and 3.571 at the largest setting. */
  useTextScale: () => number;
}
