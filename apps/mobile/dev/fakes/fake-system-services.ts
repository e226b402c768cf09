import type { Clock, Instant, Language } from '@logbook/domain';
import type {
  Appearance,
  AppLifecycle,
  ColorScheme,
  HapticKind,
  Haptics,
  WebBrowser,
} from '../../src/platform/system-services';
import type { Unsubscribe } from '../../src/platform/unsubscribe';
import { type FakeSettingsStore, subscribeToSetting } from './fake-settings';

export class FakeClock implements Clock {
  constructor(private readonly settings: FakeSettingsStore) {}

  getNow(): Instant {
    return new Date(Date.now() + this.settings.getState().clockOffsetMs).toISOString();
  }
}

export class FakeHaptics implements Haptics {
  readonly playedKinds: HapticKind[] = [];

  playFeedback(kind: HapticKind): void {
    this.playedKinds.push(kind);
  }
}

export class FakeWebBrowser implements WebBrowser {
  readonly openedUrls: string[] = [];

  openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    return Promise.resolve();
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  private readonly wakeLocks = new Set<symbol>();

  constructor(private readonly settings: FakeSettingsStore) {}

  get isScreenKeptAwake(): boolean {
    return this.wakeLocks.size > 0;
  }

  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe {
    return subscribeToSetting(this.settings, 'isInForeground', listener);
  }

  keepScreenAwake(): Unsubscribe {
    const wakeLock = Symbol('wakeLock');
    this.wakeLocks.add(wakeLock);
    return () => this.wakeLocks.delete(wakeLock);
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }
}

export class FakeAppearance implements Appearance {
  colorSchemeOverride: ColorScheme | 'system' = 'system';

  constructor(private readonly settings: FakeSettingsStore) {}

  getLanguage = (): Language => this.settings.getState().language;

  getColorScheme = (): ColorScheme => this.settings.getState().colorScheme;

  setColorScheme = (colorScheme: ColorScheme | 'system'): void => {
    this.colorSchemeOverride = colorScheme;
  };

  subscribeToColorScheme = (listener: () => void): Unsubscribe =>
    subscribeToSetting(this.settings, 'colorScheme', listener);
}
