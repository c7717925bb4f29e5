import type { Spec } from 'modules/pollex-native/specs/NativePollexPageEngine';
import { getLoadFailureReason } from 'src/services/ios/nativeErrors';
import type { PageEvent } from 'src/services/pageEngine';

/**
 * Every page event comes from the app's own module. react-native-webview's events are unused: they
 * report requested URLs, and arrive in no fixed order with these.
 */
export function forwardPageEvents(nativeEngine: Spec, emit: (event: PageEvent) => void): void {
  nativeEngine.onLoadStarted(event => emit({ type: 'started', ...event }));
  nativeEngine.onLoadCommitted(event => emit({ type: 'committed', ...event }));
  nativeEngine.onLoadFinished(event => emit({ type: 'finished', ...event }));
  nativeEngine.onUrlChanged(event => emit({ type: 'urlChanged', ...event }));
  nativeEngine.onProgressChanged(event => emit({ type: 'progressChanged', ...event }));
  nativeEngine.onTitleChanged(event => emit({ type: 'titleChanged', ...event }));
  nativeEngine.onBackForwardChanged(event => emit({ type: 'backForwardChanged', ...event }));
  nativeEngine.onScrolled(event => emit({ type: 'scrolled', ...event }));
  nativeEngine.onMessagePosted(event => emit({ type: 'messagePosted', ...event }));
  nativeEngine.onNewWindowRequested(event => emit({ type: 'newWindowRequested', ...event }));
  nativeEngine.onExternalUrlRequested(event => emit({ type: 'externalUrlRequested', ...event }));
  nativeEngine.onProcessTerminated(event => emit({ type: 'processTerminated', ...event }));

  nativeEngine.onLoadFailed(({ tabId, url, hasCommitted, errorDomain, errorCode }) => {
    const reason = getLoadFailureReason({ domain: errorDomain, code: errorCode });
    // After the commit, the part of the page that did load stays on screen.
    emit(
      hasCommitted || reason === null
        ? { type: 'finished', tabId }
        : { type: 'failed', tabId, url, reason },
    );
  });
}
