import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_POSITION_ANCHOR } from 'src/components/common/ListScreen';
import { PillButton } from 'src/components/common/PillButton';
import { SheetFrame } from 'src/components/common/SheetFrame';
import { getTabMenuItems, type TabMenuItem } from 'src/components/screens/TabMenu/getTabMenuItems';
import { TabMenuRow } from 'src/components/screens/TabMenu/TabMenuRow';
import { useStores } from 'src/hooks/appContext';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useSetting } from 'src/hooks/useSetting';
import { useIsLargeText, useTextScale } from 'src/hooks/useTextScale';
import type { ScreenProps } from 'src/routes/routeTypes';
import { MIN_ROW_HEIGHT, SECTION_LABEL_HEIGHT, SPACING } from 'src/theme/metrics';
import { useStore } from 'zustand';

/** A virtualised list needs a height from outside; the sheet limits it. */
function estimateListHeight(items: TabMenuItem[], textScale: number): number {
  const tabCount = items.filter(item => item.type === 'tab').length;
  const sectionHeight = SECTION_LABEL_HEIGHT + SPACING.sm;
  return (
    tabCount * MIN_ROW_HEIGHT * Math.max(1, textScale) + (items.length - tabCount) * sectionHeight
  );
}

export function TabMenuSheet({ navigation }: ScreenProps<'TabMenu'>): ReactElement {
  const tabStore = useStores().tabs;
  const tabs = useStore(tabStore, state => state.tabs);
  const isPrivate = useSetting('privateMode');
  const { sidePadding } = useScreenLayout();
  const items = useMemo(() => getTabMenuItems(tabs, isPrivate), [tabs, isPrivate]);
  const listHeight = estimateListHeight(items, useTextScale()) + SPACING.xs;
  const rowsAboveActiveTab = useIsLargeText() ? 0 : 1;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [activeIndex] = useState(() =>
    items.findIndex(item => item.key === tabStore.getState().activeTabId),
  );

  function openNewTab(): void {
    tabStore.getState().openBlankTab();
    navigation.goBack();
  }

  return (
    <SheetFrame
      label="Tab Menu"
      isContentDraggable={listHeight <= viewportHeight + 1}
      toolbar={
        <>
          <PillButton
            title="Close all"
            tone="caution"
            onPress={() => navigation.replace('CloseAllTabs')}
          />
          <PillButton
            title="New tab"
            icon={Plus}
            onPress={openNewTab}
            style={styles.newTabButton}
          />
        </>
      }
    >
      <View
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        style={[styles.list, { height: listHeight }]}
      >
        <FlashList
          data={items}
          renderItem={({ item }) => <TabMenuRow item={item} />}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          initialScrollIndex={Math.max(0, activeIndex - rowsAboveActiveTab)}
          maintainVisibleContentPosition={NO_POSITION_ANCHOR}
          alwaysBounceVertical={false}
          contentContainerStyle={{ paddingHorizontal: sidePadding, paddingBottom: SPACING.xs }}
        />
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  newTabButton: { flexGrow: 1 },
});
