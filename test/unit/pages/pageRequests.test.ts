import { createUrls, launchStores } from 'test/support/launchStores';

const [FIRST_URL, SECOND_URL, THIRD_URL] = createUrls(3);
const APP_URL_REQUEST = { type: 'externalUrlRequested', url: 'sampleapp://open', isTopFrame: true };

jest.useFakeTimers({ advanceTimers: true });

async function launchWithTwoTabs() {
  const app = await launchStores();
  const [activeTabId, backgroundTabId] = app.openTabs(FIRST_URL, SECOND_URL);
  app.tabs.getState().selectTab(activeTabId);
  return {
    ...app,
    backgroundTabId,
    getRequestedUrl: () => app.appLinks.getState().request?.url ?? null,
  };
}

describe('a new window', () => {
  test('opens next to its opener', async () => {
    const app = await launchWithTwoTabs();

    app.emitEvent({ type: 'newWindowRequested', url: THIRD_URL });
    app.engine.emitLoad(app.getActiveTabId(), THIRD_URL);

    expect(app.getTabUrls()).toEqual([FIRST_URL, THIRD_URL, SECOND_URL]);
  });

  test('is refused to a background tab', async () => {
    const app = await launchWithTwoTabs();

    app.emitEvent({ tabId: app.backgroundTabId, type: 'newWindowRequested', url: THIRD_URL });

    expect(app.getTabUrls()).toHaveLength(2);
  });

  test.each(['javascript:alert(1)', 'file:///etc/hosts', 'data:text/html,a'])(
    'is refused for %s',
    async url => {
      const app = await launchWithTwoTabs();

      app.emitEvent({ type: 'newWindowRequested', url });

      expect([app.getTabUrls().length, app.getRequestedUrl()]).toEqual([2, null]);
    },
  );
});

describe('an app link', () => {
  test('waits for a confirmation', async () => {
    const app = await launchWithTwoTabs();

    app.emitEvent(APP_URL_REQUEST);

    expect([app.getRequestedUrl(), app.services.callLog.launchedUrls]).toEqual([
      APP_URL_REQUEST.url,
      [],
    ]);
  });

  test('opens the URL that was confirmed, not a later one', async () => {
    const app = await launchWithTwoTabs();
    app.emitEvent(APP_URL_REQUEST);
    app.emitEvent({ ...APP_URL_REQUEST, url: 'tel:0900' });

    await app.appLinks.getState().acceptRequest();

    expect(app.services.callLog.launchedUrls).toEqual([APP_URL_REQUEST.url]);
  });

  test('asks nothing from an iframe', async () => {
    const app = await launchWithTwoTabs();

    app.emitEvent({ ...APP_URL_REQUEST, isTopFrame: false });

    expect(app.getRequestedUrl()).toBeNull();
  });

  test('asks nothing from a background tab', async () => {
    const app = await launchWithTwoTabs();

    app.emitEvent({ ...APP_URL_REQUEST, tabId: app.backgroundTabId });

    expect(app.getRequestedUrl()).toBeNull();
  });

  test('cannot ask again straight after a refusal', async () => {
    const app = await launchWithTwoTabs();
    app.emitEvent(APP_URL_REQUEST);
    app.appLinks.getState().declineRequest();

    app.emitEvent(APP_URL_REQUEST);

    expect(app.getRequestedUrl()).toBeNull();
  });

  test('reports that no app handles it', async () => {
    const app = await launchWithTwoTabs();
    app.services.appLauncher.openUrl = () => Promise.reject(new Error('no handler'));
    app.emitEvent(APP_URL_REQUEST);

    await app.appLinks.getState().acceptRequest();

    expect(app.getToast().isError).toBe(true);
  });
});

test('an app link names the host that asked, not one that loads afterwards', async () => {
  const app = await launchWithTwoTabs();
  app.emitEvent(APP_URL_REQUEST);

  app.engine.emitLoad(app.getActiveTabId(), THIRD_URL);

  expect(app.appLinks.getState().request.host).toBe('site0.example');
});

test('a window that cannot be shown is reported', async () => {
  const app = await launchWithTwoTabs();

  app.emitEvent({ type: 'newWindowRequested', url: 'about:blank' });

  expect(app.getToast().isError).toBe(true);
});

describe('a download that a page starts', () => {
  function offerDownload(app) {
    app.services.downloader.emit({
      type: 'responseReceived',
      transferId: 'transfer',
      initiatingTabId: app.getActiveTabId(),
      url: `${THIRD_URL}report.pdf`,
      suggestedFileName: 'report.pdf',
      mimeType: 'application/pdf',
      bytesTotal: 4,
      statusCode: 200,
    });
  }

  test('is cancelled when the user leaves its tab', async () => {
    const app = await launchWithTwoTabs();
    offerDownload(app);

    app.tabs.getState().selectTab(app.backgroundTabId);

    expect([app.downloads.getState().offer, app.services.downloader.cancelledTransferIds]).toEqual([
      null,
      ['transfer'],
    ]);
  });

  test('returns to the opener when a new window held only that download', async () => {
    const app = await launchWithTwoTabs();
    app.emitEvent({ type: 'newWindowRequested', url: `${THIRD_URL}report.pdf` });
    app.emitEvent({ type: 'started' });
    app.emitEvent({ type: 'finished' });
    offerDownload(app);

    app.downloads.getState().acceptOffer();

    expect([app.getTabUrls(), app.getActiveTab().url]).toEqual([
      [FIRST_URL, SECOND_URL],
      FIRST_URL,
    ]);
  });
});

test('an open blob: file is downloaded through its tab', async () => {
  const app = await launchWithTwoTabs();
  const request = { url: `blob:${FIRST_URL}3f2a`, tabId: app.getActiveTabId() };

  app.downloads.getState().startDownload(request);

  expect(app.services.downloader.requests).toMatchObject([request]);
});

test('a page that forges long presses cannot reopen the link menu', async () => {
  const app = await launchWithTwoTabs();
  const data = JSON.stringify({ type: 'linkLongPressed', url: THIRD_URL, text: '' });
  app.emitEvent({ type: 'messagePosted', data });
  app.emitEvent({ type: 'messagePosted', data });
  app.linkMenu.getState().dismissLinkMenu();

  app.emitEvent({ type: 'messagePosted', data });

  expect(app.linkMenu.getState().link).toBeNull();
});

test('a cancelled private download is removed with the last private tab', async () => {
  const app = await launchStores();
  app.tabs.getState().setPrivateMode(true);
  app.downloads
    .getState()
    .startDownload({ url: `${FIRST_URL}report.pdf`, tabId: app.getActiveTabId() });
  app.downloads.getState().downloadIds.forEach(app.downloads.getState().cancelDownload);

  app.tabs.getState().closeAllTabs();

  expect(app.downloads.getState().downloadIds).toEqual([]);
});
