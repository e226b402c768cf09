import {
  type ImageSize,
  type LabelLayout,
  listLabelLayouts,
  listStrokePaths,
  type Shape,
  type StrokePath,
} from '@logbook/domain';
import { create as createFont, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { FONT_PATHS, splitIntoFontRuns } from '../../fonts';

/** Both fonts have the same `unitsPerEm`. */
const FONTS = {
  medium: createFont(readFileSync(FONT_PATHS.medium)) as Font,
  emoji: createFont(readFileSync(FONT_PATHS.emoji)) as Font,
};

const MAX_TEXT_WIDTH_RATIO = 0.96;

function formatStroke({ d, stroke, strokeWidth }: StrokePath): string {
  return `<path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

/** Draws the text as glyph outlines, so that it needs no system font and none of its characters enters the markup. */
function formatLabel({ box, text, textColor, fontSizePx, centerX, baselineY }: LabelLayout): string {
  const glyphs = splitIntoFontRuns(text, 'medium').flatMap((run) => FONTS[run.font].layout(run.text).glyphs);
  let textWidth = 0;
  let glyphPaths = '';
  for (const glyph of glyphs) {
    glyphPaths += `<path transform="translate(${textWidth})" d="${glyph.path.toSVG()}"/>`;
    textWidth += glyph.advanceWidth;
  }
  const scale = Math.min(fontSizePx / FONTS.medium.unitsPerEm, (box.width * MAX_TEXT_WIDTH_RATIO) / textWidth);
  const transform = `translate(${centerX - (textWidth * scale) / 2} ${baselineY}) scale(${scale} ${-scale})`;
  return `
    <rect x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}" rx="${box.rx}" fill="${box.fill}"/>
    <g fill="${textColor}" transform="${transform}">${glyphPaths}</g>`;
}

/** Returns an SVG document of `outputSize` with `shapes`, whose coordinates refer to `imageSize`. */
export function createAnnotationSvg(shapes: Shape[], imageSize: ImageSize, outputSize: ImageSize): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${outputSize.widthPx}" height="${outputSize.heightPx}"
      viewBox="0 0 ${imageSize.widthPx} ${imageSize.heightPx}" preserveAspectRatio="none">
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      ${listStrokePaths(shapes, imageSize).map(formatStroke).join('')}
    </g>
    ${listLabelLayouts(shapes, imageSize).map(formatLabel).join('')}
  </svg>`;
}
