import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from 'src/components/common/AppPressable';
import { getSecurityIcon } from 'src/components/common/getSecurityIcon';
import { HostText } from 'src/components/common/HostText';
import { Icon } from 'src/components/common/Icon';
import { useStores } from 'src/hooks/appContext';
import { useActivePage, useActivePageState, type ActivePage } from 'src/hooks/useActivePage';
import { useHandDirection } from 'src/hooks/useSetting';
import { useAppNavigation } from 'src/routes/routeTypes';
import { BAR, MIN_TARGET_SIZE } from 'src/theme/metrics';

function getStripText({ url, host, isPrivate }: ActivePage, isLoading: boolean): string {
  if (url !== '') {
    return host || 'Page without an address';
  }
  if (isLoading) {
    return 'Loading…';
  }
  return isPrivate ? 'Private' : 'New tab';
}

export function HostStrip(): ReactElement {
  const navigation = useAppNavigation();
  const { pageController } = useStores();
  const flexDirection = useHandDirection();
  const page = useActivePage();
  const isLoading = useActivePageState(({ phase }) => phase !== 'idle');
  const text = getStripText(page, isLoading);
  const { icon, description } = getSecurityIcon(page);
  const blankIcon = page.isPrivate ? VenetianMask : Search;
  return (
    <View style={[styles.strip, { flexDirection }]}>
      <View style={styles.corner} />
      <AppPressable
        label={['Address', text, description].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('AddressBar', { focusedField: 'address' })}
        style={styles.address}
      >
        <Icon icon={page.url === '' ? blankIcon : icon} color="secondaryText" size={12} />
        <HostText host={text} variant="label" color="secondaryText" maxScale={1.25} />
      </AppPressable>
      {isLoading ? (
        <AppPressable label="Stop" onPress={pageController.stopLoading} style={styles.corner}>
          <Icon icon={CircleX} color="secondaryText" size={16} />
        </AppPressable>
      ) : (
        <View style={styles.corner} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: BAR.stripHeight },
  corner: { width: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center', paddingTop: 3 },
  address: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingTop: 3,
  },
});
