import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppPressable } from 'src/components/common/AppPressable';
import { Icon } from 'src/components/common/Icon';
import { ThemedText } from 'src/components/common/ThemedText';
import { MIN_TARGET_SIZE, RADII, SPACING } from 'src/theme/metrics';
import { useTheme } from 'src/theme/themeContext';
import type { ColorName } from 'src/theme/themes';

const TONES = {
  primary: { fill: 'accentFill', text: 'onFillText' },
  tinted: { fill: 'accentTint', text: 'accentText' },
  neutral: { fill: 'controlFill', text: 'primaryText' },
  caution: { fill: 'controlFill', text: 'dangerText' },
  destructive: { fill: 'dangerFill', text: 'onFillText' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

interface PillButtonProps {
  title: string;
  /** For VoiceOver, when `title` alone is ambiguous. */
  label?: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PillButton(props: PillButtonProps): ReactElement {
  const { title, label = title, tone = 'primary', icon, isBusy = false, isDisabled } = props;
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <AppPressable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : props.onPress}
      style={[styles.button, { backgroundColor: colors[fill] }, props.style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon icon={icon} color={text} size={18} />}
      <ThemedText variant="button" color={text} align="center" style={styles.title}>
        {title}
      </ThemedText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE + 2,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
  },
  title: { flexShrink: 1 },
});
