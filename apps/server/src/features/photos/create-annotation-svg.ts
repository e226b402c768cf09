import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import {
  type ImageSize,
  type LabelLayout,
  listLabelLayouts,
  listStrokePaths,
  type Shape,
  type StrokePath,
} from '@logbook/domain';
import { create as createFont, type Font } from 'fontkit';

const require = createRequire(import.meta.url);
const FONT_PATH = require.resolve('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf');
const font = createFont(readFileSync(FONT_PATH)) as Font;

const MAX_TEXT_WIDTH_RATIO = 0.96;

function formatStroke({ d, stroke, strokeWidth }: StrokePath): string {
  return `<path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

/** Draws the text as glyph outlines, so that it needs no system font and none of its characters enters the markup. */
function formatLabel({ box, text, textColor, fontSizePx, centerX, baselineY }: LabelLayout): string {
  let textWidth = 0;
  let glyphPaths = '';
  for (const glyph of font.glyphsForString(text)) {
    glyphPaths += `<path transform="translate(${textWidth})" d="${glyph.path.toSVG()}"/>`;
    textWidth += glyph.advanceWidth;
  }
  const scale = Math.min(fontSizePx / font.unitsPerEm, (box.width * MAX_TEXT_WIDTH_RATIO) / textWidth);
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
