import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useSharedValue } from 'react-native-reanimated';
import { usePressStyle } from 'src/hooks/usePressStyle';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface AppPressableProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  children: ReactNode;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function AppPressable({
  label,
  role = 'button',
  pressedScale = 0.96,
  disabled,
  style,
  ...pressableProps
}: AppPressableProps): ReactElement {
  const isPressed = useSharedValue(false);
  const pressStyle = usePressStyle(isPressed, pressedScale, disabled === true);
  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={() => isPressed.set(true)}
      onPressOut={() => isPressed.set(false)}
      style={[style, pressStyle]}
    />
  );
}
