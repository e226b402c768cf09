import { useRef } from 'react';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { useDictationService } from '../dictation/dictation-context';

const MAX_TAP_DURATION_MS = 500;
const LOCK_DISTANCE = 70;
const CANCEL_DISTANCE = 110;

/** Hold to record and release to finish. Sliding up or a short tap locks the recording; sliding left cancels it. */
export function useRecordGesture(onPress: (isButtonHeld: () => boolean) => void): PanGesture {
  const { recorder } = useDictationService();
  const pressedAtMsRef = useRef<number | null>(null);
  const isUnlocked = (): boolean => recorder.state.getState().recording?.isLocked === false;

  return usePanGesture({
    testID: 'record-gesture',
    runOnJS: true,
    // Activating at once keeps the tab pager from taking over a slide to the left.
    minDistance: 0,
    onBegin: () => {
      pressedAtMsRef.current = performance.now();
      onPress(() => pressedAtMsRef.current !== null);
    },
    onUpdate: ({ translationX, translationY }) => {
      if (translationY < -LOCK_DISTANCE) recorder.lockRecording();
      else if (translationX < -CANCEL_DISTANCE && isUnlocked()) recorder.cancelRecording();
    },
    onFinalize: () => {
      const isTap = performance.now() - (pressedAtMsRef.current ?? 0) < MAX_TAP_DURATION_MS;
      pressedAtMsRef.current = null;
      if (isTap) recorder.lockRecording();
      else if (isUnlocked()) recorder.finishRecording();
    },
  });
}
