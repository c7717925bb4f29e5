import { useSyncExternalStore, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { BrandMark } from 'src/components/common/BrandMark';
import { isBlankTab } from 'src/domain/tabs/tab';
import { useStores } from 'src/hooks/appContext';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useSetting } from 'src/hooks/useSetting';
import { PRIVATE_THEME } from 'src/theme/themes';
import { useStore } from 'zustand';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription?.remove();
}

function isAppInactive(): boolean {
  return AppState.currentState === 'inactive' || AppState.currentState === 'background';
}

/** Hides private content in the app switcher. The Tab Menu lists private tabs in either mode. */
export function PrivacyOverlay(): ReactElement | null {
  const isInactive = useSyncExternalStore(subscribeToAppState, isAppInactive);
  const { width, height } = useScreenLayout();
  const isPrivate = useSetting('privateMode');
  const hasPrivatePage = useStore(useStores().tabs, ({ tabs }) =>
    tabs.some(tab => tab.isPrivate && !isBlankTab(tab)),
  );
  if (!isInactive || !(isPrivate || hasPrivatePage)) {
    return null;
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <FullWindowOverlay>
        <View
          accessible
          role="img"
          aria-label="Private content hidden"
          style={[styles.cover, { width, height }]}
        >
          <BrandMark shape="logo" size={72} />
        </View>
      </FullWindowOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PRIVATE_THEME.colors.background,
  },
});
