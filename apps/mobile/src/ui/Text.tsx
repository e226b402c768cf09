import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './theme/colors';
import { useColors } from './theme/theme-context';
import { FONT_FAMILIES, type FontWeight, type TextVariant, TYPOGRAPHY } from './theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for timers and columns. */
  isTabular?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

const DISPLAY_FONT_SIZE = 32;

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', color = 'text', weight, align, isTabular, isFlexible, style, ...nativeProps } = props;
  const colors = useColors();
  const typography = TYPOGRAPHY[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={typography.fontSize >= DISPLAY_FONT_SIZE ? 1.3 : 2}
      style={[
        typography,
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...nativeProps}
    />
  );
}
