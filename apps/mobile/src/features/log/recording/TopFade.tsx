import type { ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../../ui/theme/theme-context';

/** Fades the upper `height` points of its parent into the background. */
export function TopFade({ height }: { height: number }): ReactElement {
  const { background } = useColors();

  return (
    <Svg width="100%" height={height} style={{ position: 'absolute' }}>
      <Defs>
        <LinearGradient id="top-fade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={background} />
          <Stop offset="1" stopColor={background} stopOpacity="0" />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} fill="url(#top-fade)" />
    </Svg>
  );
}
