import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { AppPressable } from 'src/components/common/AppPressable';
import { Icon } from 'src/components/common/Icon';
import { ThemedText } from 'src/components/common/ThemedText';
import { useAppNavigation } from 'src/routes/routeTypes';
import { RADII, SPACING } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

const PROMPT = 'Search or enter address';

export function AddressPrompt(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <AppPressable
      label={PROMPT}
      pressedScale={0.98}
      onPress={() => navigation.navigate('AddressBar', { focusedField: 'address' })}
      style={styles.prompt}
    >
      <Icon icon={Search} color="captionText" />
      <ThemedText color="captionText" numberOfLines={1} maxScale={1.4} style={styles.text}>
        {PROMPT}
      </ThemedText>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  prompt: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 18,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  text: { flex: 1 },
}));
