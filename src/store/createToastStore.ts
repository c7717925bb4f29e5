import { createStore, type StoreApi } from 'zustand/vanilla';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  showToast(toast: Toast): void;
  showError(message: string): void;
  dismissToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>(set => ({
    toast: null,
    showToast: toast => set({ toast }),
    showError: message => set({ toast: { message, isError: true } }),
    dismissToast: () => set({ toast: null }),
  }));
}
