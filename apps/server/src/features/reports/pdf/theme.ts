import type { FontName } from '../../../fonts';

/** All lengths in the PDF parts are points. The page is A4; signatures and the footer lie below `contentBottom`. */
export const PAGE = { left: 40, width: 515, right: 555, contentBottom: 720 };

export const COLORS = {
  text: '#14181D',
  textSecondary: '#55554F',
  separator: '#DFDBD1',
  panel: '#F2F0EA',
  accent: '#FFD21E',
  success: '#12653A',
  danger: '#B01E17',
  warning: '#8F4300',
  info: '#1A529F',
};

export interface TextStyle {
  font: FontName;
  size: number;
  color: string;
}

export const TEXT_STYLES = {
  title: { font: 'bold', size: 22, color: COLORS.text },
  headline: { font: 'bold', size: 13.5, color: COLORS.text },
  titleDetail: { font: 'regular', size: 13.5, color: COLORS.textSecondary },
  figure: { font: 'medium', size: 12, color: COLORS.text },
  heading: { font: 'bold', size: 10.5, color: COLORS.text },
  strong: { font: 'medium', size: 9.5, color: COLORS.text },
  body: { font: 'regular', size: 9.5, color: COLORS.text },
  secondary: { font: 'regular', size: 9.5, color: COLORS.textSecondary },
  note: { font: 'regular', size: 8.5, color: COLORS.textSecondary },
  label: { font: 'medium', size: 8, color: COLORS.textSecondary },
  pageNumber: { font: 'medium', size: 8, color: COLORS.text },
} satisfies Record<string, TextStyle>;

export const BLOCK_GAP = 16;
