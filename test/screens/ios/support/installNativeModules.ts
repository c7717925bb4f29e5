import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { NativeModules } from 'react-native';

// Import this file before a library: each one looks up its native module when it loads. The
// libraries' JavaScript then runs for real.

export const CONTAINER_DIRECTORY = fs.mkdtempSync(path.join(tmpdir(), 'pollex-container-'));

beforeEach(() => {
  for (const name of ['Documents', 'Library', 'tmp']) {
    fs.rmSync(`${CONTAINER_DIRECTORY}/${name}`, { recursive: true, force: true });
    fs.mkdirSync(`${CONTAINER_DIRECTORY}/${name}`);
  }
});

afterEach(() => jest.clearAllMocks());

afterAll(() => fs.rmSync(CONTAINER_DIRECTORY, { recursive: true }));

NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: jest.fn() };
NativeModules.RNShare = { getConstants: () => ({}), open: jest.fn() };
NativeModules.RNDocumentPicker = { pick: jest.fn() };
NativeModules.RNHapticFeedback = { trigger: jest.fn() };
NativeModules.RNCClipboard = { setString: jest.fn(), addListener: jest.fn(), removeListeners: jest.fn() };
NativeModules.ReactNativeFs = {
  getConstants: () => ({
    DocumentDirectoryPath: `${CONTAINER_DIRECTORY}/Documents`,
    LibraryDirectoryPath: `${CONTAINER_DIRECTORY}/Library`,
    TemporaryDirectoryPath: `${CONTAINER_DIRECTORY}/tmp/`,
  }),
  exists: async filePath => fs.existsSync(filePath),
  getFSInfo: async () => ({ freeSpace: 2048, totalSpace: 4096 }),
  readDir: async directory => fs.readdirSync(directory).map(name => ({ name })),
  stat: async filePath => fs.statSync(filePath),
  unlink: jest.fn(async filePath => fs.rmSync(filePath, { recursive: true })),
};
