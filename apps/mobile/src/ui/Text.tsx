import { type ReactElement, use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './theme/colors';
import { MaxFontScaleContext, useColors } from './theme/theme-context';
import { FONT_FAMILIES, type FontWeight, type TextVariant, TYPOGRAPHY } from './theme/typography';
import { useScaledFont } from './theme/use-scaled-font';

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

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', color = 'text', weight, align, isTabular, isFlexible, style, ...nativeProps } = props;
  const colors = useColors();
  const inheritedMaxFontScale = use(MaxFontScaleContext);
  const typography = TYPOGRAPHY[variant];
  const maxFontScale =
    props.maxFontSizeMultiplier ?? Math.min(inheritedMaxFontScale, getMaxFontScale(typography.fontSize));
  const scaledFont = useScaledFont({ ...typography, ...StyleSheet.flatten(style) }, maxFontScale);

  return (
    <NativeText
      allowFontScaling={false}
      style={[
        typography,
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        isFlexible && { flex: 1 },
        style,
        scaledFont,
      ]}
      {...nativeProps}
    />
  );
}
