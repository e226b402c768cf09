import { expect, jest, test } from '@jest/globals';
import { setStringAsync } from 'expo-clipboard';
import { clipboard } from '../../src/platform/native/clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

test('copies text as plain text', async () => {
  await clipboard.copyText('<b>Betón</b>');

  expect(setStringAsync).toHaveBeenCalledWith('<b>Betón</b>');
});
