import type { TextStyle } from 'react-native';

/** Android cannot select a static font file by weight, so each weight is a family. */
export const FONT_FAMILIES = { medium: 'Barlow-Medium', semiBold: 'Barlow-SemiBold', bold: 'Barlow-Bold' } as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
): TextStyle & { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight], includeFontPadding: false };
}

export const TYPOGRAPHY = {
  timer: createTextStyle(60, 62, 'bold'),
  largeTitle: { ...createTextStyle(32, 38, 'bold'), letterSpacing: -0.4 },
  transcript: createTextStyle(28, 36, 'semiBold'),
  title: createTextStyle(24, 28, 'bold'),
  headline: createTextStyle(19, 24, 'bold'),
  body: createTextStyle(17, 24, 'medium'),
  label: createTextStyle(17, 22, 'semiBold'),
  control: createTextStyle(16, 20, 'semiBold'),
  detail: createTextStyle(15, 20, 'medium'),
  caption: createTextStyle(13, 16, 'semiBold'),
};

export type TextVariant = keyof typeof TYPOGRAPHY;
