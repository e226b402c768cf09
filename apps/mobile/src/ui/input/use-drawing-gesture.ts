import {
  convertToImagePoint,
  extendStroke,
  formatStrokePath,
  type ImageSize,
  isStrokeVisible,
  MAX_STROKE_POINT_COUNT,
  type Point,
  type Shape,
  type ShapeColor,
  type StrokeShape,
} from '@logbook/domain';
import { useRef } from 'react';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

export interface DrawingOptions {
  size: ImageSize;
  tool: Shape['type'];
  color: ShapeColor;
  onStroke: (stroke: StrokeShape) => void;
  /** Called when the user taps with the text tool. */
  onTextPoint?: (center: Point) => void;
}

interface Drawing {
  gesture: PanGesture;
  /** The SVG path data of the stroke under the finger. */
  pathData: SharedValue<string>;
}

/**
 * Draws on a view that shows the image at `scale`. A touch point only updates `pathData`, so React renders once per
 * stroke. A pen stroke continues as a new shape after `MAX_STROKE_POINT_COUNT` points, which bounds the work per point.
 */
export function useDrawingGesture(
  { size, tool, color, onStroke, onTextPoint }: DrawingOptions,
  scale: number,
): Drawing {
  const strokeRef = useRef<StrokeShape | null>(null);
  const pathData = useSharedValue('');

  function setStroke(stroke: StrokeShape | null): void {
    strokeRef.current = stroke;
    pathData.set(stroke ? formatStrokePath(stroke, size) : '');
  }

  function moveStroke(point: Point): void {
    if (!strokeRef.current) return;
    const stroke = extendStroke(strokeRef.current, point, size);
    const isFull = stroke.points.length === MAX_STROKE_POINT_COUNT;
    if (isFull) onStroke(stroke);
    setStroke(isFull ? { ...stroke, points: [point] } : stroke);
  }

  const gesture = usePanGesture({
    testID: 'drawing',
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: (touch) => {
      if (tool !== 'text') setStroke({ type: tool, color, points: [convertToImagePoint(touch, scale, size)] });
    },
    onUpdate: (touch) => moveStroke(convertToImagePoint(touch, scale, size)),
    onFinalize: (touch) => {
      if (tool === 'text') onTextPoint?.(convertToImagePoint(touch, scale, size));
      if (strokeRef.current && isStrokeVisible(strokeRef.current, size)) onStroke(strokeRef.current);
      setStroke(null);
    },
  });

  return { gesture, pathData };
}
