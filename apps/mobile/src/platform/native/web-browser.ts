import { Linking } from 'react-native';
import type { WebBrowser } from '../system-services';

export const webBrowser: WebBrowser = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
