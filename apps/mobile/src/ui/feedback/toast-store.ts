import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface Toast {
  tone: 'success' | 'danger';
  text: string;
  action?: { label: string; onPress: () => void };
}

export function createToastStore(): StoreApi<{ toast: Toast | null }> {
  return createStore<{ toast: Toast | null }>(() => ({ toast: null }));
}

export const ToastContext = createContext(createToastStore());

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  const store = use(ToastContext);
  return (toast) => store.setState({ toast });
}
