import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useHandDirection } from 'src/hooks/useSetting';
import { SPACING } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

/** Children are in right-hand order, with the main action last. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const flexDirection = useHandDirection();
  const { sidePadding, bottomPadding } = useScreenLayout();
  return (
    <View
      style={[
        styles.toolbar,
        { flexDirection, paddingHorizontal: sidePadding, paddingBottom: bottomPadding },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: {
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
}));
