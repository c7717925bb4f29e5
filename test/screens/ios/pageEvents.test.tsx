import { getNativeWebView, INITIAL_URL, setUpPage, TAB_ID } from 'test/screens/ios/support/setUpPage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

const OTHER_URL = 'https://bank.example/';

/** The fields that react-native-webview sends with every event. */
function createLibraryEvent(fields) {
  const baseFields = { title: '', loading: true, canGoBack: false, canGoForward: false };
  return { nativeEvent: { ...baseFields, lockIdentifier: 1, ...fields } };
}

function createFailure(errorCode, overrides = {}) {
  const errorDomain = 'NSURLErrorDomain';
  return { url: OTHER_URL, hasCommitted: false, errorDomain, errorCode, ...overrides };
}

test('a load that never commits reports no address', () => {
  const { emit, events } = setUpPage();

  fireEvent(getNativeWebView(), 'loadingStart', createLibraryEvent({ url: OTHER_URL }));
  emit('onLoadStarted');
  emit('onLoadFailed', createFailure(-999));

  expect(events).toEqual([
    { type: 'started', tabId: TAB_ID },
    { type: 'finished', tabId: TAB_ID },
  ]);
});

test('a redirect commits only its final URL', () => {
  const { emit, events } = setUpPage();

  fireEvent(getNativeWebView(), 'loadingStart', createLibraryEvent({ url: INITIAL_URL }));
  fireEvent(getNativeWebView(), 'loadingStart', createLibraryEvent({ url: OTHER_URL }));
  emit('onLoadCommitted', { url: OTHER_URL, mimeType: 'text/html' });

  expect(events).toEqual([
    { type: 'committed', tabId: TAB_ID, url: OTHER_URL, mimeType: 'text/html' },
  ]);
});

test('pushState changes the URL without finishing a load', () => {
  const { emit, events } = setUpPage();
  const url = `${INITIAL_URL}story/2`;

  emit('onUrlChanged', { url });
  fireEvent(getNativeWebView(), 'loadingFinish', createLibraryEvent({ url }));

  expect(events).toEqual([{ type: 'urlChanged', tabId: TAB_ID, url }]);
});

test('a message that imitates a commit stays a message', () => {
  const { emit, events } = setUpPage();
  const data = JSON.stringify({ type: 'committed', tabId: 'tab-2', url: OTHER_URL });

  emit('onMessagePosted', { data });

  expect(events).toEqual([{ type: 'messagePosted', tabId: TAB_ID, data }]);
});

test('a terminated process is reported once', () => {
  const { emit, events } = setUpPage();

  emit('onProcessTerminated');
  fireEvent(getNativeWebView(), 'contentProcessDidTerminate', createLibraryEvent({ url: '' }));

  expect(events).toEqual([{ type: 'processTerminated', tabId: TAB_ID }]);
});

test('an iframe that navigates to an app scheme opens nothing', () => {
  const { emit, events } = setUpPage();
  const request = { url: 'sampleapp://open', isTopFrame: false };

  fireEvent(getNativeWebView(), 'shouldStartLoadWithRequest', createLibraryEvent(request));
  emit('onExternalUrlRequested', request);

  expect(Linking.canOpenURL).not.toHaveBeenCalled();
  expect(events).toEqual([{ type: 'externalUrlRequested', tabId: TAB_ID, ...request }]);
});

test.each([
  ['onLoadFinished', 'finished', {}],
  ['onProgressChanged', 'progressChanged', { progress: 0.4 }],
  ['onTitleChanged', 'titleChanged', { title: 'News' }],
  ['onBackForwardChanged', 'backForwardChanged', { canGoBack: true, canGoForward: false }],
  ['onScrolled', 'scrolled', { scrollY: 320 }],
  ['onNewWindowRequested', 'newWindowRequested', { url: OTHER_URL }],
])('%s becomes %s', (nativeName, type, fields) => {
  const { emit, events } = setUpPage();

  emit(nativeName, fields);

  expect(events).toEqual([{ type, tabId: TAB_ID, ...fields }]);
});

test.each([
  [-1009, 'offline'],
  [-1020, 'offline'],
  [-1003, 'unknownHost'],
  [-1001, 'timeout'],
  [-1202, 'certificate'],
  [-1004, 'unreachable'],
])('error %d fails the load as %s, with the URL that failed', (errorCode, reason) => {
  const { emit, events } = setUpPage();

  emit('onLoadFailed', createFailure(errorCode));

  expect(events).toEqual([{ type: 'failed', tabId: TAB_ID, url: OTHER_URL, reason }]);
});

test('a load that becomes a download finishes', () => {
  const { emit, events } = setUpPage();

  emit('onLoadFailed', createFailure(102, { errorDomain: 'WebKitErrorDomain' }));

  expect(events).toEqual([{ type: 'finished', tabId: TAB_ID }]);
});

test('a connection lost after the commit leaves the partial page on screen', () => {
  const { emit, events } = setUpPage();

  emit('onLoadFailed', createFailure(-1005, { hasCommitted: true }));

  expect(events).toEqual([{ type: 'finished', tabId: TAB_ID }]);
});

test('an event that arrives after the view unmounted is dropped', () => {
  const { emit, events } = setUpPage();
  screen.unmount();

  emit('onLoadCommitted', { url: OTHER_URL, mimeType: 'text/html' });

  expect(events).toEqual([]);
});
