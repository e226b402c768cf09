import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide } from 'expo-splash-screen';
import { AppState, Platform } from 'react-native';
import type { AppLifecycle } from '../system-services';

export function createLifecycle(isPromptVisible: () => boolean): AppLifecycle {
  let wakeLockCount = 0;

  return {
    subscribeToForeground(listener) {
      let wasInForeground = AppState.currentState !== 'background';
      const subscription = AppState.addEventListener('change', (state) => {
        // Behind a permission prompt, iOS reports `inactive` and Android reports `background`.
        const isInForeground = state !== 'background' || (Platform.OS === 'android' && isPromptVisible());
        if (isInForeground === wasInForeground) return;
        wasInForeground = isInForeground;
        listener(isInForeground);
      });
      return () => subscription.remove();
    },

    keepScreenAwake() {
      wakeLockCount += 1;
      const tag = `wake-lock-${wakeLockCount}`;
      // Both calls reject when Android has destroyed the activity, which also clears the flag.
      const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    },

    hideSplashScreen: hide,
  };
}
