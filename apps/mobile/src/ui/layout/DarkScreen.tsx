import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { ColorSchemeContext } from '../theme/theme-context';
import { Screen } from './Screen';

/** A `Screen` that is dark in both themes. */
export function DarkScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <ColorSchemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <Screen>{children}</Screen>
    </ColorSchemeContext>
  );
}
