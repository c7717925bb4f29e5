import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { SPACING } from 'src/theme/metrics';

/** A full-screen column whose last child rises with the keyboard, less its home-bar padding. */
export function KeyboardLayout({ style, ...viewProps }: ViewProps): ReactElement {
  const { bottomPadding } = useScreenLayout();
  return (
    <KeyboardAvoidingView
      {...viewProps}
      behavior="padding"
      keyboardVerticalOffset={SPACING.md - bottomPadding}
      style={[styles.layout, style]}
    />
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});
