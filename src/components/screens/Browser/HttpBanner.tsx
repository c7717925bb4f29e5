import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FadeInView } from 'src/components/common/FadeInView';
import { Icon } from 'src/components/common/Icon';
import { RoundButton } from 'src/components/common/RoundButton';
import { ThemedText } from 'src/components/common/ThemedText';
import { getConnectionSecurity } from 'src/domain/address/getConnectionSecurity';
import { useStores } from 'src/hooks/appContext';
import { useActivePageState } from 'src/hooks/useActivePage';
import { useAnnouncement } from 'src/hooks/useAnnouncement';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useHandDirection } from 'src/hooks/useSetting';
import { RADII, SPACING } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

const WARNING = 'Connection not secure';

export function HttpBanner(): ReactElement | null {
  const styles = useStyles();
  const { pageController } = useStores();
  const flexDirection = useHandDirection();
  const marginHorizontal = useScreenLayout().sidePadding - SPACING.xs;
  const url = useActivePageState(page =>
    page.isBannerDismissed || page.failure ? null : page.committedUrl,
  );
  const isVisible = url !== null && getConnectionSecurity(url) === 'insecure';
  useAnnouncement(isVisible ? WARNING : null);
  if (!isVisible) {
    return null;
  }
  return (
    <FadeInView role="alert" style={[styles.banner, { flexDirection, marginHorizontal }]}>
      <View style={styles.warning}>
        <Icon icon={TriangleAlert} color="bannerText" size={18} />
        <ThemedText variant="button" color="bannerText" maxScale={1.6} style={styles.text}>
          {WARNING}
        </ThemedText>
      </View>
      <RoundButton
        icon={X}
        label="Close warning"
        color="bannerText"
        onPress={pageController.dismissBanner}
      />
    </FadeInView>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  banner: {
    alignItems: 'center',
    marginBottom: SPACING.sm,
    padding: 2,
    borderRadius: RADII.banner,
    backgroundColor: colors.bannerFill,
    boxShadow: shadows.floating,
  },
  warning: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  text: { flex: 1 },
}));
