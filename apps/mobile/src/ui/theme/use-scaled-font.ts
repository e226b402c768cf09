import { use } from 'react';
import type { TextStyle } from 'react-native';
import { FontScaleContext } from './theme-context';

type FontSizes = Pick<TextStyle, 'fontSize' | 'lineHeight'>;

/** Returns the system's font scale, up to `maxFontScale`. */
export function useFontScale(maxFontScale: number): number {
  return Math.min(use(FontScaleContext), maxFontScale);
}

/**
 * Multiplies both sizes by the system's font scale, up to `maxFontScale`. Use it with `allowFontScaling={false}`.
 * It replaces `maxFontSizeMultiplier`, which Android does not apply to `lineHeight`.
 */
export function useScaledFont({ fontSize, lineHeight }: FontSizes, maxFontScale: number): FontSizes {
  const fontScale = useFontScale(maxFontScale);
  return { fontSize: fontSize && fontSize * fontScale, lineHeight: lineHeight && lineHeight * fontScale };
}
