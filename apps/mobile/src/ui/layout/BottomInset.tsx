import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps the end of scrolling content above the home indicator, on a screen that has no action bar or tabs. */
export function BottomInset(): ReactElement {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
