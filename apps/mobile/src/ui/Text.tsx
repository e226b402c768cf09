import { type ReactElement, use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import type { ColorName } from './theme/colors';
import { FontScaleContext, MaxFontScaleContext, useColors } from './theme/theme-context';
import { FONT_FAMILIES, type FontWeight, type TextVariant, TYPOGRAPHY } from './theme/typography';

interface TextProps extends Omit<NativeTextProps, 'allowFontScaling'> {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for timers and columns. */
  isTabular?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

const MAX_SCALED_FONT_SIZE = 42;

/** Text stops at 42 points, so that it never outgrows a title, but gains at least 30 %. */
function getMaxFontScale(fontSize: number): number {
  return Math.max(1.3, MAX_SCALED_FONT_SIZE / fontSize);
}

function scaleFont({ fontSize, lineHeight }: TextStyle, multiplier: number): TextStyle {
  return { fontSize: fontSize && fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
}

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', color = 'text', weight, align, isTabular, isFlexible, style, ...nativeProps } = props;
  const colors = useColors();
  const inheritedMaxFontScale = use(MaxFontScaleContext);
  const typography = TYPOGRAPHY[variant];
  const maxFontScale =
    props.maxFontSizeMultiplier ?? Math.min(inheritedMaxFontScale, getMaxFontScale(typography.fontSize));
  // Android does not apply `maxFontSizeMultiplier` to `lineHeight`, so text at its limit gets fixed sizes.
  const isAtMaxFontScale = use(FontScaleContext) > maxFontScale;

  return (
    <NativeText
      allowFontScaling={!isAtMaxFontScale}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography,
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        isFlexible && { flex: 1 },
        style,
        isAtMaxFontScale && scaleFont({ ...typography, ...StyleSheet.flatten(style) }, maxFontScale),
      ]}
      {...nativeProps}
    />
  );
}
