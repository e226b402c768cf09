import { createContext } from 'react';

/** `false` inside a modal until it is shown. Android opens no keyboard for a window that is not yet focusable. */
export const WindowFocusContext = createContext(true);
