import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

/** The native side of the real Sentry SDK, which receives each envelope as it would be sent. */
export const fakeSentryModule = {
  initNativeSdk: jest.fn((_options: object) => Promise.resolve(true)),
  captureEnvelope: jest.fn((_base64Envelope: string) => Promise.resolve(true)),
  fetchNativeRelease: () => Promise.resolve({ id: 'sk.stavebnydennik.app', version: '0.1.0', build: '1' }),
  fetchNativeDeviceContexts: () => Promise.resolve({ contexts: { device: { model: 'Pixel 8', name: 'Jozef Baláž' } } }),
  fetchNativeSdkInfo: () => Promise.resolve(null),
  fetchModules: () => Promise.resolve(null),
  disableNativeFramesTracking: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  addBreadcrumb: jest.fn(),
  setContext: jest.fn(),
  setTag: jest.fn(),
  setUser: jest.fn(),
};

// The SDK replaces the module's methods with wrappers, so it receives a copy.
Object.assign(NativeModules, { RNSentry: { ...fakeSentryModule } });
