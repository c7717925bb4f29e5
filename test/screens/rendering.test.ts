import { screen, within } from '@testing-library/react-native';
import { ProgressLine } from 'src/components/screens/Browser/Bar/ProgressLine';
import { DownloadRow } from 'src/components/screens/Downloads/DownloadRow';
import { createTab } from 'src/domain/tabs/tabSet';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { advanceTime, launchApp, runAndFlush } from 'test/screens/support/launchApp';
import { getButton, getMountedPages } from 'test/screens/support/queries';
import { MAPS_URL, NEWS_URL, PENDING_URL, SHOP_URL } from 'test/screens/support/samplePages';
import { downloadLink } from 'test/screens/support/transfers';
import {
  openTabs,
  pressBarButton,
  pressButton,
  visitAddress,
} from 'test/screens/support/userActions';
import { createUrls } from 'test/support/launchStores';

type Element = typeof screen.root;

function getSubtree(element: Element) {
  return element.findAll(() => true);
}

/** Returns the elements that `performAction` mounts or re-renders; both get a new props object. */
async function recordRenders(performAction: () => Promise<void>) {
  const previousProps = new Set(getSubtree(screen.UNSAFE_root).map(element => element.props));
  await performAction();
  return getSubtree(screen.UNSAFE_root).filter(element => !previousProps.has(element.props));
}

function expectRendersOnlyWithin(renderedElements: Element[], container: Element) {
  const allowedElements = new Set(getSubtree(container));
  const otherElements = renderedElements.filter(element => !allowedElements.has(element));
  expect(otherElements.map(element => element.type)).toEqual([]);
  expect(renderedElements.length).toBeGreaterThan(0);
}

describe('switching between mounted tabs', () => {
  test('loads no page', async () => {
    const app = await launchApp();
    await openTabs(NEWS_URL, SHOP_URL);

    await pressBarButton('Previous tab');
    await pressBarButton('Next tab');

    expect(app.requestedUrls).toEqual([NEWS_URL, SHOP_URL]);
  });

  test('re-renders nothing in the other tabs', async () => {
    await launchApp();
    await openTabs(NEWS_URL, SHOP_URL, MAPS_URL);

    const renderedElements = await recordRenders(() => pressBarButton('Previous tab'));

    const tabFrames = screen.root.findAll(
      element => element.type === 'View' && element.children[0]?.props?.initialUrl !== undefined,
    );
    const renderStates = tabFrames.map(frame =>
      getSubtree(frame).some(element => renderedElements.includes(element)),
    );
    expect(renderStates).toEqual([false, true, true]);
  });
});

test('a progress event re-renders only the progress line and writes nothing', async () => {
  const app = await launchApp();
  await openTabs(NEWS_URL, PENDING_URL);
  const { writeCount } = app.storage;

  const renderedElements = await recordRenders(() =>
    app.emitPageEvent({ type: 'progressChanged', progress: 0.6 }),
  );

  expectRendersOnlyWithin(renderedElements, screen.UNSAFE_getByType(ProgressLine));
  expect(app.storage.writeCount).toBe(writeCount);
});

test('scroll events re-render nothing, and cause one write in a second', async () => {
  const app = await launchApp();
  await visitAddress(NEWS_URL);
  const { writeCount } = app.storage;

  const renderedElements = await recordRenders(async () => {
    for (const scrollY of [100, 200, 300, 400, 500]) {
      await app.emitPageEvent({ type: 'scrolled', scrollY });
    }
    await advanceTime(1000);
  });

  expect(renderedElements.map(element => element.type)).toEqual([]);
  expect(app.storage.writeCount).toBe(writeCount + 1);
});

test('of 1,000 tabs, one view is mounted at launch and at most five later', async () => {
  const services = createFakeServices();
  createUrls(1000).forEach((url, position) => {
    const tab = createTab(services.clock.time, { url, host: new URL(url).host, position });
    services.openStorage('browser').set(`tab/${tab.id}`, JSON.stringify(tab));
  });
  await launchApp({ services });
  expect(getButton('Tabs')).toHaveAccessibilityValue({ text: '1,000 tabs' });
  const viewCounts = [getMountedPages().length];

  while (viewCounts.length < 8) {
    await pressBarButton('Next tab');
    viewCounts.push(getMountedPages().length);
  }

  expect(viewCounts).toEqual([1, 2, 3, 4, 5, 5, 5, 5]);
});

test('download progress re-renders only its own row and writes nothing', async () => {
  const app = await launchApp();
  await visitAddress(NEWS_URL);
  await downloadLink(app, 'https://files.example/other.pdf');
  await pressButton('Done');
  const transferId = await downloadLink(app);
  const { writeCount } = app.storage;

  const renderedElements = await recordRenders(() =>
    runAndFlush(() => app.downloader.emit({ type: 'progressChanged', transferId, bytesDone: 500 })),
  );

  const row = screen
    .UNSAFE_getAllByType(DownloadRow.type)
    .find(element => within(element).queryByText('report.pdf'));
  expectRendersOnlyWithin(renderedElements, row);
  expect(app.storage.writeCount).toBe(writeCount);
});
