import { createContext, use, useEffect } from 'react';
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

/** Removes a success toast that predates the calling component, so that it does not cover unrelated content. */
export function useDismissSuccessToastOnMount(): void {
  const store = use(ToastContext);
  useEffect(() => {
    if (store.getState().toast?.tone === 'success') store.setState({ toast: null });
  }, [store]);
}
