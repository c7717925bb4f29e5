import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { DURATIONS_MS } from 'src/theme/metrics';
import { useTheme } from 'src/theme/themeContext';

/** The screen background, with a soft glow behind the title area. */
export function GlowBackground({ isGlowing = true }: { isGlowing?: boolean }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const glowStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isGlowing ? 1 : 0, { duration: DURATIONS_MS.medium }),
  }));
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <Animated.View style={[styles.glow, glowStyle]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient
              id={gradientId}
              cx="50"
              cy="22"
              r="78"
              fx="50"
              fy="22"
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset="0" stopColor={colors.glow} />
              <Stop offset="1" stopColor={colors.background} />
            </RadialGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ glow: { height: '56%' } });
