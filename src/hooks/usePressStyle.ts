import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, withSpring, type SharedValue } from 'react-native-reanimated';

const PRESS_SPRING = { duration: 160, dampingRatio: 0.7 };
const PRESSED_OPACITY = 0.75;
const DIMMED_OPACITY = 0.4;

/** Reanimated skips the spring under Reduce Motion; the opacity still shows the press. */
export function usePressStyle(
  isPressed: SharedValue<boolean>,
  pressedScale: number,
  isDimmed: boolean,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  return useAnimatedStyle<ViewStyle>(() => ({
    opacity: (isDimmed ? DIMMED_OPACITY : 1) * (isPressed.get() ? PRESSED_OPACITY : 1),
    transform: [{ scale: withSpring(isPressed.get() ? pressedScale : 1, PRESS_SPRING) }],
  }));
}
