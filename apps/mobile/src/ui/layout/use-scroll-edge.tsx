import { type ReactElement, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { Separator } from './Separator';

interface ScrollEdge {
  /** Render it directly above the scroll view. */
  edgeLine: ReactElement;
  /** The scroll view's `onScroll`. */
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Separates a fixed header from the content while it is scrolled. */
export function useScrollEdge(): ScrollEdge {
  const [isScrolled, setIsScrolled] = useState(false);

  return {
    // `marginTop: -1` cancels the line's height, and overlaps a separator at the end of the header.
    edgeLine: (
      <View style={{ marginTop: -1, opacity: isScrolled ? 1 : 0 }}>
        <Separator />
      </View>
    ),
    handleScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
  };
}
