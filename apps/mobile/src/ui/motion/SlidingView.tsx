import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { QUICK_DURATION_MS } from './durations';

interface SlidingViewProps extends ViewProps {
  /** The offset of the left edge, as a fraction of the parent's width. */
  offsetFraction: number;
}

/** An absolutely positioned view that slides to each new `offsetFraction`. With reduced motion it moves at once. */
export function SlidingView({ offsetFraction, style, ...viewProps }: SlidingViewProps): ReactElement {
  const transitionDuration = useReducedMotion() ? 0 : QUICK_DURATION_MS;

  return (
    <Animated.View
      style={[
        style,
        { position: 'absolute', left: `${offsetFraction * 100}%` },
        { transitionProperty: 'left', transitionDuration, transitionTimingFunction: 'ease-out' },
      ]}
      {...viewProps}
    />
  );
}
