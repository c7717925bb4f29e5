import Check from 'lucide-react-native/icons/check';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HostCaption } from 'src/components/common/HostCaption';
import { Icon } from 'src/components/common/Icon';
import { Row, type RowPosition } from 'src/components/common/Row';
import { SectionLabel } from 'src/components/common/SectionLabel';
import { SiteIcon } from 'src/components/common/SiteIcon';
import type { TabMenuItem } from 'src/components/screens/TabMenu/getTabMenuItems';
import type { Tab } from 'src/domain/tabs/tab';
import { useStores } from 'src/hooks/appContext';
import { useSetting } from 'src/hooks/useSetting';
import { useAppNavigation } from 'src/routes/routeTypes';
import { RADII, SPACING } from 'src/theme/metrics';
import { ThemeContext } from 'src/theme/themeContext';
import { PRIVATE_THEME } from 'src/theme/themes';
import { useStore } from 'zustand';

function TabRow({ tab, isFirst, isLast }: RowPosition & { tab: Tab }): ReactElement {
  const navigation = useAppNavigation();
  const { tabs } = useStores();
  const { selectTab, closeTab } = tabs.getState();
  const isActive = useStore(tabs, state => state.activeTabId === tab.id);
  const title = tab.title || tab.host || 'New tab';
  return (
    <Row
      isFirst={isFirst}
      isLast={isLast}
      label={[title, tab.host, tab.isPrivate && 'private', isActive && 'current tab']
        .filter(Boolean)
        .join(', ')}
      leading={<SiteIcon host={tab.host} />}
      title={title}
      isTitleTruncated
      subtitle={
        tab.host !== '' && (
          <HostCaption host={tab.host} color={isActive ? 'secondaryText' : 'captionText'} />
        )
      }
      trailing={isActive && <Icon icon={Check} color="accentText" />}
      isHighlighted={isActive}
      removeAction={{ recordId: tab.id, title: 'Close', onRemove: () => closeTab(tab.id) }}
      onPress={() => {
        selectTab(tab.id);
        navigation.goBack();
      }}
    />
  );
}

/** A section header or a tab. Private ones are dark in every theme. */
export function TabMenuRow({ item }: { item: TabMenuItem }): ReactElement {
  const isPrivateMode = useSetting('privateMode');
  const isHeader = item.type === 'header';
  const isLast = !isHeader && item.isLast;
  const content = isHeader ? (
    <SectionLabel
      title={`${item.isPrivate ? 'Private' : 'Tabs'} · ${item.tabCount}`}
      leading={item.isPrivate && <Icon icon={VenetianMask} color="captionText" size={14} />}
    />
  ) : (
    <TabRow tab={item.tab} isFirst={item.isFirst} isLast={item.isLast} />
  );
  if (!item.isPrivate || isPrivateMode) {
    return <View style={isLast && styles.sectionEnd}>{content}</View>;
  }
  return (
    <ThemeContext value={PRIVATE_THEME}>
      <View
        style={[
          styles.darkSection,
          isHeader && styles.darkSectionStart,
          isLast && styles.darkSectionEnd,
        ]}
      >
        {content}
      </View>
    </ThemeContext>
  );
}

const SECTION_RADIUS = RADII.card + 6;

const styles = StyleSheet.create({
  sectionEnd: { paddingBottom: SPACING.sm },
  darkSection: { paddingHorizontal: 6, backgroundColor: PRIVATE_THEME.colors.background },
  darkSectionStart: {
    paddingLeft: 14,
    borderTopLeftRadius: SECTION_RADIUS,
    borderTopRightRadius: SECTION_RADIUS,
  },
  darkSectionEnd: {
    paddingBottom: 6,
    borderBottomLeftRadius: SECTION_RADIUS,
    borderBottomRightRadius: SECTION_RADIUS,
  },
});
