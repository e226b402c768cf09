/** A selection, a slider step, a warning or a failure. */
export const QUICK_DURATION_MS = 150;

/** A completed action, such as a check-in or a signature. */
export const COMPLETION_DURATION_MS = 240;
