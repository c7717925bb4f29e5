import { useEffect, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

const PULSE_DURATION_MS = 800;

interface LinearProgressProps {
  label: string;
  /** From 0 to 1, or null when the total is unknown. */
  progress: number | null;
  style?: StyleProp<ViewStyle>;
}

export function LinearProgress({ label, progress, style }: LinearProgressProps): ReactElement {
  const styles = useStyles();
  const isIndeterminate = progress === null;
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      isIndeterminate ? withRepeat(withTiming(0.25, { duration: PULSE_DURATION_MS }), -1, true) : 1,
    );
  }, [isIndeterminate, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(progress ?? 1, { duration: DURATIONS_MS.medium }) }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={isIndeterminate ? undefined : Math.round(progress * 100)}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, pulseStyle, fillStyle]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 3, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accentFill },
}));
