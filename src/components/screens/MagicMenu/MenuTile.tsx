import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from 'src/components/common/AppPressable';
import { IconTile } from 'src/components/common/IconTile';
import { ThemedText } from 'src/components/common/ThemedText';
import { useIsLargeText } from 'src/hooks/useTextScale';
import { MIN_ROW_HEIGHT, RADII, SPACING } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

interface MenuTileProps {
  icon: LucideIcon;
  title: string;
  /** Puts the icon above the title, except at large text sizes. */
  isTall?: boolean;
  inProgressCount?: number;
  isDisabled?: boolean;
  onPress: () => void;
}

export function MenuTile({
  icon,
  title,
  isTall,
  inProgressCount = 0,
  isDisabled,
  onPress,
}: MenuTileProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isStacked = isTall && !isLargeText;
  return (
    <AppPressable
      label={inProgressCount > 0 ? `${title}, ${inProgressCount} in progress` : title}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isStacked && styles.stacked, !isLargeText && styles.equalWidth]}
    >
      <View>
        <IconTile icon={icon} />
        {inProgressCount > 0 && (
          <View style={styles.badge}>
            <ThemedText variant="sectionLabel" color="onFillText" align="center" maxScale={1}>
              {inProgressCount}
            </ThemedText>
          </View>
        )}
      </View>
      <ThemedText
        variant={isStacked ? 'label' : 'rowTitle'}
        align={isStacked ? 'center' : 'left'}
        style={styles.title}
      >
        {title}
      </ThemedText>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  tile: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: 14,
    paddingRight: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  stacked: {
    flexDirection: 'column',
    gap: SPACING.sm,
    paddingLeft: 2,
    paddingVertical: SPACING.md,
  },
  equalWidth: { flex: 1 },
  title: { flexShrink: 1 },
  badge: {
    position: 'absolute',
    top: -6,
    right: -8,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
}));
