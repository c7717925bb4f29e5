import { runAndFlush, type LaunchedApp } from 'test/screens/support/launchApp';
import { PDF_URL } from 'test/screens/support/samplePages';
import { pressButton } from 'test/screens/support/userActions';

export function emitResponse(app: LaunchedApp, transferId: string, overrides: object = {}) {
  return runAndFlush(() =>
    app.downloader.emit({
      type: 'responseReceived',
      transferId,
      initiatingTabId: null,
      url: PDF_URL,
      suggestedFileName: 'report.pdf',
      mimeType: 'application/pdf',
      bytesTotal: 2_000_000,
      statusCode: 200,
      ...overrides,
    }),
  );
}

export function getLastTransferId(app: LaunchedApp) {
  return app.downloader.requests.at(-1).transferId;
}

/** Chooses Download file for a link, which opens Downloads. Returns the transfer's id. */
export async function downloadLink(app: LaunchedApp, url = PDF_URL, overrides: object = {}) {
  await app.longPressLink(url);
  await pressButton('Download file');
  const suggestedFileName = url.split('/').at(-1);
  await emitResponse(app, getLastTransferId(app), { url, suggestedFileName, ...overrides });
  return getLastTransferId(app);
}

export function finishTransfer({ downloader, fileSystem }: LaunchedApp, transferId: string) {
  fileSystem.files.set(downloader.destinations.get(transferId), new Uint8Array(1));
  return runAndFlush(() => downloader.emit({ type: 'finished', transferId, bytesDone: 2_000_000 }));
}
