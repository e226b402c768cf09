import type { ImageSize, Point, Shape, ShapeColor, StrokeShape } from './shape';

/** The attributes of an unfilled SVG path with round caps and joins. */
export interface StrokePath {
  d: string;
  stroke: string;
  strokeWidth: number;
}

/** `outline` keeps a stroke visible on a background of its own colour. */
export const SHAPE_PALETTE: Record<ShapeColor, { fill: string; outline: string; text: string }> = {
  red: { fill: '#E02D22', outline: '#FFFFFF', text: '#FFFFFF' },
  yellow: { fill: '#FFD21E', outline: '#14181D59', text: '#14181D' },
  white: { fill: '#FFFFFF', outline: '#14181D59', text: '#14181D' },
};

const STROKE_WIDTH_RATIO = 0.0125;
const OUTLINE_WIDTH_FACTOR = 1.6;
const ARROWHEAD_LENGTH_FACTOR = 6;
const ARROWHEAD_ANGLE_RADIANS = Math.PI / 5.5;

export function calculateStrokeWidthPx({ widthPx, heightPx }: ImageSize): number {
  return Math.max(widthPx, heightPx) * STROKE_WIDTH_RATIO;
}

export function calculatePointDistancePx([fromX, fromY]: Point, [toX, toY]: Point): number {
  return Math.hypot(toX - fromX, toY - fromY);
}

/** Curves through the midpoints of consecutive points, which hides the corners between touch samples. */
export function formatPenPath([start, ...points]: StrokeShape['points']): string {
  let [x, y] = start;
  let pathData = `M${x} ${y}`;
  for (const [nextX, nextY] of points) {
    pathData += `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
    [x, y] = [nextX, nextY];
  }
  return `${pathData}L${x} ${y}`;
}

function formatArrowPath(tail: Point, tip: Point, strokeWidthPx: number): string {
  const [tailX, tailY] = tail;
  const [tipX, tipY] = tip;
  const shaftAngle = Math.atan2(tailY - tipY, tailX - tipX);
  const headLengthPx = Math.min(strokeWidthPx * ARROWHEAD_LENGTH_FACTOR, calculatePointDistancePx(tail, tip) / 2);
  const [leftEnd, rightEnd] = [shaftAngle - ARROWHEAD_ANGLE_RADIANS, shaftAngle + ARROWHEAD_ANGLE_RADIANS].map(
    (angle) =>
      `${Math.round(tipX + headLengthPx * Math.cos(angle))} ${Math.round(tipY + headLengthPx * Math.sin(angle))}`,
  );
  return `M${tailX} ${tailY}L${tipX} ${tipY}M${leftEnd}L${tipX} ${tipY}L${rightEnd}`;
}

function formatRectanglePath([startX, startY]: Point, [endX, endY]: Point): string {
  return `M${startX} ${startY}H${endX}V${endY}H${startX}Z`;
}

/** Returns the SVG path data of `stroke` on an image of `size`. */
export function formatStrokePath({ type, points }: StrokeShape, size: ImageSize): string {
  const [start, end = start] = points;
  switch (type) {
    case 'pen':
      return formatPenPath(points);
    case 'arrow':
      return formatArrowPath(start, end, calculateStrokeWidthPx(size));
    case 'rectangle':
      return formatRectanglePath(start, end);
  }
}

export function getStrokeStyles(color: ShapeColor, size: ImageSize): Record<'outline' | 'line', Omit<StrokePath, 'd'>> {
  const strokeWidth = calculateStrokeWidthPx(size);
  return {
    outline: { stroke: SHAPE_PALETTE[color].outline, strokeWidth: strokeWidth * OUTLINE_WIDTH_FACTOR },
    line: { stroke: SHAPE_PALETTE[color].fill, strokeWidth },
  };
}

/** Returns the paths of `shapes` in painting order. All outlines come first, so that touching strokes show no seam. */
export function listStrokePaths(shapes: Shape[], size: ImageSize): StrokePath[] {
  const strokes = shapes
    .filter((shape) => shape.type !== 'text')
    .map((shape) => ({ d: formatStrokePath(shape, size), ...getStrokeStyles(shape.color, size) }));
  return [...strokes.map(({ d, outline }) => ({ d, ...outline })), ...strokes.map(({ d, line }) => ({ d, ...line }))];
}
