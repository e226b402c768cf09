import { beforeEach, jest } from '@jest/globals';
import { createStore } from 'zustand/vanilla';

interface NetInfoState {
  isConnected: boolean | null;
}

export const fakeNetInfo = createStore<NetInfoState>(() => ({ isConnected: true }));

jest.doMock('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  fetch: () => Promise.resolve(fakeNetInfo.getState()),
  addEventListener(listener: (state: NetInfoState) => void) {
    listener(fakeNetInfo.getState());
    return fakeNetInfo.subscribe(listener);
  },
}));

beforeEach(() => fakeNetInfo.setState({ isConnected: true }));
