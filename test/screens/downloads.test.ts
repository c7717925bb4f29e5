import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, runAndFlush } from 'test/screens/support/launchApp';
import { getButton, getVisibleUrl } from 'test/screens/support/queries';
import { NEWS_URL, PDF_URL } from 'test/screens/support/samplePages';
import {
  downloadLink,
  emitResponse,
  finishTransfer,
  getLastTransferId,
} from 'test/screens/support/transfers';
import {
  chooseMenuItem,
  longPressBarButton,
  performAccessibilityAction,
  pressButton,
  visitAddress,
} from 'test/screens/support/userActions';

async function launchOnPage() {
  const app = await launchApp();
  await visitAddress(NEWS_URL);
  return app;
}

test('the empty list says how to download', async () => {
  await launchApp();

  await chooseMenuItem('Downloads');

  expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
});

test.each([
  [2_000_000, /^In progress · 500 KB of 2(\.0)? MB$/i],
  [null, /^In progress · 500 KB$/i],
])('shows the progress of a transfer with bytesTotal=%s', async (bytesTotal, expectedText) => {
  const app = await launchOnPage();
  const transferId = await downloadLink(app, PDF_URL, { bytesTotal });

  await runAndFlush(() =>
    app.downloader.emit({ type: 'progressChanged', transferId, bytesDone: 500_000 }),
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a fourth download waits', async () => {
  const app = await launchOnPage();
  for (const name of ['a', 'b', 'c']) {
    await downloadLink(app, `https://files.example/${name}.pdf`);
    await pressButton('Done');
  }

  await app.longPressLink(PDF_URL);
  await pressButton('Download file');

  expect(screen.getAllByText(/^In progress/)).toHaveLength(3);
  expect(screen.getByText('Waiting to start')).toBeOnTheScreen();
});

test('the Magic Menu counts the transfers in progress', async () => {
  await downloadLink(await launchOnPage());
  await pressButton('Done');

  await longPressBarButton('Magic button');

  expect(getButton('Downloads, 1 in progress')).toBeOnTheScreen();
});

test('Cancel stops the transfer', async () => {
  const app = await launchOnPage();
  const transferId = await downloadLink(app);

  await pressButton('Cancel report.pdf');

  expect(app.downloader.cancelledTransferIds).toEqual([transferId]);
  expect(screen.getByText('Failed · Cancelled')).toBeOnTheScreen();
});

test('a failed download gives its reason, and Retry completes it', async () => {
  const app = await launchOnPage();
  await downloadLink(app, PDF_URL, { statusCode: 404 });
  expect(screen.getByText('Failed · File not found on the site (404)')).toBeOnTheScreen();

  await pressButton('Retry report.pdf');
  await emitResponse(app, getLastTransferId(app));
  await finishTransfer(app, getLastTransferId(app));

  expect(screen.getByText(/^Done · /)).toBeOnTheScreen();
});

test('a file larger than the free space fails with "Not enough space"', async () => {
  const app = await launchOnPage();
  app.fileSystem.freeByteCount = 1000;

  await downloadLink(app);

  expect(screen.getByText('Failed · Not enough space')).toBeOnTheScreen();
});

test('Delete removes the row and, once its Undo has expired, the file', async () => {
  const app = await launchOnPage();
  await finishTransfer(app, await downloadLink(app));

  await performAccessibilityAction('report.pdf', 'Delete');
  await advanceTime(10_000);

  expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
  expect(app.fileSystem.files.size).toBe(0);
});

describe('a download that the page starts', () => {
  async function openOffer() {
    const app = await launchOnPage();
    await emitResponse(app, 'page-transfer', { initiatingTabId: app.getActiveTabId() });
    return app;
  }

  test('shows its name and host before it begins', async () => {
    const app = await openOffer();

    expect(screen.getByText('report.pdf')).toBeOnTheScreen();
    expect(screen.getByText('files.example')).toBeOnTheScreen();
    expect(app.downloader.destinations.size).toBe(0);
  });

  test('continues in Downloads when accepted', async () => {
    const app = await openOffer();

    await pressButton('Download');

    expect(screen.getByText(/^In progress/)).toBeOnTheScreen();
    expect([...app.downloader.destinations.keys()]).toEqual(['page-transfer']);
    expect(app.downloader.cancelledTransferIds).toEqual([]);
  });

  test.each(['Cancel', 'Dismiss'])('is cancelled by %s', async buttonName => {
    const app = await openOffer();

    await pressButton(buttonName);

    expect(app.downloader.cancelledTransferIds).toEqual(['page-transfer']);
    expect(getVisibleUrl()).toBe(NEWS_URL);
  });
});
