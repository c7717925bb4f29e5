import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { ThemedText } from 'src/components/common/ThemedText';
import {
  BUTTON_FACE_HEIGHT,
  BUTTON_FLEX,
  getPillTop,
  useHasBarLabels,
} from 'src/components/screens/Browser/Bar/barLayout';
import type { BarGesture } from 'src/domain/gestures/gestureRules';
import { useServices } from 'src/hooks/appContext';
import { useBarGesture } from 'src/hooks/useBarGesture';
import { usePressStyle } from 'src/hooks/usePressStyle';
import { BAR } from 'src/theme/metrics';

interface BarButtonProps {
  /** Also names the button's gestures for tests. */
  label: string;
  /** The visible label, which moves into the accessibility hint when it does not fit. */
  caption: string;
  /** True when the parent draws the caption. */
  hasSharedCaption?: boolean;
  value?: string;
  flex?: number;
  isDimmed?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** `hasOwnHaptic` is for an action whose haptic depends on its result. */
  longPress?: { label: string; onActivate: () => void; hasOwnHaptic?: boolean };
  children: ReactNode;
}

export function BarCaption({ caption }: { caption: string }): ReactElement {
  return (
    <ThemedText
      aria-hidden
      variant="barLabel"
      color="captionText"
      align="center"
      style={styles.caption}
    >
      {caption}
    </ThemedText>
  );
}

export function BarButton(props: BarButtonProps): ReactElement {
  const { label, caption, longPress, isDisabled = false, flex = BUTTON_FLEX.icon } = props;
  const { haptics } = useServices();
  const hasLabels = useHasBarLabels();

  function handleGesture(gestureName: BarGesture): void {
    if (isDisabled) {
      return;
    }
    if (gestureName !== 'longPress') {
      props.onPress();
    } else if (longPress) {
      if (!longPress.hasOwnHaptic) {
        haptics.playImpact('medium');
      }
      longPress.onActivate();
    }
  }

  const { gesture, isPressed } = useBarGesture({
    name: label,
    isEnabled: !isDisabled,
    onGesture: handleGesture,
  });
  const pressStyle = usePressStyle(isPressed, 0.86, isDisabled || props.isDimmed === true);
  const hints = [!hasLabels && `${caption}.`, longPress && `Hold: ${longPress.label}.`];
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={isDisabled}
        accessibilityValue={{ text: props.value }}
        accessibilityHint={hints.filter(Boolean).join(' ')}
        accessibilityActions={longPress && [{ name: 'longPress', label: longPress.label }]}
        onAccessibilityTap={() => handleGesture('press')}
        onAccessibilityAction={() => handleGesture('longPress')}
        style={[styles.button, { flex, paddingTop: getPillTop(hasLabels) }]}
      >
        <Animated.View style={[styles.glyph, pressStyle]}>{props.children}</Animated.View>
        {hasLabels && !props.hasSharedCaption && <BarCaption caption={caption} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { height: BAR.buttonRowHeight },
  glyph: { height: BUTTON_FACE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  caption: { position: 'absolute', left: 0, right: 0, bottom: 1, pointerEvents: 'none' },
});
