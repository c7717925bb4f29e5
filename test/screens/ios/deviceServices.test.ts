import { CONTAINER_DIRECTORY } from 'test/screens/ios/support/installNativeModules';
import { act, renderHook } from '@testing-library/react-native';
import fs from 'node:fs';
import { Dimensions, Linking, NativeModules } from 'react-native';
import { createFakeTurboModule } from 'test/screens/ios/support/createFakeTurboModule';

jest.mock('react-native-mmkv', () => require('test/screens/ios/support/fileBackedMmkv'));

for (const name of ['CloudKit', 'ContentBlocker', 'Downloader', 'PageEngine', 'TextFile']) {
  NativeModules[`Pollex${name}`] = createFakeTurboModule(`NativePollex${name}`);
}
const { createIosServices } = require('src/services/ios/createIosServices');
const services = createIosServices('https://rules.example');

describe('fileSystem', () => {
  test('the temporary directory has no trailing slash', () => {
    expect(services.fileSystem.temporaryDirectory).toBe(`${CONTAINER_DIRECTORY}/tmp`);
  });

  test('deleting an absent file succeeds', async () => {
    const deletion = services.fileSystem.deleteFile(`${CONTAINER_DIRECTORY}/absent`);

    await expect(deletion).resolves.toBeUndefined();
  });

  test('a deletion that leaves the file in place rejects', async () => {
    NativeModules.ReactNativeFs.unlink.mockRejectedValueOnce(new Error('EPERM'));

    const deletion = services.fileSystem.deleteFile(`${CONTAINER_DIRECTORY}/tmp`);

    await expect(deletion).rejects.toThrow('EPERM');
  });

  test('the free byte count is the free space of the volume', async () => {
    await expect(services.fileSystem.getFreeByteCount()).resolves.toBe(2048);
  });
});

describe('shareSheet', () => {
  test('dismissing the sheet is not an error', async () => {
    NativeModules.RNShare.open.mockResolvedValue({ success: false, message: '' });

    await expect(services.shareSheet.shareUrl('https://news.example/')).resolves.toBeUndefined();
  });

  test.each([
    ['https://shop.example/?size[]=a%20b|c', 'https://shop.example/?size%5B%5D=a%20b%7Cc'],
    ['https://shop.example/100%?q=%2F', 'https://shop.example/100%25?q=%2F'],
    ['http://[::1]:8000/a', 'http://[::1]:8000/a'],
  ])('%s is shared as the RFC 3986 URL %s', async (url, expectedUrl) => {
    NativeModules.RNShare.open.mockResolvedValue({ success: true, message: '' });

    await services.shareSheet.shareUrl(url);

    expect(NativeModules.RNShare.open.mock.lastCall[0].urls).toEqual([expectedUrl]);
  });

  test('URL syntax in a file name is escaped', async () => {
    NativeModules.RNShare.open.mockResolvedValue({ success: true, message: '' });

    await services.shareSheet.shareFile('/Documents/50% off #1?.pdf');

    expect(NativeModules.RNShare.open.mock.lastCall[0].urls).toEqual([
      'file:///Documents/50%25%20off%20%231%3F.pdf',
    ]);
  });
});

describe('documentPicker', () => {
  test('a picked file has its decoded path and its size', async () => {
    const path = `${CONTAINER_DIRECTORY}/tmp/Safari Bookmarks.html`;
    fs.writeFileSync(path, '<html>');
    NativeModules.RNDocumentPicker.pick.mockResolvedValue([
      { uri: `file://${encodeURI(path)}`, size: null },
    ]);

    await expect(services.documentPicker.pickFile()).resolves.toEqual({ path, byteCount: 6 });
  });

  test('cancelling resolves to null', async () => {
    NativeModules.RNDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(services.documentPicker.pickFile()).resolves.toBeNull();
  });

  test('any other failure rejects', async () => {
    NativeModules.RNDocumentPicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(services.documentPicker.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

test('copied text reaches the pasteboard', () => {
  services.clipboard.setText('https://news.example/');

  expect(NativeModules.RNCClipboard.setString).toHaveBeenCalledWith('https://news.example/');
});

test('a light impact plays the light haptic', () => {
  services.haptics.playImpact('light');

  expect(NativeModules.RNHapticFeedback.trigger.mock.lastCall[0]).toBe('impactLight');
});

test('opening a scheme that no app handles rejects', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(services.appLauncher.openUrl('sampleapp://open')).rejects.toThrow();
});

test('the text scale follows the system setting', () => {
  const { result } = renderHook(services.useTextScale);

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 3.571 } }));

  expect(result.current).toBe(3.571);
});
