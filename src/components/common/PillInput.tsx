import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { Icon } from 'src/components/common/Icon';
import { useTextScale } from 'src/hooks/useTextScale';
import { MIN_TARGET_SIZE, RADII, SPACING } from 'src/theme/metrics';
import { createStylesHook, useTheme } from 'src/theme/themeContext';
import { getTextMetrics } from 'src/theme/typography';

export const MAX_FIELD_TEXT_SCALE = 1.6;

interface PillInputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon: LucideIcon;
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  /** Displayed in place of the text while the field is not focused. */
  summary?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Autocorrection and spell checking are off, because the keyboard learns from both. */
export function PillInput(props: PillInputProps): ReactElement {
  const { label, icon, isInvalid, summary, trailing, style, onFocus, ...inputProps } = props;
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const textScale = Math.min(useTextScale(), MAX_FIELD_TEXT_SCALE);
  const { fontFamily, fontSize } = getTextMetrics('body', textScale);
  const hasSummary = !!summary && !isFocused;
  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      <Icon icon={icon} size={18} color={isFocused ? 'accentText' : 'captionText'} />
      <View style={styles.inputFrame}>
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.captionText}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { fontFamily, fontSize }, hasSummary && styles.hiddenText]}
        />
        {hasSummary && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.summary]}>
            {summary}
          </View>
        )}
      </View>
      {trailing || <View style={styles.endSpacer} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 2,
    borderColor: colors.controlFill,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlFill,
  },
  focused: { borderColor: colors.accentFill, backgroundColor: colors.surface },
  invalid: { borderColor: colors.dangerText },
  inputFrame: { flex: 1, marginLeft: SPACING.sm },
  input: {
    minHeight: MIN_TARGET_SIZE,
    color: colors.primaryText,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  hiddenText: { color: 'transparent' },
  summary: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  endSpacer: { width: SPACING.md },
}));
