import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../system-services';
import { getDocumentFile } from './document-files';

export const shareSheet: ShareSheet = {
  shareFile: ({ filePath, mimeType }) => shareAsync(getDocumentFile(filePath).uri, { mimeType }),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
