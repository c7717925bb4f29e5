import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTheme } from 'src/theme/themeContext';
import type { ColorName } from 'src/theme/themes';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
}

export function Icon({
  icon: Glyph,
  color = 'primaryText',
  fill,
  size = 20,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Glyph aria-hidden size={size} color={colors[color]} fill={fill ? colors[fill] : 'none'} />
  );
}
