import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TextScaleContext } from 'src/hooks/appContext';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useHandDirection } from 'src/hooks/useSetting';
import { useTextScale } from 'src/hooks/useTextScale';
import { SPACING } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

/** Like the system's bars, a toolbar grows little, so that the content keeps most of the screen. */
const MAX_TOOLBAR_TEXT_SCALE = 1.3;

export function useToolbarTextScale(): number {
  return Math.min(useTextScale(), MAX_TOOLBAR_TEXT_SCALE);
}

/** Children are in right-hand order, with the main action last. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const textScale = useToolbarTextScale();
  const flexDirection = useHandDirection();
  const { sidePadding, bottomPadding } = useScreenLayout();
  return (
    <View
      style={[
        styles.toolbar,
        { flexDirection, paddingHorizontal: sidePadding, paddingBottom: bottomPadding },
      ]}
    >
      <TextScaleContext value={textScale}>{children}</TextScaleContext>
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
