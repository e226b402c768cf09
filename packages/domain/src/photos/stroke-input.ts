import type { ImageSize, Point, StrokeShape } from './shape';
import { calculatePointDistancePx, calculateStrokeWidthPx } from './stroke-geometry';

/** Converts a touch on a view that shows the image at `scale` to the nearest pixel inside the image. */
export function convertToImagePoint(touch: { x: number; y: number }, scale: number, size: ImageSize): Point {
  const convertCoordinate = (value: number, maximum: number): number =>
    Math.min(maximum, Math.max(0, Math.round(value / scale)));
  return [convertCoordinate(touch.x, size.widthPx), convertCoordinate(touch.y, size.heightPx)];
}

/** Returns `stroke` after the touch has moved to `point`. A pen ignores moves shorter than a third of its width. */
export function extendStroke(stroke: StrokeShape, point: Point, size: ImageSize): StrokeShape {
  const [start] = stroke.points;
  if (stroke.type !== 'pen') return { ...stroke, points: [start, point] };

  const distancePx = calculatePointDistancePx(stroke.points.at(-1) ?? start, point);
  return distancePx < calculateStrokeWidthPx(size) / 3 ? stroke : { ...stroke, points: [...stroke.points, point] };
}

/** A tap draws a dot with the pen, and nothing with the other tools. */
export function isStrokeVisible({ type, points: [start, end = start] }: StrokeShape, size: ImageSize): boolean {
  return type === 'pen' || calculatePointDistancePx(start, end) >= 2 * calculateStrokeWidthPx(size);
}
