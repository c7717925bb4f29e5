import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SheetFrame } from 'src/components/common/SheetFrame';
import { ThemedText } from 'src/components/common/ThemedText';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { SPACING } from 'src/theme/metrics';

interface SheetProps {
  title: string;
  message?: string;
  /** Replaces the visible title and message. */
  header?: ReactNode;
  toolbar?: ReactNode;
  onDismiss?: () => void;
  children?: ReactNode;
}

/** A sheet as tall as its content, which scrolls when it does not fit. */
export function Sheet({
  title,
  message,
  header,
  toolbar,
  onDismiss,
  children,
}: SheetProps): ReactElement {
  const { sidePadding, bottomPadding } = useScreenLayout();
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (isOverflowing) {
      scrollRef.current?.flashScrollIndicators();
    }
  }, [isOverflowing]);
  return (
    <SheetFrame
      label={title}
      toolbar={toolbar}
      onDismiss={onDismiss}
      isContentDraggable={!isOverflowing}
    >
      <ScrollView
        ref={scrollRef}
        scrollEnabled={isOverflowing}
        keyboardShouldPersistTaps="handled"
        tabIndex={isOverflowing ? 0 : undefined}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: sidePadding, paddingBottom: toolbar ? SPACING.lg : bottomPadding },
        ]}
      >
        {header ?? (
          <View style={styles.heading}>
            <ThemedText role="heading" variant="heading">
              {title}
            </ThemedText>
            {message && <ThemedText color="secondaryText">{message}</ThemedText>}
          </View>
        )}
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: 10 },
  heading: { gap: SPACING.xs, paddingHorizontal: 6, paddingVertical: SPACING.xs },
});
