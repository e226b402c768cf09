import { type ReactElement, useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { animateProgress } from './animate-progress';
import { COMPLETION_DURATION_MS, QUICK_DURATION_MS } from './durations';

const FADE_DURATION_MS_BY_KIND = {
  quickFade: QUICK_DURATION_MS,
  fade: COMPLETION_DURATION_MS,
  spring: QUICK_DURATION_MS,
};
const SPRING_START_SCALE = 0.85;

interface EnterTransitionProps extends ViewProps {
  /** `quickFade` is for a selection, a warning or a failure, `fade` for a completed action, `spring` for recording. */
  kind: keyof typeof FADE_DURATION_MS_BY_KIND;
}

/** A view that animates in when it mounts. With reduced motion, a `spring` only fades. */
export function EnterTransition({ kind, style, ...viewProps }: EnterTransitionProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isSpring = kind === 'spring' && !isMotionReduced;
  const [opacity] = useState(() => new Animated.Value(0));
  const [scale] = useState(() => new Animated.Value(SPRING_START_SCALE));

  useEffect(() => {
    animateProgress(opacity, { toValue: 1, durationMs: FADE_DURATION_MS_BY_KIND[kind] });
    if (isSpring) Animated.spring(scale, { toValue: 1, useNativeDriver: true }).start();
  }, [kind, isSpring, opacity, scale]);

  return <Animated.View style={[style, { opacity }, isSpring && { transform: [{ scale }] }]} {...viewProps} />;
}
