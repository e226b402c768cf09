import type { ReactNode } from 'react';

/** One of several contents of a `BottomSheet`. They share its Modal, because iOS cannot replace a Modal at once. */
export interface SheetPage {
  title: string;
  content: ReactNode;
  actions?: ReactNode;
  hasUnsavedInput?: boolean;
}
