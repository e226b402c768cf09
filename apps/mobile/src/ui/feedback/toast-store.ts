import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  tone: 'success' | 'danger';
  text: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The visible `ToastAnchor` components. The last one is on top, and shows the toast. */
  anchorIds: string[];
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(() => ({ toast: null, anchorIds: [] }));
}

export const ToastContext = createContext(createToastStore());

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  const store = use(ToastContext);
  return (toast) => store.setState({ toast });
}
