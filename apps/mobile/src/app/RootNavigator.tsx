import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { RootStack } from '../navigation/routes';
import { usePlatform } from '../platform/platform-context';
import { useColors } from '../ui/theme/theme-context';

/** The native stack. Screens draw their own `NavigationBar`. */
export function RootNavigator({ children }: { children: ReactNode }): ReactElement {
  const { lifecycle } = usePlatform();
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card: background } };

  return (
    <NavigationContainer theme={theme} onReady={() => lifecycle.hideSplashScreen()}>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>{children}</RootStack.Navigator>
    </NavigationContainer>
  );
}
