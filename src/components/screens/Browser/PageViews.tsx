import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices, useStores } from 'src/hooks/appContext';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import type { PageViewProps } from 'src/services/pageEngine';
import { useStore } from 'zustand';

/** `display: 'none'` would unmount the native view, so a background tab is only transparent. */
const TabPage = memo(function TabPage({ view }: { view: PageViewProps }): ReactElement {
  const { PageView } = useServices();
  const { tabs, pageViews } = useStores();
  const isActive = useStore(tabs, state => state.activeTabId === view.tabId);
  const hasFailed = useStore(pageViews, state => state.getPage(view.tabId).failure !== null);
  const isVisible = isActive && !hasFailed;
  const pageView = useMemo(() => <PageView {...view} />, [PageView, view]);
  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      {pageView}
    </View>
  );
});

export const PageViews = memo(function PageViews(): ReactElement {
  const mountedViews = useStore(useStores().pageViews, state => state.mountedViews);
  const { topInset, sideInset } = useScreenLayout();
  return (
    <View style={[styles.frame, { marginTop: topInset, marginHorizontal: sideInset }]}>
      {mountedViews.map(view => (
        <TabPage key={view.tabId} view={view} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
