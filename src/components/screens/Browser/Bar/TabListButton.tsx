import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from 'src/components/common/Icon';
import { SiteIcon } from 'src/components/common/SiteIcon';
import { ThemedText } from 'src/components/common/ThemedText';
import { BarButton } from 'src/components/screens/Browser/Bar/BarButton';
import { BUTTON_FACE_HEIGHT, BUTTON_FLEX } from 'src/components/screens/Browser/Bar/barLayout';
import { formatCount } from 'src/domain/formatCount';
import { getActiveTab, getModeTabs, type TabSet } from 'src/domain/tabs/tabSet';
import { useStores } from 'src/hooks/appContext';
import { useAppNavigation } from 'src/routes/routeTypes';
import { RADII } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

const MAX_ICON_COUNT = 3;
const MAX_DISPLAYED_COUNT = 99;

function getCurrentModeTabs(tabSet: TabSet): TabSet['tabs'] {
  return getModeTabs(tabSet, getActiveTab(tabSet).isPrivate);
}

function getLastHosts(tabSet: TabSet): string[] {
  const hosts = getCurrentModeTabs(tabSet).map(tab => tab.host);
  return hosts.filter(host => host !== '').slice(-MAX_ICON_COUNT);
}

export function TabListButton(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { tabs } = useStores();
  const tabCount = useStore(tabs, state => getCurrentModeTabs(state).length);
  const hosts = useStore(tabs, useShallow(getLastHosts));
  return (
    <BarButton
      label="Tabs"
      caption="Tabs"
      value={formatCount(tabCount, 'tab')}
      flex={BUTTON_FLEX.tabList}
      onPress={() => navigation.navigate('TabMenu')}
      longPress={{ label: 'New tab', onActivate: () => tabs.getState().openBlankTab() }}
    >
      <View style={styles.pill}>
        {hosts.length === 0 && <Icon icon={Copy} />}
        <View style={styles.icons}>
          {hosts.map((host, index) => (
            <View key={index} style={[styles.iconRing, index > 0 && styles.overlapping]}>
              <SiteIcon host={host} size={20} />
            </View>
          ))}
        </View>
        <ThemedText variant="button" maxScale={1}>
          {tabCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : tabCount}
        </ThemedText>
      </View>
    </BarButton>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    alignSelf: 'stretch',
    height: BUTTON_FACE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlFill,
  },
  icons: { flexDirection: 'row', marginRight: 5 },
  iconRing: { padding: 1.5, borderRadius: 8, backgroundColor: colors.surface },
  overlapping: { marginLeft: -7 },
}));
