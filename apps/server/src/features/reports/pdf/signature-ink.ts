import { calculateSignatureBounds, formatSignaturePath, SIGNATURE_INK, type SignatureStrokes } from '@logbook/domain';
import type { PdfDocument } from './create-document';
import type { TextBox } from './text';

export const INK_HEIGHT = 28;

const INK_LINE_WIDTH = 0.9;

/** Draws `strokes` as a vector path, scaled to fit `box.width` and `INK_HEIGHT`. */
export function drawSignatureInk(document: PdfDocument, strokes: SignatureStrokes, box: TextBox): void {
  const bounds = calculateSignatureBounds(strokes);
  const scale = Math.min(box.width / bounds.width, INK_HEIGHT / bounds.height);
  const indent = box.align === 'right' ? box.width - bounds.width * scale : 0;
  document
    .save()
    .translate(box.x + indent, box.y)
    .scale(scale)
    .translate(-bounds.x, -bounds.y);
  document
    .lineWidth(INK_LINE_WIDTH / scale)
    .lineCap('round')
    .lineJoin('round');
  document.path(formatSignaturePath(strokes)).stroke(SIGNATURE_INK.stroke).restore();
}
