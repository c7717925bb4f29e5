import { memo, useLayoutEffect, useState, type ComponentType } from 'react';
import { WebView } from 'react-native-webview';
import { PAGE_SCRIPT_SOURCE } from 'src/pageScripts/generated/sources';
import type { ViewRegistry } from 'src/services/ios/page/createViewRegistry';
import { SAFARI_APPLICATION_NAME } from 'src/services/ios/page/userAgent';
import { COMMON_WEB_VIEW_PROPS } from 'src/services/ios/page/webViewProps';
import type { PageViewProps } from 'src/services/pageEngine';

/** Installs `window.ReactNativeWebView`. PollexWebView receives the messages, not `onMessage`. */
const NATIVE_CONFIG = { props: { messagingEnabled: true } };

export function createPageView(views: ViewRegistry): ComponentType<PageViewProps> {
  return memo(function PageView({ tabId, initialUrl, isPrivate }: PageViewProps) {
    const [source] = useState({ uri: initialUrl });
    useLayoutEffect(() => views.registerView(tabId), [tabId]);

    return (
      <WebView
        {...COMMON_WEB_VIEW_PROPS}
        nativeID={tabId}
        nativeConfig={NATIVE_CONFIG}
        source={source}
        incognito={isPrivate}
        injectedJavaScriptBeforeContentLoaded={PAGE_SCRIPT_SOURCE}
        applicationNameForUserAgent={SAFARI_APPLICATION_NAME}
        allowsAirPlayForMediaPlayback
        allowsBackForwardNavigationGestures
        allowsInlineMediaPlayback
      />
    );
  });
}
