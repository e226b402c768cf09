import { useEffect, useState } from 'react';
import { Animated, Easing, useWindowDimensions } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

interface SheetMotion {
  scrimStyle: { opacity: Animated.Value };
  sheetStyle: { opacity: Animated.Value } | { transform: { translateY: Animated.AnimatedInterpolation<number> }[] };
  /** Follows the finger, and dismisses the sheet when it is pulled down far enough. */
  dragGesture: PanGesture;
  dismissSheet: () => void;
}

const OPEN_DURATION_MS = 280;
const CLOSE_DURATION_MS = 180;
const DISMISS_DISTANCE = 80;

function animateProgress(progress: Animated.Value, toValue: 0 | 1, onEnd?: () => void): void {
  const duration = toValue === 1 ? OPEN_DURATION_MS : CLOSE_DURATION_MS;
  Animated.timing(progress, { toValue, duration, easing: Easing.out(Easing.poly(3)), useNativeDriver: true }).start(
    onEnd,
  );
}

/**
 * Slides a sheet in on mount, and out before `onClose`; with reduced motion it fades. With `onBlockedDismiss`, a
 * dismissal leaves the sheet open and calls that instead.
 */
export function useSheetMotion(onClose: () => void, onBlockedDismiss?: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  function dismissSheet(): void {
    if (onBlockedDismiss) {
      animateProgress(progress, 1);
      onBlockedDismiss();
    } else {
      animateProgress(progress, 0, () => onClose());
    }
  }

  useEffect(() => animateProgress(progress, 1), [progress]);

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => progress.setValue(1 - Math.max(0, translationY) / height),
    onDeactivate: ({ translationY }) =>
      translationY > DISMISS_DISTANCE ? dismissSheet() : animateProgress(progress, 1),
  });

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  return {
    scrimStyle: { opacity: progress },
    sheetStyle: isMotionReduced ? { opacity: progress } : { transform: [{ translateY }] },
    dragGesture,
    dismissSheet,
  };
}
