import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { FadeInView } from 'src/components/common/FadeInView';
import { useTheme } from 'src/theme/themeContext';

interface BackdropProps {
  isDimmed?: boolean;
  onPress: () => void;
}

export function Backdrop({ isDimmed = true, onPress }: BackdropProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable role="button" aria-label="Dismiss" onPress={onPress} style={StyleSheet.absoluteFill}>
      {isDimmed && (
        <FadeInView style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />
      )}
    </Pressable>
  );
}
