import { createUrls, launchStores } from 'test/support/launchStores';

const [FIRST_URL, SECOND_URL] = createUrls(2);

jest.useFakeTimers({ advanceTimers: true });

async function launchWithPage() {
  const app = await launchStores();
  app.visitUrl(FIRST_URL, 'First');
  return app;
}

function failRequest(app, url: string, httpUrl: string | null = null) {
  app.pageController.openUrl(url, httpUrl);
  app.emitEvent({ type: 'started' });
  app.emitEvent({ type: 'failed', url, reason: 'unreachable' });
}

describe('the address', () => {
  test('stays while a load has not committed', async () => {
    const app = await launchWithPage();

    app.pageController.openUrl(SECOND_URL);
    app.emitEvent({ type: 'started' });

    expect([app.getActivePage().committedUrl, app.getActiveTab().url]).toEqual([
      FIRST_URL,
      FIRST_URL,
    ]);
  });

  test('follows a redirect', async () => {
    const app = await launchStores();
    app.pageController.openUrl(FIRST_URL);

    app.engine.emitLoad(app.getActiveTabId(), SECOND_URL);

    expect(app.getActiveTab()).toMatchObject({ url: SECOND_URL, host: 'site1.example' });
  });

  test('follows pushState', async () => {
    const app = await launchWithPage();

    app.emitEvent({ type: 'urlChanged', url: `${FIRST_URL}next` });

    expect(app.getActiveTab().url).toBe(`${FIRST_URL}next`);
  });

  test('is stored without credentials', async () => {
    const app = await launchStores();

    app.visitUrl('https://name:secret@site0.example/');

    expect(app.storage.serializeContents()).not.toContain('secret');
  });

  test('is not stored when it exceeds 16 KB', async () => {
    const app = await launchStores();

    app.visitUrl(FIRST_URL + 'a'.repeat(16 * 1024));

    expect([app.getTabUrls(), app.getHistoryUrls()]).toEqual([[FIRST_URL], []]);
  });
});

describe('the title', () => {
  test('of an untitled file is its name', async () => {
    const app = await launchStores();
    const url = `${FIRST_URL}winter%20timetable.pdf`;
    app.pageController.openUrl(url);

    app.engine.emitLoad(app.getActiveTabId(), url, { mimeType: 'application/pdf' });

    expect(app.getActiveTab().title).toBe('winter timetable.pdf');
  });

  test('is truncated at 512 characters', async () => {
    const app = await launchStores();

    app.visitUrl(FIRST_URL, 'a'.repeat(600));

    expect(app.getActiveTab().title).toHaveLength(512);
  });

  test('belongs to the next page when it arrives before the commit', async () => {
    const app = await launchWithPage();

    app.emitEvent({ type: 'started' });
    app.emitEvent({ type: 'titleChanged', title: 'Second' });
    app.emitEvent({ type: 'committed', url: SECOND_URL, mimeType: 'text/html' });
    app.emitEvent({ type: 'finished' });

    expect(
      app.history
        .getState()
        .entries.map(entry => entry.title)
        .sort(),
    ).toEqual(['First', 'Second']);
  });
});

describe('a failed load', () => {
  test('is retried at the failed URL', async () => {
    const app = await launchWithPage();
    failRequest(app, SECOND_URL);

    app.pageController.reload();

    expect(app.engine.getCalls('loadUrl').map(([, url]) => url)).toEqual([SECOND_URL, SECOND_URL]);
  });

  test('offers the http address and does not load it', async () => {
    const app = await launchWithPage();

    failRequest(app, SECOND_URL, 'http://site1.example/');

    expect(app.getActivePage().failure.httpUrl).toBe('http://site1.example/');
    expect(app.engine.getCalls('loadUrl')).toHaveLength(1);
  });

  test('returns to the previous page on Back', async () => {
    const app = await launchWithPage();
    failRequest(app, SECOND_URL);

    app.pageController.goBack();

    expect(app.getActivePage()).toMatchObject({ failure: null, committedUrl: FIRST_URL });
  });

  test('keeps the address of a blank tab for the next launch', async () => {
    const app = await launchStores();

    failRequest(app, FIRST_URL);

    expect((await launchStores(app.storage)).getTabUrls()).toEqual([FIRST_URL]);
  });

  test('adds no history', async () => {
    const app = await launchStores();

    failRequest(app, FIRST_URL);

    expect(app.getHistoryUrls()).toEqual([]);
  });
});

describe('a load that ends before its commit', () => {
  test('returns a blank tab to the start page', async () => {
    const app = await launchStores();
    app.pageController.openUrl(FIRST_URL);

    app.emitEvent({ type: 'started' });
    app.emitEvent({ type: 'finished' });

    expect([app.getTabUrls(), app.getMountedTabIds()]).toEqual([[''], []]);
  });

  test('does not cancel the request that replaced it', async () => {
    const app = await launchStores();
    app.pageController.openUrl(FIRST_URL);
    app.emitEvent({ type: 'started' });
    app.pageController.openUrl(SECOND_URL);

    app.emitEvent({ type: 'finished' });

    expect(app.getActivePage().request.url).toBe(SECOND_URL);
  });

  test('offers Retry in a restored tab', async () => {
    const app = await launchStores((await launchWithPage()).storage);

    app.emitEvent({ type: 'started' });
    app.emitEvent({ type: 'finished' });

    expect(app.getActivePage().failure).toMatchObject({ url: FIRST_URL, reason: 'stopped' });
  });
});

describe('history', () => {
  test('records only the URL at which rapid pushState calls end', async () => {
    const app = await launchWithPage();

    [1, 2, 3].forEach(zoom => app.emitEvent({ type: 'urlChanged', url: `${FIRST_URL}?z=${zoom}` }));
    jest.advanceTimersByTime(2000);

    expect(app.getHistoryUrls().sort()).toEqual([FIRST_URL, `${FIRST_URL}?z=3`]);
  });

  test('ignores a restored tab', async () => {
    const app = await launchStores((await launchWithPage()).storage);

    app.engine.emitLoad(app.getActiveTabId(), FIRST_URL);

    expect(app.history.getState().entries).toMatchObject([{ visitCount: 1 }]);
  });
});

test('closing the HTTP banner hides it for that load only', async () => {
  const app = await launchWithPage();
  app.pageController.dismissBanner();

  app.visitUrl(FIRST_URL);

  expect(app.getActivePage().isBannerDismissed).toBe(false);
});

test('a page under an error page keeps its view when it changes its own URL', async () => {
  const app = await launchWithPage();
  failRequest(app, SECOND_URL);

  app.emitEvent({ type: 'urlChanged', url: `${FIRST_URL}#more` });

  expect(app.getMountedTabIds()).toEqual([app.getActiveTabId()]);
});

test('a corrected address replaces the one that failed', async () => {
  const app = await launchStores();
  failRequest(app, FIRST_URL);

  failRequest(app, SECOND_URL);

  expect(app.getTabUrls()).toEqual([SECOND_URL]);
});

test('a new tab keeps its address across a relaunch before the load commits', async () => {
  const app = await launchWithPage();

  app.pageController.openUrlInNewTab(SECOND_URL);

  expect((await launchStores(app.storage)).getTabUrls()).toEqual([FIRST_URL, SECOND_URL]);
});

test('a title that is set just before pushState does not rename the previous visit', async () => {
  const app = await launchWithPage();

  app.emitEvent({ type: 'titleChanged', title: 'Second' });
  app.emitEvent({ type: 'urlChanged', url: `${FIRST_URL}second` });

  expect(app.history.getState().entries).toMatchObject([{ url: FIRST_URL, title: 'First' }]);
});
