import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { BrandMark } from 'src/components/common/BrandMark';
import { SWIPE_HINTS } from 'src/components/screens/Browser/SwipeHint';
import {
  getSwipeAction,
  type BarGesture,
  type SwipeDirection,
} from 'src/domain/gestures/gestureRules';
import { useBarGesture } from 'src/hooks/useBarGesture';
import { useMagicGestureHandler } from 'src/hooks/useMagicGestureHandler';
import { usePressStyle } from 'src/hooks/usePressStyle';
import { BAR, MIN_TARGET_SIZE, RADII } from 'src/theme/metrics';

const DRAG_FOLLOW_RATIO = 0.2;
const MAX_DRAG_SHIFT = 10;

interface MagicButtonProps {
  /** True while the bar is hidden. */
  isSmall: boolean;
  onPendingSwipeChange: (direction: SwipeDirection | null) => void;
}

function getAccessibilityActions(isBarHidden: boolean): { name: BarGesture; label: string }[] {
  const directions: SwipeDirection[] = isBarHidden ? ['right', 'up'] : ['right', 'up', 'down'];
  return [
    { name: 'longPress', label: 'Magic Menu' },
    ...directions.map(name => ({
      name,
      label: SWIPE_HINTS[getSwipeAction(name, isBarHidden)].title,
    })),
  ];
}

export function MagicButton({ isSmall, onPendingSwipeChange }: MagicButtonProps): ReactElement {
  const onGesture = useMagicGestureHandler();
  const { gesture, isPressed, dragOffset } = useBarGesture({
    name: 'Magic button',
    onGesture,
    onPendingSwipeChange,
  });
  const pressStyle = usePressStyle(isPressed, 0.92, false);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: clamp(dragOffset.get().x * DRAG_FOLLOW_RATIO, -MAX_DRAG_SHIFT, MAX_DRAG_SHIFT),
      },
      {
        translateY: clamp(dragOffset.get().y * DRAG_FOLLOW_RATIO, -MAX_DRAG_SHIFT, MAX_DRAG_SHIFT),
      },
    ],
  }));
  const actions = getAccessibilityActions(isSmall);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label="Magic button"
        accessibilityHint="Zooms the page. Swipe up or down for more actions."
        accessibilityActions={actions}
        onAccessibilityTap={() => onGesture('press')}
        onAccessibilityAction={({ nativeEvent }) =>
          onGesture(actions.find(({ name }) => name === nativeEvent.actionName)?.name ?? 'press')
        }
        style={isSmall && styles.translucent}
      >
        <Animated.View style={dragStyle}>
          <Animated.View style={[styles.disc, pressStyle]}>
            <BrandMark shape="magicButton" size={isSmall ? MIN_TARGET_SIZE : BAR.magicButtonSize} />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  translucent: { opacity: 0.65 },
  disc: { borderRadius: RADII.pill, boxShadow: '0 6px 14px rgba(37, 99, 235, 0.35)' },
});
