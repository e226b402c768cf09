import type { Locator } from 'playwright-core';
import type { Phone } from '../browser/open-phone';
import type { Demo } from '../browser/start-demo';

/**
 * Saves `<screen>--<state>--<theme>.png` in each theme, display size and language, and audits the screen.
 * It first waits for skeletons and busy buttons, unless the state's name contains `loading`, `processing` or `busy`.
 * `subject` is scrolled into view in every variant. For an `error` state, it is the first error message by default.
 */
export type CaptureScreen = (phone: Phone, name: `${string}--${string}`, subject?: Locator) => Promise<void>;

/** Drives phones of a freshly seeded demo through related states. */
export type Scene = (demo: Demo, captureScreen: CaptureScreen) => Promise<void>;
