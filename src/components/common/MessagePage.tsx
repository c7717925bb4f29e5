import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from 'src/components/common/EmptyState';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useTextScale } from 'src/hooks/useTextScale';
import { useTheme } from 'src/theme/themeContext';

/** The least height of the title and message, which may lie in the reading area. */
const MESSAGE_HEIGHT = 110;
const TOAST_CLEARANCE = 96;

/** An `EmptyState` that fills its parent, with its actions below the reading area. */
export function MessagePage(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { colors } = useTheme();
  const { topInset, sidePadding, readingAreaHeight } = useScreenLayout();
  const paddingTop = Math.max(topInset, readingAreaHeight - MESSAGE_HEIGHT * useTextScale());
  return (
    <ScrollView
      alwaysBounceVertical={false}
      tabIndex={0}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: sidePadding, paddingTop }]}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: TOAST_CLEARANCE },
});
