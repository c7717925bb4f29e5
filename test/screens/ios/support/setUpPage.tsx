import 'test/screens/ios/support/installNativeModules';
import { render, screen } from '@testing-library/react-native';
import { createPageEngine } from 'src/services/ios/page/createPageEngine';
import { createPageView } from 'src/services/ios/page/createPageView';
import { createViewRegistry } from 'src/services/ios/page/createViewRegistry';
import { createFakeTurboModule } from 'test/screens/ios/support/createFakeTurboModule';

export const TAB_ID = 'tab-1';
export const INITIAL_URL = 'https://news.example/';

/** The host component that react-native-webview renders. */
export function getNativeWebView() {
  return screen.UNSAFE_getByType('RNCWebView');
}

/** Renders the page view of TAB_ID. `emit` sends a native event for that tab. */
export function setUpPage({ isPrivate = false, isNativelyMounted = true } = {}) {
  const nativeEngine = createFakeTurboModule('NativePollexPageEngine');
  const views = createViewRegistry();
  const engine = createPageEngine(nativeEngine, views);
  const PageView = createPageView(views);
  const events = [];
  engine.subscribe(event => events.push(event));
  const emit = (name, fields = {}) => nativeEngine.emit(name, { tabId: TAB_ID, ...fields });

  render(<PageView tabId={TAB_ID} initialUrl={INITIAL_URL} isPrivate={isPrivate} />);
  if (isNativelyMounted) {
    emit('onViewMounted');
  }
  return { nativeEngine, engine, events, emit, PageView };
}
