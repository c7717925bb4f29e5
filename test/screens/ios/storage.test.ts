import { CONTAINER_DIRECTORY } from 'test/screens/ios/support/installNativeModules';
import { waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import { NativeModules } from 'react-native';
import { createFileSystem } from 'src/services/ios/createFileSystem';
import { createStorageOpener } from 'src/services/ios/storage/createStorageOpener';
import { createFakeTurboModule } from 'test/screens/ios/support/createFakeTurboModule';
import { mmkvFaults } from 'test/screens/ios/support/fileBackedMmkv';

jest.mock('react-native-mmkv', () => require('test/screens/ios/support/fileBackedMmkv'));

const MARKER = 'https://marker.example/';
const DOCUMENTS_DIRECTORY = `${CONTAINER_DIRECTORY}/Documents`;

afterEach(() => {
  mmkvFaults.importedKeyLimit = Infinity;
});

function launchApp() {
  return createStorageOpener(createFileSystem(createFakeTurboModule('NativePollexTextFile')));
}

function openHistoryWithDeletedMarker() {
  const history = launchApp()('history');
  history.set('deleted', MARKER);
  history.set('first', 'one');
  history.set('second', 'two');
  history.remove('deleted');
  return history;
}

function readAllFiles() {
  return fs
    .readdirSync(CONTAINER_DIRECTORY, { recursive: true })
    .map(name => `${CONTAINER_DIRECTORY}/${name}`)
    .filter(filePath => fs.statSync(filePath).isFile())
    .map(filePath => fs.readFileSync(filePath, 'utf8'))
    .join('');
}

test('an area has one instance', () => {
  const openStorage = launchApp();

  expect(openStorage('history')).toBe(openStorage('history'));
});

test('areas do not share keys', () => {
  const openStorage = launchApp();

  openStorage('history').set('key', 'value');

  expect(openStorage('bookmarks').getString('key')).toBeUndefined();
});

test('nothing is stored where the Files app can see it', () => {
  launchApp()('browser').set('key', 'value');

  expect(fs.readdirSync(DOCUMENTS_DIRECTORY)).toEqual([]);
});

test("MMKV's empty default directory is removed from Documents", async () => {
  fs.mkdirSync(`${DOCUMENTS_DIRECTORY}/mmkv`);

  launchApp();

  await waitFor(() => expect(fs.readdirSync(DOCUMENTS_DIRECTORY)).toEqual([]));
});

test.each(['mmkv', 'mmkv/notes.txt'])("the user's file %s stays in Documents", async name => {
  const filePath = `${DOCUMENTS_DIRECTORY}/${name}`;
  fs.mkdirSync(filePath.replace(/\/[^/]+$/, ''), { recursive: true });
  fs.writeFileSync(filePath, 'notes');

  launchApp();
  await new Promise(setImmediate);

  expect(fs.existsSync(filePath)).toBe(true);
});

test('erasure removes the bytes of a deleted value', async () => {
  const history = openHistoryWithDeletedMarker();
  expect(readAllFiles()).toContain(MARKER);

  await history.eraseDeletedValues();

  expect(readAllFiles()).not.toContain(MARKER);
});

test('live values survive erasure and a relaunch', async () => {
  await openHistoryWithDeletedMarker().eraseDeletedValues();

  expect(launchApp()('history').getAllKeys()).toEqual(['first', 'second']);
});

test('a write during erasure is kept', async () => {
  const history = openHistoryWithDeletedMarker();

  const erasure = history.eraseDeletedValues();
  history.set('third', 'three');
  await erasure;

  expect(launchApp()('history').getString('third')).toBe('three');
});

test('two erasures at once lose nothing', async () => {
  const history = openHistoryWithDeletedMarker();

  await Promise.all([history.eraseDeletedValues(), history.eraseDeletedValues()]);

  expect(launchApp()('history').getAllKeys()).toEqual(['first', 'second']);
});

test('an incomplete copy is refused and loses nothing', async () => {
  const history = openHistoryWithDeletedMarker();
  mmkvFaults.importedKeyLimit = 1;

  await expect(history.eraseDeletedValues()).rejects.toThrow('keyCount=1, expected 2');

  expect(launchApp()('history').getAllKeys()).toEqual(['first', 'second']);
});

test('the next launch completes an erasure that a crash interrupted', async () => {
  const history = openHistoryWithDeletedMarker();
  NativeModules.ReactNativeFs.unlink.mockReturnValueOnce(new Promise(() => {}));
  void history.eraseDeletedValues();
  await waitFor(() => expect(NativeModules.ReactNativeFs.unlink).toHaveBeenCalled());
  expect(readAllFiles()).toContain(MARKER);

  launchApp()('history');

  await waitFor(() => expect(readAllFiles()).not.toContain(MARKER));
});
