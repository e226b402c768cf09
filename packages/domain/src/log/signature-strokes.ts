import Joi from 'joi';
import { type ImageSize, penPointsSchema, type StrokeShape } from '../photos/shape';
import { formatPenPath } from '../photos/stroke-geometry';

/** A finger signature, in the coordinates of `SIGNATURE_PAD_SIZE`. */
export type SignatureStrokes = StrokeShape['points'][];

export const SIGNATURE_PAD_SIZE: ImageSize = { widthPx: 900, heightPx: 460 };

export const SIGNATURE_INK = { stroke: '#173B8A', strokeWidth: 7 };

export const MAX_SIGNATURE_STROKE_COUNT = 75;

const MIN_SIGNATURE_EXTENT_PX = 80;

export const signatureStrokesSchema = Joi.array()
  .items(penPointsSchema.optional())
  .min(1)
  .max(MAX_SIGNATURE_STROKE_COUNT);

/** Returns the smallest rectangle that contains the ink of the non-empty `strokes`. */
export function calculateSignatureBounds(strokes: SignatureStrokes): Record<'x' | 'y' | 'width' | 'height', number> {
  const margin = SIGNATURE_INK.strokeWidth;
  const xValues = strokes.flat().map(([x]) => x);
  const yValues = strokes.flat().map(([, y]) => y);
  const x = Math.min(...xValues) - margin;
  const y = Math.min(...yValues) - margin;
  return { x, y, width: Math.max(...xValues) + margin - x, height: Math.max(...yValues) + margin - y };
}

/** Returns `false` for an empty pad and for an accidental touch. */
export function isSignatureDrawn(strokes: SignatureStrokes): boolean {
  if (strokes.length === 0) return false;
  const { width, height } = calculateSignatureBounds(strokes);
  return Math.max(width, height) >= MIN_SIGNATURE_EXTENT_PX;
}

/** Returns the SVG path data of `strokes`. */
export function formatSignaturePath(strokes: SignatureStrokes): string {
  return strokes.map(formatPenPath).join('');
}
