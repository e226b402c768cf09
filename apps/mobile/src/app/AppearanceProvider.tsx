import { type ReactElement, type ReactNode, useEffect, useMemo, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useWindowDimensions } from 'react-native';
import { usePreferences } from '../features/profile/use-preferences';
import { createI18n } from '../i18n/create-i18n';
import { usePlatform } from '../platform/platform-context';
import { Column } from '../ui/layout/Box';
import { ColorSchemeContext, FontScaleContext } from '../ui/theme/theme-context';

/** Provides the language and the colour scheme: the user's choice, or else the phone's. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const { appearance } = usePlatform();
  const { preferences, isLoaded } = usePreferences();
  const systemColorScheme = useSyncExternalStore(appearance.subscribeToColorScheme, appearance.getColorScheme);
  const colorScheme = preferences.colorScheme === 'system' ? systemColorScheme : preferences.colorScheme;
  const language = preferences.language === 'system' ? appearance.getLanguage() : preferences.language;
  const i18n = useMemo(() => createI18n(language), [language]);
  useEffect(() => appearance.setColorScheme(preferences.colorScheme), [appearance, preferences.colorScheme]);
  if (!isLoaded) return null;

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
        <Column isFlexible fill="background">
          <FontScaleContext value={fontScale}>{children}</FontScaleContext>
        </Column>
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
