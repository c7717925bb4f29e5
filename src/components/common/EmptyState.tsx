import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconTile, type TileTone } from 'src/components/common/IconTile';
import { ThemedText } from 'src/components/common/ThemedText';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { SPACING } from 'src/theme/metrics';
import { useTheme } from 'src/theme/themeContext';

const MIN_HEIGHT_FOR_ICON = 480;

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: TileTone;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { height } = useScreenLayout();
  return (
    <View style={styles.container}>
      {height >= MIN_HEIGHT_FOR_ICON && <IconTile icon={icon} tone={tone} size={64} />}
      <ThemedText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText color="secondaryText" align="center" style={styles.message}>
        {message}
      </ThemedText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function NoMatchState(): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message="Try other words from the title or address."
    />
  );
}

export function LoadingState({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accentText} />
      <ThemedText color="secondaryText" align="center" style={styles.title}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  title: { marginTop: SPACING.lg, maxWidth: '100%' },
  message: { marginTop: SPACING.xs, maxWidth: '100%' },
  actions: { maxWidth: '100%', minWidth: 150, gap: SPACING.sm, marginTop: SPACING.xl },
});
