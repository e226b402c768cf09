import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ColorScheme } from '../../platform/system-services';
import { type Colors, COLORS_BY_SCHEME } from './colors';
import { MAX_FONT_SCALE } from './metrics';

const LARGE_FONT_SCALE = 1.2;
/** The window's width divided by the font scale. Below it, the regular layouts wrap labels and split words. */
const MIN_REGULAR_TEXT_WIDTH = 335;
const MIN_REGULAR_WINDOW_HEIGHT = 780;
const MIN_REGULAR_WINDOW_WIDTH = 390;

/** Provide `dark` around content that is dark in both themes. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The system's font scale. It saves every `Text` its own subscription to the window's dimensions. */
export const FontScaleContext = createContext(1);

/** Limits the font scale of every `Text` below it. A sheet sets its own limit. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function useColors(): Colors {
  return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}

/** Returns whether the system font is so large, or the window so narrow for it, that paired controls must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return fontScale >= LARGE_FONT_SCALE || width / fontScale < MIN_REGULAR_TEXT_WIDTH;
}

/** Returns whether the window is narrower than the regular layout needs at the current font size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
}

/** Returns whether the window is so short, or the font so large, that decoration must yield its height to content. */
export function useIsCompactHeight(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height < MIN_REGULAR_WINDOW_HEIGHT;
}
