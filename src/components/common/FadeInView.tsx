import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntranceProgress } from 'src/hooks/useEntranceProgress';
import { DURATIONS_MS } from 'src/theme/metrics';

export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useEntranceProgress(DURATIONS_MS.short);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}
