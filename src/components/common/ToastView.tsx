import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { AppPressable } from 'src/components/common/AppPressable';
import { FadeInView } from 'src/components/common/FadeInView';
import { Icon } from 'src/components/common/Icon';
import { ThemedText } from 'src/components/common/ThemedText';
import { useStores } from 'src/hooks/appContext';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useHandDirection } from 'src/hooks/useSetting';
import { MIN_TARGET_SIZE, RADII, SPACING } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';
import { useStore } from 'zustand';

/** Each screen places one above its own controls, since a native sheet covers the screen below. */
export function ToastView(): ReactElement | null {
  const styles = useStyles();
  const { toast, dismissToast } = useStore(useStores().toasts);
  const isFocused = useIsFocused();
  const flexDirection = useHandDirection();
  const marginHorizontal = useScreenLayout().sidePadding - SPACING.xs;
  if (!toast || !isFocused) {
    return null;
  }
  const { message, isError, action } = toast;
  return (
    <FadeInView
      role="alert"
      style={[styles.toast, { marginHorizontal }, action ? { flexDirection } : styles.passive]}
    >
      {isError && <Icon icon={CircleAlert} color="toastErrorText" size={18} />}
      <ThemedText variant="label" color="toastText" maxScale={1.6} style={styles.message}>
        {message}
      </ThemedText>
      {action && (
        <AppPressable
          label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <ThemedText variant="button" color="toastActionText" maxScale={1.6}>
            {action.label}
          </ThemedText>
        </AppPressable>
      )}
    </FadeInView>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  toast: {
    minHeight: 50,
    alignItems: 'center',
    gap: 10,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.banner,
    backgroundColor: colors.toastFill,
    boxShadow: shadows.floating,
  },
  passive: { flexDirection: 'row', pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
