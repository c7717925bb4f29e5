import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppPressable } from 'src/components/common/AppPressable';
import { ThemedText } from 'src/components/common/ThemedText';
import { MIN_TARGET_SIZE, RADII, SPACING } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

interface SegmentedControlProps<Value> {
  label: string;
  segments: { value: Value; title: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={[styles.track, props.style]}>
      {props.segments.map(({ value, title }) => {
        const isSelected = value === props.selectedValue;
        return (
          <AppPressable
            key={title}
            role="radio"
            label={title}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <ThemedText
                variant="label"
                color={isSelected ? 'primaryText' : 'secondaryText'}
                maxScale={1.6}
                numberOfLines={1}
              >
                {title}
              </ThemedText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADII.pill, backgroundColor: colors.controlFill },
  target: { flexGrow: 1, minWidth: 68, minHeight: MIN_TARGET_SIZE + 2, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
  },
  selectedSegment: {
    backgroundColor: colors.raisedFill,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)',
  },
}));
