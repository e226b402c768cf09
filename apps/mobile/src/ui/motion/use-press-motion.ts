import { useMemo } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { animateProgress } from './animate-progress';

interface PressMotion {
  pressStyle: {
    opacity: Animated.AnimatedInterpolation<number>;
    transform: { scale: Animated.AnimatedInterpolation<number> }[];
  };
  handlePressIn: () => void;
  handlePressOut: () => void;
}

const PRESS_DURATION_MS = 100;
const PRESSED_SCALE = 0.98;
/** Android shows a ripple instead. */
const PRESSED_OPACITY = Platform.OS === 'android' ? 1 : 0.8;

function createPressMotion(pressedScale: number): PressMotion {
  const progress = new Animated.Value(0);
  return {
    pressStyle: {
      opacity: progress.interpolate({ inputRange: [0, 1], outputRange: [1, PRESSED_OPACITY] }),
      transform: [{ scale: progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedScale] }) }],
    },
    handlePressIn: () => animateProgress(progress, { toValue: 1, durationMs: PRESS_DURATION_MS }),
    handlePressOut: () => animateProgress(progress, { toValue: 0, durationMs: PRESS_DURATION_MS }),
  };
}

/** Dims and shrinks a control while it is pressed. With reduced motion it keeps its size. */
export function usePressMotion(): PressMotion {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  return useMemo(() => createPressMotion(pressedScale), [pressedScale]);
}
