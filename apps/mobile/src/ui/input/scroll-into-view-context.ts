import { createContext, type RefObject } from 'react';
import type { ViewInstance } from 'react-native';

export type ViewRef = RefObject<ViewInstance | null>;

/** Scrolls the enclosing sheet until the view of `viewRef` is fully visible. It is `null` outside a sheet. */
export const ScrollIntoViewContext = createContext<((viewRef: ViewRef) => void) | null>(null);
