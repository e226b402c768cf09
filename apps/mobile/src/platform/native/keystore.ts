import * as SecureStore from 'expo-secure-store';
import type { Keystore } from '../storage';
import { getDocumentFile, prepareDocumentFile } from './document-files';

const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall and files do not, so an item without a marker file is a previous installation's. */
function getMarkerPath(key: string): string {
  return `keystore/${key}`;
}

export const keystore: Keystore = {
  async getItem(key) {
    if (getDocumentFile(getMarkerPath(key)).exists) return SecureStore.getItemAsync(key, OPTIONS);
    await keystore.deleteItem(key);
    return null;
  },

  async setItem(key, value) {
    const markerFile = prepareDocumentFile(getMarkerPath(key));
    if (!markerFile.exists) markerFile.create();
    await SecureStore.setItemAsync(key, value, OPTIONS);
  },

  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
