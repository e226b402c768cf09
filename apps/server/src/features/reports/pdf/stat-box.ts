import { sumBy } from '@logbook/domain';
import type { PdfDocument } from './create-document';
import { drawVerticalRule } from './rule';
import { drawText, measureTextHeight, measureTextWidth } from './text';
import { BLOCK_GAP, COLORS, PAGE, TEXT_STYLES } from './theme';

export interface LabelledValue {
  label: string;
  value: string;
}

const PADDING = 10.5;
const LABEL_OFFSET = 8;
const VALUE_OFFSET = 22;
const BOTTOM_PADDING = 6;
const CORNER_RADIUS = 7;

/** A wider value wraps, so that it leaves room for the others. */
const MAX_TEXT_WIDTH = 130;

/** Gives each of `stats` the width of its text and an equal share of the remaining width. */
function layOutStats(document: PdfDocument, stats: LabelledValue[]): (LabelledValue & { width: number })[] {
  const measuredStats = stats.map((stat) => {
    const labelWidth = measureTextWidth(document, stat.label, TEXT_STYLES.label);
    const valueWidth = measureTextWidth(document, stat.value, TEXT_STYLES.figure);
    return { ...stat, width: Math.min(MAX_TEXT_WIDTH, Math.max(labelWidth, valueWidth)) };
  });
  const usedWidth = sumBy(measuredStats, (stat) => stat.width + 2 * PADDING);
  return measuredStats.map((stat) => ({ ...stat, width: stat.width + (PAGE.width - usedWidth) / stats.length }));
}

/** Draws a panel with `stats` side by side, and moves `document.y` below it. */
export function drawStatBox(document: PdfDocument, stats: LabelledValue[]): void {
  const cells = layOutStats(document, stats);
  const valueHeights = cells.map(({ value, width }) => measureTextHeight(document, value, TEXT_STYLES.figure, width));
  const height = VALUE_OFFSET + Math.max(...valueHeights) + BOTTOM_PADDING;
  const top = document.y;
  document.roundedRect(PAGE.left, top, PAGE.width, height, CORNER_RADIUS).fill(COLORS.panel);

  let left = PAGE.left;
  for (const { label, value, width } of cells) {
    if (left > PAGE.left) {
      drawVerticalRule(document, COLORS.separator, {
        x: left,
        y: top + LABEL_OFFSET,
        height: height - 2 * LABEL_OFFSET,
      });
    }
    drawText(document, label, TEXT_STYLES.label, { x: left + PADDING, y: top + LABEL_OFFSET, width });
    drawText(document, value, TEXT_STYLES.figure, { x: left + PADDING, y: top + VALUE_OFFSET, width });
    left += width + 2 * PADDING;
  }
  document.y = top + height + BLOCK_GAP;
}
