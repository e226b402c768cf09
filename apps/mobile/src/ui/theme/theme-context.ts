import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ColorScheme } from '../../platform/system-services';
import { type Colors, COLORS_BY_SCHEME } from './colors';
import { MAX_FONT_SCALE } from './metrics';

const LARGE_FONT_SCALE = 1.4;
const MIN_REGULAR_WINDOW_HEIGHT = 780;
const MIN_REGULAR_WINDOW_WIDTH = 390;

/** Provide `dark` around content that is dark in both themes. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The system's font scale. It saves every `Text` its own subscription to the window's dimensions. */
export const FontScaleContext = createContext(1);

/** Limits the font scale of every `Text` below it. A sheet restores the default. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function useColors(): Colors {
  return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}

/** Returns whether the system font is so large that paired controls must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** Returns whether the window is narrower than the regular layout needs. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}

/** Returns whether the window is so short, or the font so large, that decoration must yield its height to content. */
export function useIsCompactHeight(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height < MIN_REGULAR_WINDOW_HEIGHT;
}
