import { screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { runStep, sendEvent } from './user-steps';

interface Touch {
  x: number;
  y: number;
}

/** Lays the annotator's canvas out at 400 × 400 and touches it. The result continues or ends the stroke. */
export async function beginStroke({ x, y }: Touch) {
  await sendEvent(screen.getByTestId('annotation-frame'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 400 } },
  });
  const gesture = createGestureController('drawing');
  await runStep(() => {
    gesture.begin({ x, y });
    gesture.activate({ x, y });
  });
  return gesture;
}

export async function drawStroke(start: Touch, { x, y } = start): Promise<void> {
  const gesture = await beginStroke(start);
  await runStep(() => {
    gesture.update({ x, y });
    gesture.end({ x, y });
  });
}

/** Flings the viewer to the left. */
export function swipeToNextPhoto(): Promise<void> {
  const gesture = createGestureController('photo-drag');
  return runStep(() => {
    gesture.begin();
    gesture.activate();
    gesture.end({ velocityX: -3000 });
  });
}

export function pinchToZoom(): Promise<void> {
  const gesture = createGestureController('photo-pinch');
  return runStep(() => {
    gesture.begin();
    gesture.activate();
    gesture.update({ scale: 2 });
    gesture.end();
  });
}

export function drawSignature(): Promise<void> {
  const gesture = createGestureController('drawing');
  return runStep(() => {
    gesture.begin({ x: 100, y: 300 });
    gesture.activate({ x: 100, y: 300 });
    gesture.update({ x: 700, y: 100 });
    gesture.end({ x: 700, y: 100 });
  });
}
