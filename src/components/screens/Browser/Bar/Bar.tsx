import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton } from 'src/components/screens/Browser/Bar/BackButton';
import { CloseButton } from 'src/components/screens/Browser/Bar/CloseButton';
import { HostStrip } from 'src/components/screens/Browser/Bar/HostStrip';
import { ProgressLine } from 'src/components/screens/Browser/Bar/ProgressLine';
import { StarButton } from 'src/components/screens/Browser/Bar/StarButton';
import { SwitchButton } from 'src/components/screens/Browser/Bar/SwitchButton';
import { TabListButton } from 'src/components/screens/Browser/Bar/TabListButton';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useHandDirection } from 'src/hooks/useSetting';
import { BAR } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

export function Bar({ magicButton }: { magicButton: ReactNode }): ReactElement {
  const styles = useStyles();
  const flexDirection = useHandDirection();
  const { barHeight } = useScreenLayout();
  return (
    <View role="toolbar" aria-label="Browser bar" style={[styles.bar, { height: barHeight }]}>
      <View style={styles.topEdge}>
        <ProgressLine />
      </View>
      <View style={styles.column}>
        <HostStrip />
        <View style={[styles.buttonRow, { flexDirection }]}>
          <View style={[styles.side, { flexDirection }]}>
            <CloseButton />
            <BackButton />
            <SwitchButton />
          </View>
          {magicButton}
          <View style={[styles.side, { flexDirection }]}>
            <TabListButton />
            <StarButton />
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { alignItems: 'center', backgroundColor: colors.surface },
  topEdge: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.separator,
  },
  column: { width: '100%', maxWidth: BAR.maxWidth },
  buttonRow: { height: BAR.buttonRowHeight, alignItems: 'center', gap: 4 },
  // Equal sides keep the magic button at the exact centre.
  side: { flex: 1, height: BAR.buttonRowHeight },
}));
