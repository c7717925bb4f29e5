import { getNativeWebView, INITIAL_URL, setUpPage, TAB_ID } from 'test/screens/ios/support/setUpPage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { PAGE_SCRIPT_SOURCE } from 'src/pageScripts/generated/sources';
import { ReaderView } from 'src/services/ios/page/ReaderView';

describe('PageView', () => {
  test('passes its tab id to the native subclass', () => {
    setUpPage();

    expect(getNativeWebView().props.nativeID).toBe(TAB_ID);
  });

  test('keeps its first source when initialUrl changes', () => {
    const { PageView } = setUpPage();

    screen.rerender(<PageView tabId={TAB_ID} initialUrl="https://b.example/" isPrivate={false} />);

    expect(getNativeWebView().props.newSource).toEqual({ uri: INITIAL_URL });
  });

  test('injects the page script with messaging enabled', () => {
    setUpPage();

    expect(getNativeWebView().props).toMatchObject({
      injectedJavaScriptBeforeContentLoaded: PAGE_SCRIPT_SOURCE,
      messagingEnabled: true,
    });
  });

  test.each([true, false])('selects the data store for isPrivate=%s', isPrivate => {
    setUpPage({ isPrivate });

    expect(getNativeWebView().props.incognito).toBe(isPrivate);
  });

  test('sends no address to a Safe Browsing provider', () => {
    setUpPage();

    expect(getNativeWebView().props.fraudulentWebsiteWarningEnabled).toBe(false);
  });
});

describe('ReaderView', () => {
  const html = '<!doctype html><p>Article</p>';
  const onLinkPress = jest.fn();

  beforeEach(() => {
    render(<ReaderView html={html} onLinkPress={onLinkPress} />);
  });

  /** Returns whether the view allows the navigation. */
  function requestNavigation(url, navigationType) {
    fireEvent(getNativeWebView(), 'shouldStartLoadWithRequest', {
      nativeEvent: { url, navigationType, isTopFrame: true, lockIdentifier: 7 },
    });
    return NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
  }

  test('shows the document without JavaScript or persistent storage', () => {
    expect(getNativeWebView().props).toMatchObject({
      newSource: { html },
      javaScriptEnabled: false,
      incognito: true,
    });
  });

  test.each(['about:blank', 'about:blank#notes'])('loads its own document at %s', url => {
    expect(requestNavigation(url, 'other')).toBe(true);
  });

  test('hands a pressed link to the app and stays on the article', () => {
    const isAllowed = requestNavigation(INITIAL_URL, 'click');

    expect(isAllowed).toBe(false);
    expect(onLinkPress.mock.calls).toEqual([[INITIAL_URL]]);
  });

  test.each([
    ['sampleapp://open', 'click'],
    [INITIAL_URL, 'other'],
    [INITIAL_URL, 'formsubmit'],
  ])('ignores a navigation to %s of type %s', (url, navigationType) => {
    const isAllowed = requestNavigation(url, navigationType);

    expect(isAllowed).toBe(false);
    expect(onLinkPress).not.toHaveBeenCalled();
  });

  test('replaces its web view after the process terminates', () => {
    const terminatedView = getNativeWebView();

    fireEvent(terminatedView, 'contentProcessDidTerminate', { nativeEvent: { url: '' } });

    expect(getNativeWebView() === terminatedView).toBe(false);
  });
});
