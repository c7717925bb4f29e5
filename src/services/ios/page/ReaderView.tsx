import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import { parseWebUrl, removeFragment } from 'src/domain/address/parseUrl';
import { COMMON_WEB_VIEW_PROPS } from 'src/services/ios/page/webViewProps';
import type { ReaderViewProps } from 'src/services/pageEngine';

/** The URL that WebKit gives a document loaded from a string. */
const DOCUMENT_URL = 'about:blank';

export function ReaderView({ html, onLinkPress }: ReaderViewProps): ReactElement {
  const [terminationCount, setTerminationCount] = useState(0);

  function shouldStartLoad({ url, navigationType }: WebViewNavigation): boolean {
    if (navigationType === 'click' && parseWebUrl(url)) {
      onLinkPress(url);
    }
    return removeFragment(url) === DOCUMENT_URL;
  }

  return (
    <WebView
      {...COMMON_WEB_VIEW_PROPS}
      // A reload would show an empty about:blank, so a terminated view is replaced.
      key={terminationCount}
      source={{ html }}
      style={styles.webView}
      incognito
      javaScriptEnabled={false}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onContentProcessDidTerminate={() => setTerminationCount(count => count + 1)}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
