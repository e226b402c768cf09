import { useEffect, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { animateProgress } from './animate-progress';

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

function openSheet(progress: Animated.Value): void {
  animateProgress(progress, { toValue: 1, durationMs: OPEN_DURATION_MS });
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
      openSheet(progress);
      onBlockedDismiss();
    } else {
      animateProgress(progress, { toValue: 0, durationMs: CLOSE_DURATION_MS, onEnd: onClose });
    }
  }

  useEffect(() => openSheet(progress), [progress]);

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => progress.setValue(1 - Math.max(0, translationY) / height),
    onDeactivate: ({ translationY }) => (translationY > DISMISS_DISTANCE ? dismissSheet() : openSheet(progress)),
  });

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  return {
    scrimStyle: { opacity: progress },
    sheetStyle: isMotionReduced ? { opacity: progress } : { transform: [{ translateY }] },
    dragGesture,
    dismissSheet,
  };
}
