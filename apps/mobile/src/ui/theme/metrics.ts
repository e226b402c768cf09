export const SPACING = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;

export type SpacingName = keyof typeof SPACING;

export const RADIUS = { badge: 8, field: 12, button: 16, panel: 24, round: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const MAX_FONT_SCALE = 2;

/** Limits buttons, and the bars and panels that do not scroll, so that a large font leaves room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** Keeps the headings and rows of a sheet smaller than its title, which stops at `MAX_BAR_FONT_SCALE`. */
export const MAX_TITLED_SHEET_FONT_SCALE = 1.6;

/** Only floating elements have a shadow. */
export const FLOATING_SHADOW = '0 6px 16px rgba(14, 17, 20, 0.22)';

/** The padding above and below the content of a list row, and of a card that stands beside one. */
export const ROW_PADDING_Y = 10;
