import type { WebViewProps } from 'react-native-webview';

export const COMMON_WEB_VIEW_PROPS = {
  // The library opens any URL outside this list in another app, from any frame and without consent.
  originWhitelist: ['*'],
  // The warning consults a Safe Browsing provider, which would be traffic to a third party.
  fraudulentWebsiteWarningEnabled: false,
  allowsLinkPreview: false,
  autoManageStatusBarEnabled: false,
  dataDetectorTypes: 'none',
  decelerationRate: 'normal',
  webviewDebuggingEnabled: __DEV__,
} satisfies WebViewProps;
