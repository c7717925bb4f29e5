import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from 'src/components/common/Icon';
import { BarButton, BarCaption } from 'src/components/screens/Browser/Bar/BarButton';
import {
  BUTTON_FACE_HEIGHT,
  BUTTON_FLEX,
  getPillTop,
  useHasBarLabels,
} from 'src/components/screens/Browser/Bar/barLayout';
import { useStores } from 'src/hooks/appContext';
import { BAR, RADII } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

const CAPTION = 'Switch';

/** The left half means previous for either hand. */
export function SwitchButton(): ReactElement {
  const styles = useStyles();
  const { tabs, pageController } = useStores();
  const { selectAdjacentTab } = tabs.getState();
  const hasLabels = useHasBarLabels();
  const halfProps = { caption: CAPTION, hasSharedCaption: true, flex: BUTTON_FLEX.switchHalf };
  return (
    <View style={styles.button}>
      <View style={[styles.pill, { top: getPillTop(hasLabels) }]}>
        <View style={styles.divider} />
      </View>
      {hasLabels && <BarCaption caption={CAPTION} />}
      <BarButton {...halfProps} label="Previous tab" onPress={() => selectAdjacentTab(-1)}>
        <Icon icon={ChevronLeft} size={BAR.iconSize} />
      </BarButton>
      <BarButton
        {...halfProps}
        label="Next tab"
        onPress={() => selectAdjacentTab(1)}
        longPress={{ label: 'Scroll to top', onActivate: pageController.scrollToTop }}
      >
        <Icon icon={ChevronRight} size={BAR.iconSize} />
      </BarButton>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { flex: 2 * BUTTON_FLEX.switchHalf, flexDirection: 'row' },
  pill: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: BUTTON_FACE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.controlFill,
  },
  divider: { width: 1, height: 16, backgroundColor: colors.handle },
}));
