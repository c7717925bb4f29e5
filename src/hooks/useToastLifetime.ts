import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { ToastStore } from 'src/store/createToastStore';
import { useStore } from 'zustand';

const SHORT_TOAST_DURATION_MS = 2500;
const LONG_TOAST_DURATION_MS = 6000;

/** Announces each toast and dismisses it in time, whichever screen displays it. */
export function useToastLifetime(toasts: ToastStore): void {
  const toast = useStore(toasts, state => state.toast);
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration =
      toast.action || toast.isError ? LONG_TOAST_DURATION_MS : SHORT_TOAST_DURATION_MS;
    const timer = setTimeout(toasts.getState().dismissToast, duration);
    return () => clearTimeout(timer);
  }, [toast, toasts]);
}
