import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GlowBackground } from 'src/components/common/GlowBackground';
import { AddressPrompt } from 'src/components/screens/Browser/StartPage/AddressPrompt';
import { FavoritesSection } from 'src/components/screens/Browser/StartPage/FavoritesSection';
import { GestureGuideSection } from 'src/components/screens/Browser/StartPage/GestureGuideSection';
import { Hero } from 'src/components/screens/Browser/StartPage/Hero';
import { PrivateModeFacts } from 'src/components/screens/Browser/StartPage/PrivateModeFacts';
import { UnreadSection } from 'src/components/screens/Browser/StartPage/UnreadSection';
import { useStores } from 'src/hooks/appContext';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useSetting } from 'src/hooks/useSetting';
import { BAR, MIN_ROW_HEIGHT, SECTION_LABEL_HEIGHT, SPACING } from 'src/theme/metrics';
import { useStore } from 'zustand';

export function StartPage(): ReactElement {
  const isPrivate = useSetting('privateMode');
  const isBarHidden = useSetting('barHidden');
  const hasBookmarks = useStore(
    useStores().bookmarks,
    state => state.favorites.length + state.readLaterItems.length > 0,
  );
  const { sidePadding, barBottomPadding } = useScreenLayout();
  const paddingBottom = SPACING.lg + (isBarHidden ? barBottomPadding + BAR.buttonRowHeight : 0);
  const firstControlOffset =
    SECTION_LABEL_HEIGHT + (hasBookmarks && !isPrivate ? 0 : MIN_ROW_HEIGHT);
  return (
    <View style={[StyleSheet.absoluteFill, { paddingBottom }]}>
      <GlowBackground />
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingHorizontal: sidePadding }]}
      >
        <Hero isPrivate={isPrivate} firstControlOffset={firstControlOffset} />
        {isPrivate ? (
          <PrivateModeFacts />
        ) : (
          <>
            <UnreadSection />
            <FavoritesSection />
            <GestureGuideSection />
          </>
        )}
      </ScrollView>
      <View style={{ paddingHorizontal: sidePadding, paddingTop: SPACING.sm }}>
        <AddressPrompt />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: SPACING.sm } });
