import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps, type TextProps } from 'react-native';
import { SwipeToRemove, type RemoveAction } from 'src/components/common/SwipeToRemove';
import { ThemedText } from 'src/components/common/ThemedText';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useIsLargeText } from 'src/hooks/useTextScale';
import { MIN_ROW_HEIGHT, RADII, SPACING, TILE_SIZE } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';
import type { ColorName } from 'src/theme/themes';

/** The least width that the text keeps before a control wraps below it. */
const MIN_CONTENT_WIDTH = 176;
const SIDE_PADDING = 14;

export interface RowPosition {
  isFirst?: boolean;
  isLast?: boolean;
}

export interface RowProps
  extends RowPosition, Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-busy'> {
  leading: ReactNode;
  title: ReactNode;
  titleColor?: ColorName;
  /** Truncates a title that comes from a page. */
  isTitleTruncated?: boolean;
  ellipsizeMode?: TextProps['ellipsizeMode'];
  subtitle?: ReactNode;
  /** What VoiceOver reads. By default it reads the row's text. */
  label?: string;
  /** Decoration inside the pressable area. */
  trailing?: ReactNode;
  /** A separate icon button. */
  accessory?: ReactNode;
  /** A separate wide control, which wraps below the text when it must. */
  control?: ReactNode;
  isHighlighted?: boolean;
  removeAction?: RemoveAction;
  onPress?: () => void;
}

/** One row of a card. The first and last rows carry the card's corners, so lists stay virtualised. */
export function Row(props: RowProps): ReactElement {
  const { isFirst, isLast, subtitle, control, removeAction, onPress } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // At large text sizes on a narrow screen, a long word needs the width of the tile.
  const hasLeading = !(useScreenLayout().isNarrow && isLargeText);
  const titleLineCount = isLargeText ? 3 : 1;

  const content = (
    <View
      style={[styles.row, props.isHighlighted && styles.highlighted, !!control && styles.wrapping]}
    >
      <Pressable
        role={props.role ?? (onPress && 'button')}
        aria-label={props.label}
        aria-checked={props['aria-checked']}
        aria-busy={props['aria-busy']}
        tabIndex={onPress ? 0 : -1}
        accessibilityActions={removeAction && [{ name: 'remove', label: removeAction.title }]}
        onAccessibilityAction={removeAction?.onRemove}
        onPress={onPress}
        style={({ pressed }) => [
          styles.content,
          !!props.accessory && styles.besideAccessory,
          !!control && (isLargeText ? styles.aboveControl : styles.besideControl),
          pressed && onPress && styles.pressed,
        ]}
      >
        {hasLeading && props.leading}
        <View style={styles.text}>
          <ThemedText
            variant="rowTitle"
            color={props.titleColor}
            ellipsizeMode={props.ellipsizeMode}
            numberOfLines={props.isTitleTruncated ? titleLineCount : undefined}
          >
            {props.title}
          </ThemedText>
          {typeof subtitle === 'string' ? (
            <ThemedText variant="caption" color="captionText">
              {subtitle}
            </ThemedText>
          ) : (
            subtitle
          )}
        </View>
        {props.trailing}
      </Pressable>
      {props.accessory}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );

  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      {removeAction ? <SwipeToRemove action={removeAction}>{content}</SwipeToRemove> : content}
      {!isFirst && <View style={[styles.separator, hasLeading && styles.indented]} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.accentTint },
  wrapping: { flexWrap: 'wrap' },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SIDE_PADDING,
    paddingVertical: 10,
  },
  besideAccessory: { paddingRight: 0 },
  // Yoga ignores the basis of a lone child that can both grow and shrink.
  besideControl: { flexShrink: 0, flexBasis: MIN_CONTENT_WIDTH, paddingRight: SPACING.sm },
  aboveControl: { flexShrink: 0, flexBasis: '100%' },
  pressed: { opacity: 0.55 },
  text: { flex: 1 },
  control: { maxWidth: '100%', paddingRight: SPACING.md, paddingVertical: 7 },
  separator: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: SIDE_PADDING,
    height: 1,
    backgroundColor: colors.separator,
  },
  indented: { left: SIDE_PADDING + TILE_SIZE + SPACING.md },
}));
