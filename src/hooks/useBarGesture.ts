import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getPressKind,
  getSwipeDirection,
  LONG_PRESS_DURATION_MS,
  SWIPE_THRESHOLD_POINTS,
  type BarGesture,
  type Offset,
  type SwipeDirection,
} from 'src/domain/gestures/gestureRules';

/** The pan activates at its minimum distance, and exactly the threshold is still a press. */
const PAN_MIN_DISTANCE = SWIPE_THRESHOLD_POINTS + 0.01;
const NO_OFFSET: Offset = { x: 0, y: 0 };

interface BarGestureOptions {
  name: string;
  isEnabled?: boolean;
  onGesture: (gesture: BarGesture) => void;
  /** Enables swipes. Receives the direction that a release would report, or null. */
  onPendingSwipeChange?: (direction: SwipeDirection | null) => void;
}

interface BarGestureState {
  gesture: ComposedGesture;
  isPressed: SharedValue<boolean>;
  dragOffset: SharedValue<Offset>;
}

/** Recognises a press, a long press and a swipe on the UI thread, so a busy app cannot misread one. */
export function useBarGesture(options: BarGestureOptions): BarGestureState {
  const { name, isEnabled = true, onGesture, onPendingSwipeChange } = options;
  const isPressed = useSharedValue(false);
  const dragOffset = useSharedValue(NO_OFFSET);
  const startTime = useSharedValue(0);
  const startPoint = useSharedValue(NO_OFFSET);
  const pendingDirection = useSharedValue<SwipeDirection | null>(null);

  // The pan's own translation restarts from zero when it activates.
  function getOffset(event: { absoluteX: number; absoluteY: number }): Offset {
    'worklet';
    return { x: event.absoluteX - startPoint.get().x, y: event.absoluteY - startPoint.get().y };
  }

  function setPendingDirection(direction: SwipeDirection | null): void {
    'worklet';
    if (onPendingSwipeChange && direction !== pendingDirection.get()) {
      pendingDirection.set(direction);
      scheduleOnRN(onPendingSwipeChange, direction);
    }
  }

  function trackDrag(event: { absoluteX: number; absoluteY: number }): void {
    'worklet';
    dragOffset.set(getOffset(event));
    setPendingDirection(getSwipeDirection(getOffset(event)));
  }

  const swipe = usePanGesture({
    testID: `${name}-swipe`,
    enabled: isEnabled && onPendingSwipeChange !== undefined,
    minDistance: PAN_MIN_DISTANCE,
    maxPointers: 1,
    onBegin: event => startPoint.set({ x: event.absoluteX, y: event.absoluteY }),
    onActivate: trackDrag,
    onUpdate: trackDrag,
    onDeactivate: event => {
      const direction = getSwipeDirection(getOffset(event));
      if (direction && !event.canceled) {
        scheduleOnRN(onGesture, direction);
      }
    },
    onFinalize: () => {
      dragOffset.set(withSpring({ x: 0, y: 0 }));
      setPendingDirection(null);
    },
  });
  const longPress = useLongPressGesture({
    testID: `${name}-longPress`,
    enabled: isEnabled,
    minDuration: LONG_PRESS_DURATION_MS,
    maxDistance: SWIPE_THRESHOLD_POINTS,
    shouldCancelWhenOutside: false,
    onActivate: () => scheduleOnRN(onGesture, 'longPress'),
  });
  const press = useTapGesture({
    testID: `${name}-press`,
    enabled: isEnabled,
    // Outlasts the long press, so that a release at the boundary is never lost between the two.
    maxDuration: 2 * LONG_PRESS_DURATION_MS,
    maxDistance: SWIPE_THRESHOLD_POINTS,
    shouldCancelWhenOutside: false,
    onBegin: () => {
      startTime.set(performance.now());
      isPressed.set(true);
    },
    onActivate: () => scheduleOnRN(onGesture, getPressKind(performance.now() - startTime.get())),
    onFinalize: () => isPressed.set(false),
  });

  return { gesture: useCompetingGestures(swipe, longPress, press), isPressed, dragOffset };
}
