import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Row, type RowProps } from 'src/components/common/Row';
import { DURATIONS_MS, RADII } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowProps, 'leading' | 'title' | 'subtitle' | 'isFirst'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so either thumb reaches it. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.short }) },
    ],
  }));
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.handle,
  },
  activeTrack: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.onFillText,
  },
}));
