import { LANGUAGES } from '@logbook/domain';
import { Appearance as SystemAppearance } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import type { Appearance } from '../system-services';

export const appearance: Appearance = {
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'sk',
  getColorScheme: () => (SystemAppearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
  setColorScheme: (colorScheme) => SystemAppearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme),
  subscribeToColorScheme(listener) {
    const subscription = SystemAppearance.addChangeListener(listener);
    return () => subscription.remove();
  },
};
