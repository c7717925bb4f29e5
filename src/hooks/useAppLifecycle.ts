import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Stores } from 'src/store/createStores';

export function useAppLifecycle(stores: Stores): void {
  useEffect(() => {
    const frameId = requestAnimationFrame(() => void stores.startBackgroundWork());
    let hasEnteredBackground = false;
    const subscriptions = [
      AppState.addEventListener('change', appState => {
        if (appState !== 'active') {
          hasEnteredBackground ||= appState === 'background';
          stores.pageController.flushScrollPositions();
        } else if (hasEnteredBackground) {
          hasEnteredBackground = false;
          void stores.sync.getState().syncNow();
        }
      }),
      AppState.addEventListener('memoryWarning', stores.pageController.evictBackgroundViews),
    ];
    return () => {
      cancelAnimationFrame(frameId);
      subscriptions.forEach(subscription => subscription?.remove());
    };
  }, [stores]);
}
