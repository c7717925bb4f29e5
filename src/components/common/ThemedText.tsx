import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTextScale } from 'src/hooks/useTextScale';
import { useTheme } from 'src/theme/themeContext';
import type { ColorName } from 'src/theme/themes';
import { getTextMetrics, type TypeStyleName } from 'src/theme/typography';

export interface ThemedTextProps extends TextProps {
  variant?: TypeStyleName;
  color?: ColorName;
  align?: 'left' | 'center';
  /** Lowers the variant's own limit, for text in a control of fixed size. */
  maxScale?: number;
}

/** Applies the system text size itself, so that layout code can compute the same metrics. */
export function ThemedText({
  variant = 'body',
  color = 'primaryText',
  align = 'left',
  maxScale = Infinity,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { colors } = useTheme();
  const metrics = getTextMetrics(variant, Math.min(useTextScale(), maxScale));
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[metrics, { color: colors[color], textAlign: align }, style]}
    />
  );
}
