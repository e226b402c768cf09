import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, use, useEffect, useId } from 'react';
import { useStore } from 'zustand';
import { ToastContext } from './toast-store';
import { ToastCard } from './ToastCard';

/** Shows the toast just above its parent while its screen is focused, so that a toast never covers a docked button. */
export function ToastAnchor(): ReactElement | null {
  const store = use(ToastContext);
  // The recovery screen has docked buttons but no navigator.
  const navigation = use(NavigationContext);
  const id = useId();
  const toast = useStore(store, (state) => (state.anchorIds.at(-1) === id ? state.toast : null));

  useEffect(() => {
    const addAnchor = (): void => store.setState(({ anchorIds }) => ({ anchorIds: [...anchorIds, id] }));
    const removeAnchor = (): void =>
      store.setState(({ anchorIds }) => ({ anchorIds: anchorIds.filter((anchorId) => anchorId !== id) }));

    if (navigation?.isFocused()) addAnchor();
    const unsubscribeFromFocus = navigation?.addListener('focus', addAnchor);
    const unsubscribeFromBlur = navigation?.addListener('blur', removeAnchor);
    return () => {
      unsubscribeFromFocus?.();
      unsubscribeFromBlur?.();
      removeAnchor();
    };
  }, [store, navigation, id]);

  return toast && <ToastCard toast={toast} bottom="100%" />;
}
