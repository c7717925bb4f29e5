import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useTextScale } from 'src/hooks/useTextScale';
import { BAR, SPACING } from 'src/theme/metrics';

/** Each button's share of its side of the bar. An icon button is 44 pt wide on a 375 pt screen. */
export const BUTTON_FLEX = { icon: 46, switchHalf: 35, tabList: 116 };
export const BUTTON_FACE_HEIGHT = 36;

/** The screen width, per unit of text scale, at which "Close" fits under its button. */
const MIN_WIDTH_FOR_LABELS = 300;
const MAX_LABEL_TEXT_SCALE = 1.25;

export function useHasBarLabels(): boolean {
  const textScale = useTextScale();
  const { width } = useScreenLayout();
  return textScale <= MAX_LABEL_TEXT_SCALE && width >= MIN_WIDTH_FOR_LABELS * textScale;
}

export function getPillTop(hasLabels: boolean): number {
  return hasLabels ? SPACING.xs : (BAR.buttonRowHeight - BUTTON_FACE_HEIGHT) / 2;
}
