import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Backdrop } from 'src/components/common/Backdrop';
import { KeyboardLayout } from 'src/components/common/KeyboardLayout';
import { ToastView } from 'src/components/common/ToastView';
import { Toolbar } from 'src/components/common/Toolbar';
import { useAnnouncement } from 'src/hooks/useAnnouncement';
import { useEntranceProgress } from 'src/hooks/useEntranceProgress';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useAppNavigation } from 'src/routes/routeTypes';
import { DURATIONS_MS, RADII, SPACING } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

const DISMISS_DISTANCE_POINTS = 64;
const DISMISS_VELOCITY = 700;
const HANDLE_AREA_HEIGHT = 24;

interface SheetFrameProps {
  label: string;
  toolbar?: ReactNode;
  /** False while the content scrolls, so that a drag scrolls it and only the handle dismisses. */
  isContentDraggable: boolean;
  /** Replaces closing as the response to a drag down or a tap outside. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A bottom sheet that stays below the reading area. A drag down or a tap outside closes it. */
export function SheetFrame(props: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { height, topInset, readingAreaHeight } = useScreenLayout();
  const entranceProgress = useEntranceProgress(DURATIONS_MS.medium);
  const dragDistance = useSharedValue(0);
  const maxHeight = height - readingAreaHeight + HANDLE_AREA_HEIGHT;
  const dismissSheet = (): void => (props.onDismiss ?? navigation.goBack)();
  useAnnouncement(props.label);

  const drag = usePanGesture({
    activeOffsetY: 10,
    failOffsetX: [-16, 16],
    hitSlop: props.isContentDraggable ? undefined : { top: 0, height: 2 * HANDLE_AREA_HEIGHT },
    onUpdate: event => dragDistance.set(Math.max(0, event.translationY)),
    onDeactivate: ({ canceled, translationY, velocityY }) => {
      if (!canceled && (translationY > DISMISS_DISTANCE_POINTS || velocityY > DISMISS_VELOCITY)) {
        scheduleOnRN(dismissSheet);
      }
      dragDistance.set(withTiming(0, { duration: DURATIONS_MS.medium }));
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entranceProgress.get()) * maxHeight + dragDistance.get() }],
  }));

  return (
    <KeyboardLayout
      role="dialog"
      aria-label={props.label}
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={dismissSheet}
      style={{ paddingTop: topInset }}
    >
      <Backdrop onPress={dismissSheet} />
      <Animated.View style={[styles.column, { maxHeight }, slideStyle]}>
        <ToastView />
        <GestureDetector gesture={drag} touchAction={props.isContentDraggable ? 'none' : 'pan-y'}>
          <View style={styles.sheet}>
            <View style={styles.handle} />
            {props.children}
            {props.toolbar && <Toolbar>{props.toolbar}</Toolbar>}
          </View>
        </GestureDetector>
      </Animated.View>
    </KeyboardLayout>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  column: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: SPACING.sm,
    marginBottom: HANDLE_AREA_HEIGHT - SPACING.sm - 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.handle,
  },
}));
