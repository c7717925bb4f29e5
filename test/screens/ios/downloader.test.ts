import { createDownloader } from 'src/services/ios/createDownloader';
import { createFakeTurboModule } from 'test/screens/ios/support/createFakeTurboModule';

const transferId = 'transfer-1';
const REQUEST = { transferId, url: 'https://files.example/a.pdf', tabId: 'tab-1', isPrivate: true };
const RESPONSE = {
  transferId,
  initiatingTabId: null,
  url: REQUEST.url,
  suggestedFileName: 'a.pdf',
  mimeType: 'application/pdf',
  statusCode: 200,
};

function setUpDownloader() {
  const nativeDownloader = createFakeTurboModule('NativePollexDownloader');
  const downloader = createDownloader(nativeDownloader);
  const events = [];
  downloader.subscribe(event => events.push(event));
  return { nativeDownloader, downloader, events };
}

test('a transfer starts in the data store of its tab', () => {
  const { nativeDownloader, downloader } = setUpDownloader();

  downloader.startTransfer(REQUEST);

  expect(nativeDownloader.startTransfer).toHaveBeenCalledWith(transferId, REQUEST.url, 'tab-1', true);
});

test('a transfer reports its response, its progress and its end', () => {
  const { nativeDownloader, events } = setUpDownloader();

  nativeDownloader.emit('onResponseReceived', { ...RESPONSE, expectedByteCount: 900 });
  nativeDownloader.emit('onBytesWritten', { transferId, bytesDone: 300 });
  nativeDownloader.emit('onTransferFinished', { transferId, bytesDone: 900 });

  expect(events).toEqual([
    { type: 'responseReceived', ...RESPONSE, bytesTotal: 900 },
    { type: 'progressChanged', transferId, bytesDone: 300 },
    { type: 'finished', transferId, bytesDone: 900 },
  ]);
});

test('a response without a length has no total', () => {
  const { nativeDownloader, events } = setUpDownloader();

  nativeDownloader.emit('onResponseReceived', { ...RESPONSE, expectedByteCount: -1 });

  expect(events[0].bytesTotal).toBeNull();
});

test('a blob download that a page started names its tab and has no status code', () => {
  const { nativeDownloader, events } = setUpDownloader();
  const fields = { initiatingTabId: 'tab-1', url: 'blob:https://a.example/1', statusCode: null };

  nativeDownloader.emit('onResponseReceived', { ...RESPONSE, ...fields, expectedByteCount: 12 });

  expect(events[0]).toMatchObject(fields);
});

test.each([
  ['NSURLErrorDomain', -1009, '', 0, 'offline'],
  ['NSURLErrorDomain', -1005, 'kCFErrorDomainCFNetwork', -1005, 'interrupted'],
  ['NSPOSIXErrorDomain', 28, '', 0, 'noSpace'],
  ['NSCocoaErrorDomain', 640, '', 0, 'noSpace'],
  ['NSURLErrorDomain', -3000, 'NSPOSIXErrorDomain', 28, 'noSpace'],
  ['NSURLErrorDomain', 28, '', 0, 'interrupted'],
])(
  '%s %d caused by "%s" %d fails as %s',
  (errorDomain, errorCode, underlyingErrorDomain, underlyingErrorCode, reason) => {
    const { nativeDownloader, events } = setUpDownloader();

    nativeDownloader.emit('onTransferFailed', {
      transferId,
      errorDomain,
      errorCode,
      underlyingErrorDomain,
      underlyingErrorCode,
    });

    expect(events).toEqual([{ type: 'failed', transferId, reason }]);
  },
);

test('an event that was queued before the cancellation is dropped', () => {
  const { nativeDownloader, downloader, events } = setUpDownloader();

  downloader.cancelTransfer(transferId);
  nativeDownloader.emit('onTransferFinished', { transferId, bytesDone: 900 });

  expect(events).toEqual([]);
});

test('a cancelled transfer reports again when it is restarted', () => {
  const { nativeDownloader, downloader, events } = setUpDownloader();
  downloader.cancelTransfer(transferId);

  downloader.startTransfer(REQUEST);
  nativeDownloader.emit('onBytesWritten', { transferId, bytesDone: 1 });

  expect(events).toHaveLength(1);
});
