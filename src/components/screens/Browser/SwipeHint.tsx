import type { LucideIcon } from 'lucide-react-native';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { FadeInView } from 'src/components/common/FadeInView';
import { Icon } from 'src/components/common/Icon';
import { ThemedText } from 'src/components/common/ThemedText';
import {
  getSwipeAction,
  type SwipeAction,
  type SwipeDirection,
} from 'src/domain/gestures/gestureRules';
import { useSetting } from 'src/hooks/useSetting';
import { RADII, SPACING } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

export const SWIPE_HINTS: Record<SwipeAction, { icon: LucideIcon; title: string }> = {
  openAddress: { icon: Search, title: 'Address and find' },
  reload: { icon: RotateCw, title: 'Reload' },
  hideBar: { icon: ChevronsDown, title: 'Hide bar' },
  showBar: { icon: ChevronsUp, title: 'Show bar' },
};

/** Names what releasing the magic button will do. */
export function SwipeHint({ direction }: { direction: SwipeDirection }): ReactElement {
  const styles = useStyles();
  const { icon, title } = SWIPE_HINTS[getSwipeAction(direction, useSetting('barHidden'))];
  return (
    <FadeInView style={styles.hint}>
      <Icon icon={icon} color="toastText" size={16} />
      <ThemedText variant="button" color="toastText" maxScale={1.6}>
        {title}
      </ThemedText>
    </FadeInView>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  hint: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.lg,
    paddingHorizontal: 22,
    paddingVertical: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.toastFill,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
