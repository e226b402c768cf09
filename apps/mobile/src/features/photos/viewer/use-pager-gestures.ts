import type { ImageSize } from '@logbook/domain';
import { useEffect } from 'react';
import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface PagerOptions {
  frame: { width: number; height: number };
  /** The size of the photo at `index`. */
  imageSize: ImageSize;
  index: number;
  pageCount: number;
  onSelect: (index: number) => void;
}

/** The transform of the current photo, about the centre of the frame. */
export type Zoom = Record<'scale' | 'x' | 'y', number>;

interface PagerGestures {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** The horizontal scroll position of the row of pages. */
  scrollX: SharedValue<number>;
  zoom: SharedValue<Zoom>;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
/** A released swipe counts as continuing at its velocity for this long. */
const SWIPE_PROJECTION_SECONDS = 0.2;

/** Pinch and double tap zoom. A drag moves a zoomed photo, and otherwise changes the page. All run on the UI thread. */
export function usePagerGestures({ frame, imageSize, index, pageCount, onSelect }: PagerOptions): PagerGestures {
  const { width, height } = frame;
  const { widthPx, heightPx } = imageSize;
  const fitScale = Math.min(width / widthPx, height / heightPx);
  const scrollX = useSharedValue(index * width);
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    scrollX.set(withTiming(index * width));
    zoom.set(NO_ZOOM);
  }, [index, width, scrollX, zoom]);

  /** Keeps each edge of the photo from moving into the frame. */
  const constrainZoom = ({ scale, x, y }: Zoom): Zoom => {
    'worklet';
    const maxX = Math.max(0, (widthPx * fitScale * scale - width) / 2);
    const maxY = Math.max(0, (heightPx * fitScale * scale - height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** Returns the zoom at `scale` that keeps the point under the fingers still. */
  const calculateZoom = (scale: number, focalX: number, focalY: number): Zoom => {
    'worklet';
    const current = zoom.get();
    const ratio = scale / current.scale;
    const x = current.x * ratio + (focalX - width / 2) * (1 - ratio);
    const y = current.y * ratio + (focalY - height / 2) * (1 - ratio);
    return constrainZoom({ scale, x, y });
  };

  const pinch = usePinchGesture({
    testID: 'photo-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(calculateZoom(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      zoom.set(withTiming(calculateZoom(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)));
    },
  });

  const drag = usePanGesture({
    testID: 'photo-drag',
    averageTouches: true,
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      if (scale > 1) zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }));
      else if (numberOfPointers === 1) scrollX.set(scrollX.get() - changeX);
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const projectedIndex = Math.round((scrollX.get() - velocityX * SWIPE_PROJECTION_SECONDS) / width);
      const nearestIndex = clamp(projectedIndex, Math.max(0, index - 1), Math.min(pageCount - 1, index + 1));
      const targetIndex = zoom.get().scale > 1 ? index : nearestIndex;
      scrollX.set(withTiming(targetIndex * width));
      scheduleOnRN(onSelect, targetIndex);
    },
  });

  return { gesture: useSimultaneousGestures(pinch, drag, doubleTap), scrollX, zoom };
}
