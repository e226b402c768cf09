import { expect, jest, test } from '@jest/globals';
import { getItemAsync } from 'expo-secure-store';
import { fakeFiles } from './fakes/fake-file-system';
import { keystore } from '../../src/platform/native/keystore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: (key: string) => Promise.resolve(keychain.get(key) ?? null),
    setItemAsync: (key: string, value: string) => Promise.resolve(keychain.set(key, value)),
    deleteItemAsync: (key: string) => Promise.resolve(keychain.delete(key)),
  };
});

test('returns a stored item', async () => {
  await keystore.setItem('session', 'token');

  expect(await keystore.getItem('session')).toBe('token');
});

test('returns null for a deleted item', async () => {
  await keystore.setItem('session', 'token');

  await keystore.deleteItem('session');

  expect(await keystore.getItem('session')).toBeNull();
});

test('discards an item of a previous installation', async () => {
  await keystore.setItem('session', 'token');

  fakeFiles.clear();

  expect(await keystore.getItem('session')).toBeNull();
  expect(await getItemAsync('session')).toBeNull();
});
