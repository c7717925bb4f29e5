import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { FadeInView } from 'src/components/common/FadeInView';
import { GlowBackground } from 'src/components/common/GlowBackground';
import { KeyboardLayout } from 'src/components/common/KeyboardLayout';
import { PillButton } from 'src/components/common/PillButton';
import { ThemedText } from 'src/components/common/ThemedText';
import { ToastView } from 'src/components/common/ToastView';
import { Toolbar } from 'src/components/common/Toolbar';
import { useKeyboardHeight } from 'src/hooks/useKeyboardHeight';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useAppNavigation } from 'src/routes/routeTypes';
import { READING_AREA_RATIO, SPACING } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

const COMPACT_TITLE_HEIGHT = 44;
/** Lets the last row scroll clear of a toast. */
const CONTENT_END_PADDING = 72;

export interface TitledScreenProps {
  title: string;
  subtitle?: string;
  /** The controls before Done. */
  toolbar?: ReactNode;
  /** The height of a section label that starts the content, which may lie in the reading area. */
  leadingLabelHeight?: number;
}

interface ScreenFrameProps extends TitledScreenProps {
  renderContent: (titleArea: ReactElement, scrollProps: ScrollViewProps) => ReactElement;
}

/** A tall title that scrolls away into a compact one, above a bottom toolbar. */
export function ScreenFrame(props: ScreenFrameProps): ReactElement {
  const { title, subtitle, leadingLabelHeight = 0 } = props;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { topInset, sidePadding, readingAreaHeight } = useScreenLayout();
  const keyboardHeight = useKeyboardHeight();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const minHeight = readingAreaHeight - keyboardHeight * READING_AREA_RATIO - leadingLabelHeight;
  const collapseOffset = (minHeight - topInset - COMPACT_TITLE_HEIGHT) / 2;

  const titleArea = (
    <View style={[styles.titleArea, { minHeight, paddingTop: topInset + SPACING.md }]}>
      <ThemedText role="heading" variant="screenTitle" align="center">
        {title}
      </ThemedText>
      {subtitle && (
        <ThemedText color="secondaryText" align="center">
          {subtitle}
        </ThemedText>
      )}
    </View>
  );

  return (
    <KeyboardLayout onAccessibilityEscape={navigation.goBack}>
      <GlowBackground isGlowing={!isCollapsed} />
      <View style={styles.content}>
        {props.renderContent(titleArea, {
          contentContainerStyle: {
            paddingHorizontal: sidePadding,
            paddingBottom: CONTENT_END_PADDING,
          },
          keyboardDismissMode: 'on-drag',
          keyboardShouldPersistTaps: 'handled',
          scrollEventThrottle: 32,
          tabIndex: 0,
          onScroll: event => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset),
        })}
        {isCollapsed && (
          <FadeInView aria-hidden style={[styles.compactTitle, { paddingTop: topInset }]}>
            <ThemedText
              variant="heading"
              maxScale={0.85}
              align="center"
              style={styles.compactTitleText}
            >
              {title}
            </ThemedText>
          </FadeInView>
        )}
        <View style={styles.toastArea}>
          <ToastView />
        </View>
      </View>
      <Toolbar>
        {props.toolbar}
        <PillButton title="Done" onPress={navigation.goBack} />
      </Toolbar>
    </KeyboardLayout>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flex: 1 },
  titleArea: { justifyContent: 'center', paddingBottom: SPACING.md },
  compactTitle: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
    backgroundColor: colors.background,
  },
  compactTitleText: { paddingVertical: 10 },
  toastArea: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
}));
