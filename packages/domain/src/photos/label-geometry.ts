import type { ImageSize, Shape, TextShape } from './shape';
import { SHAPE_PALETTE } from './stroke-geometry';

export interface LabelLayout {
  /** The attributes of the SVG rectangle behind the text. */
  box: { x: number; y: number; width: number; height: number; rx: number; fill: string };
  text: string;
  textColor: string;
  fontSizePx: number;
  centerX: number;
  baselineY: number;
}

const FONT_SIZE_RATIO = 0.042;
const PADDING_EM = 0.65;
const HEIGHT_EM = 1.85;
const CORNER_RADIUS_EM = 0.4;
const BASELINE_EM = 1.28;

const DEFAULT_CHARACTER_WIDTH_EM = 0.55;
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[ iíjlĺIÍ.,:;!'|]/, 0.25],
  [/[frŕtťľ()-]/, 0.37],
  [/[mwMW%@]/, 0.85],
  [/\p{Lu}/u, 0.64],
];

/** The phone and the server have different text engines, so both size a label by this estimate. */
function estimateTextWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH_EM;
  }
  return widthEm;
}

function calculateLabelLayout({ text, color, center }: TextShape, { widthPx, heightPx }: ImageSize): LabelLayout {
  const widthEm = estimateTextWidthEm(text) + 2 * PADDING_EM;
  const fontSizePx = Math.min(Math.max(widthPx, heightPx) * FONT_SIZE_RATIO, widthPx / widthEm);
  const width = widthEm * fontSizePx;
  const height = HEIGHT_EM * fontSizePx;
  const x = Math.max(0, Math.min(widthPx - width, center[0] - width / 2));
  const y = Math.max(0, Math.min(heightPx - height, center[1] - height / 2));
  return {
    box: { x, y, width, height, rx: CORNER_RADIUS_EM * fontSizePx, fill: SHAPE_PALETTE[color].fill },
    text,
    textColor: SHAPE_PALETTE[color].text,
    fontSizePx,
    centerX: x + width / 2,
    baselineY: y + BASELINE_EM * fontSizePx,
  };
}

/** Returns the text shapes as labels, each moved and scaled to lie inside the image. They are painted over strokes. */
export function listLabelLayouts(shapes: Shape[], size: ImageSize): LabelLayout[] {
  return shapes.filter((shape) => shape.type === 'text').map((shape) => calculateLabelLayout(shape, size));
}
