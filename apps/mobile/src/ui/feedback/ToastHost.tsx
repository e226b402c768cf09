import { type ReactElement, use, useEffect } from 'react';
import { useStore } from 'zustand';
import { useBottomPadding } from '../layout/use-bottom-padding';
import { ToastContext } from './toast-store';
import { ToastCard } from './ToastCard';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 5000;
const TAB_BAR_CLEARANCE = 84;

/** Announces and expires the current toast, and shows it on a screen that has no `ToastAnchor`. */
export function ToastHost(): ReactElement | null {
  const store = use(ToastContext);
  const toast = useStore(store, (state) => state.toast);
  const hasAnchor = useStore(store, (state) => state.anchorIds.length > 0);
  const bottom = useBottomPadding() + TAB_BAR_CLEARANCE;
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => store.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [store, toast]);

  return toast && !hasAnchor ? <ToastCard toast={toast} bottom={bottom} /> : null;
}
