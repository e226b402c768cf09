import type { DeviceServices } from '../../../platform/app-platform';
import type { Unsubscribe } from '../../../platform/unsubscribe';

export const MAX_DICTATION_SECONDS = 300;
export const WARNING_SECONDS = 270;

const TICK_INTERVAL_MS = 250;

/** Keeps the screen on and counts the time. Calls `finishRecording` at the limit or when the app is backgrounded. */
export function superviseRecording(
  { haptics, lifecycle }: DeviceServices,
  { onTick, finishRecording }: { onTick: (elapsedSeconds: number) => void; finishRecording: () => void },
): Unsubscribe {
  const startedAtMs = performance.now();
  const tickTimer = setInterval(() => onTick(Math.floor((performance.now() - startedAtMs) / 1000)), TICK_INTERVAL_MS);
  const warningTimer = setTimeout(() => haptics.playFeedback('warning'), WARNING_SECONDS * 1000);
  const limitTimer = setTimeout(() => {
    onTick(MAX_DICTATION_SECONDS);
    finishRecording();
  }, MAX_DICTATION_SECONDS * 1000);
  const allowScreenSleep = lifecycle.keepScreenAwake();
  const unsubscribeFromForeground = lifecycle.subscribeToForeground((isInForeground) => {
    if (!isInForeground) finishRecording();
  });

  return () => {
    clearInterval(tickTimer);
    clearTimeout(warningTimer);
    clearTimeout(limitTimer);
    allowScreenSleep();
    unsubscribeFromForeground();
  };
}
