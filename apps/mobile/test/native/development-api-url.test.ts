import { expect, jest, test } from '@jest/globals';
import { TurboModuleRegistry } from 'react-native';
import { getDevelopmentApiUrl } from '../../src/platform/native/development-api-url';

function setScriptUrl(scriptURL: string) {
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({ getConstants: () => ({ scriptURL }) });
}

test('uses the host that served the bundle', () => {
  setScriptUrl('http://laptop.example.com:8081/index.bundle?platform=ios');

  expect(getDevelopmentApiUrl()).toBe('http://laptop.example.com:5173/api');
});

test('names EXPO_PUBLIC_API_URL when the bundle is embedded', () => {
  setScriptUrl('assets://index.android.bundle');

  expect(getDevelopmentApiUrl).toThrow('EXPO_PUBLIC_API_URL is not set');
});
