import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../system-services';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
