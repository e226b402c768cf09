import { describe, expect, test } from 'vitest';
import { type ColorName, COLORS_BY_SCHEME, getIdentityFill } from '../../src/ui/theme/colors';

const TONES = ['success', 'warning', 'danger', 'info'] as const;

function listPairs(foregrounds: readonly ColorName[], fills: ColorName[]) {
  return foregrounds.flatMap((foreground) => fills.map((fill) => ({ foreground, fill })));
}

const TEXT_PAIRS = [
  ...listPairs(['text', 'textSecondary', ...TONES], ['background', 'surface', 'surfaceMuted', 'surfaceInset']),
  ...listPairs(['onPanel', 'onPanelSecondary', 'accent'], ['panel', 'panelMuted']),
  ...listPairs(['onAccent'], ['accent', 'onPanel']),
  ...listPairs(['onSelected'], ['selected', 'success']),
  ...TONES.flatMap((tone) => listPairs([tone], [`${tone}Muted`])),
];

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor: string): number {
  function parseLinearChannel(offset: number): number {
    const channel = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * parseLinearChannel(1) + 0.7152 * parseLinearChannel(3) + 0.0722 * parseLinearChannel(5);
}

function calculateContrast(foreground: string, fill: string): number {
  const luminances = [foreground, fill].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.for(['light', 'dark'] as const)('the %s theme', (scheme) => {
  const colors = COLORS_BY_SCHEME[scheme];

  test('gives every text colour a contrast of 4.5 on its fills', () => {
    const failingPairs = TEXT_PAIRS.filter(
      (pair) => calculateContrast(colors[pair.foreground], colors[pair.fill]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test.for(['background', 'surface'] as const)('gives a field border a contrast of 3 on %s', (fill) => {
    expect(calculateContrast(colors.border, colors[fill])).toBeGreaterThanOrEqual(3);
  });
});

test.for(['0', '1', '2', '3', '4', '5'])('gives initials a contrast of 4.5 on identity fill %s', (id) => {
  expect(calculateContrast(COLORS_BY_SCHEME.light.onAccent, getIdentityFill(id))).toBeGreaterThanOrEqual(4.5);
});
