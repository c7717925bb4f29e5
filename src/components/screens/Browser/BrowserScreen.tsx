import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomControls } from 'src/components/screens/Browser/BottomControls';
import { PageCover } from 'src/components/screens/Browser/PageCover';
import { PageViews } from 'src/components/screens/Browser/PageViews';
import { usePagePrompts } from 'src/hooks/usePagePrompts';
import { createStylesHook } from 'src/theme/themeContext';

export function BrowserScreen(): ReactElement {
  const styles = useStyles();
  usePagePrompts();
  return (
    <View style={styles.screen}>
      <View style={styles.pageArea}>
        <PageViews />
        <PageCover />
      </View>
      <BottomControls />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  pageArea: { flex: 1 },
}));
