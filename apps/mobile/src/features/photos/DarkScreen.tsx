import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { Screen } from '../../ui/layout/Screen';
import { ColorSchemeContext } from '../../ui/theme/theme-context';

/** A `Screen` that is dark in both themes. */
export function DarkScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <ColorSchemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <Screen>{children}</Screen>
    </ColorSchemeContext>
  );
}
