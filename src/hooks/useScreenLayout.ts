import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR, MAX_CONTENT_WIDTH, READING_AREA_RATIO, SPACING } from 'src/theme/metrics';

const MAX_NARROW_WIDTH = 359;

interface ScreenLayout {
  width: number;
  height: number;
  isNarrow: boolean;
  topInset: number;
  /** Clears the notch in landscape. */
  sideInset: number;
  /** Centres content of at most MAX_CONTENT_WIDTH. */
  sidePadding: number;
  bottomPadding: number;
  barBottomPadding: number;
  barHeight: number;
  readingAreaHeight: number;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const sideInset = Math.max(insets.left, insets.right);
  const barBottomPadding = Math.max(insets.bottom, BAR.minBottomPadding);
  return {
    width,
    height,
    isNarrow: width <= MAX_NARROW_WIDTH,
    topInset: insets.top,
    sideInset,
    sidePadding: Math.max(sideInset + SPACING.lg, (width - MAX_CONTENT_WIDTH) / 2),
    bottomPadding: Math.max(insets.bottom, SPACING.md),
    barBottomPadding,
    barHeight: BAR.stripHeight + BAR.buttonRowHeight + barBottomPadding,
    readingAreaHeight: Math.ceil(height * READING_AREA_RATIO),
  };
}
