import { expect, jest, test } from '@jest/globals';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import { createLifecycle } from '../../src/platform/native/lifecycle';

jest.mock('expo-splash-screen', () => ({}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(),
}));
jest.useFakeTimers();

const listener = jest.fn();

function emitAppState(state: AppStateStatus) {
  jest.mocked(AppState).addEventListener.mock.lastCall?.[1](state);
}

test('reports leaving and entering the foreground once each', () => {
  createLifecycle(() => false).subscribeToForeground(listener);

  emitAppState('inactive');
  emitAppState('background');
  emitAppState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports nothing for a permission prompt', () => {
  createLifecycle(() => true).subscribeToForeground(listener);

  emitAppState(Platform.select({ ios: 'inactive', default: 'background' }));
  emitAppState('active');

  expect(listener).not.toHaveBeenCalled();
});

test('releases overlapping wake locks independently', async () => {
  const lifecycle = createLifecycle(() => false);
  const releaseFirstLock = lifecycle.keepScreenAwake();
  lifecycle.keepScreenAwake();

  releaseFirstLock();
  await jest.runAllTimersAsync();

  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([['wake-lock-1'], ['wake-lock-2']]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['wake-lock-1']]);
});
