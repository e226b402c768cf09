import type { Language } from '@logbook/domain';
import type { Unsubscribe } from './unsubscribe';

/** Both methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareFile(file: { filePath: string; mimeType: string }): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface WebBrowser {
  /** Opens `url` outside the app. */
  openUrl(url: string): Promise<void>;
}

export type HapticKind = 'selection' | 'medium' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(kind: HapticKind): void;
}

export interface AppLifecycle {
  /** Reports changes only. A system prompt over the app does not count as leaving the foreground. */
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Keeps the screen on until the result is called. */
  keepScreenAwake(): Unsubscribe;
  hideSplashScreen(): void;
}

export type ColorScheme = 'light' | 'dark';

/** The phone's own settings. */
export interface Appearance {
  /** Returns the best match among the app's languages, or Slovak when there is none. */
  getLanguage: () => Language;
  getColorScheme: () => ColorScheme;
  subscribeToColorScheme: (listener: () => void) => Unsubscribe;
  /** Overrides the phone's scheme for this app, its system dialogs and navigation bar included. */
  setColorScheme: (colorScheme: ColorScheme | 'system') => void;
}
