import { Animated, Easing } from 'react-native';

/** Moves `progress` to `toValue` on the UI thread, with an ease-out curve. */
export function animateProgress(
  progress: Animated.Value,
  { toValue, durationMs, onEnd }: { toValue: 0 | 1; durationMs: number; onEnd?: () => void },
): void {
  const easing = Easing.out(Easing.poly(3));
  Animated.timing(progress, { toValue, duration: durationMs, easing, useNativeDriver: true }).start(() => onEnd?.());
}
