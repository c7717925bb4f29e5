import { useRef, type ReactElement, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { ThemedText } from 'src/components/common/ThemedText';
import { createStylesHook } from 'src/theme/themeContext';

const ACTION_WIDTH = 96;
const REMOVE_THRESHOLD_POINTS = 72;
/** Leaves a rightward drag to the system's edge swipe. */
const UNREACHABLE_OFFSET = 10_000;

export interface RemoveAction {
  /** The identity of the row's record; a recycled row must not inherit a swipe. */
  recordId: string;
  title: string;
  onRemove: () => void;
}

interface SwipeToRemoveProps {
  action: RemoveAction;
  children: ReactNode;
}

function ActionLabel({
  title,
  progress,
}: {
  title: string;
  progress: SharedValue<number>;
}): ReactElement {
  const styles = useStyles();
  // At rest its colour would bleed through the card's rounded corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.action, visibilityStyle]}>
      <ThemedText variant="button" color="onFillText" maxScale={1.4}>
        {title}
      </ThemedText>
    </Animated.View>
  );
}

export function SwipeToRemove({ action, children }: SwipeToRemoveProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function removeRow(): void {
    action.onRemove();
    // The row stays when its removal could not be saved.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      key={action.recordId}
      rightThreshold={REMOVE_THRESHOLD_POINTS}
      dragOffsetFromLeft={UNREACHABLE_OFFSET}
      onSwipeableWillOpen={removeRow}
      ref={swipeableRef}
      renderRightActions={progress => <ActionLabel title={action.title} progress={progress} />}
      overshootRight={false}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerFill,
  },
}));
