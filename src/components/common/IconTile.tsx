import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from 'src/components/common/Icon';
import { RADII, TILE_SIZE } from 'src/theme/metrics';
import { useTheme } from 'src/theme/themeContext';

export type TileTone = 'accent' | 'danger' | 'warning' | 'private';

interface IconTileProps {
  icon: LucideIcon;
  tone?: TileTone;
  size?: number;
}

export function getTileStyle(size: number, backgroundColor: string): ViewStyle {
  const borderRadius = (size * RADII.tile) / TILE_SIZE;
  return { ...styles.tile, width: size, height: size, borderRadius, backgroundColor };
}

export function IconTile({ icon, tone = 'accent', size = TILE_SIZE }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={getTileStyle(size, colors[`${tone}Tint`])}>
      <Icon icon={icon} color={`${tone}Text`} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
