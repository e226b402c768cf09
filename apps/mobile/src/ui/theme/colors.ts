import type { ColorScheme } from '../../platform/system-services';

const LIGHT_COLORS = {
  background: '#F2F0EA',
  surface: '#FFFFFF',
  surfaceMuted: '#E6E3DA',
  /** A quiet fill on top of `surface`. */
  surfaceInset: '#F2F0EA',
  separator: '#DFDBD1',
  /** Stays visible on `surfaceInset` in the dark theme. */
  strongSeparator: '#DFDBD1',
  border: '#878275',
  text: '#14181D',
  textSecondary: '#55554F',
  accent: '#FFD21E',
  onAccent: '#14181D',
  selected: '#14181D',
  onSelected: '#FFFFFF',
  panel: '#14181D',
  panelMuted: '#2F353D',
  /** The bubble of a sent message. Its content uses the `onPanel` colours. */
  ownMessage: '#14181D',
  onPanel: '#F6F4EE',
  onPanelSecondary: '#B4B6B5',
  success: '#12653A',
  warning: '#8F4300',
  danger: '#B01E17',
  info: '#1A529F',
  successMuted: '#DDF1E2',
  warningMuted: '#FFE9D0',
  dangerMuted: '#FDE5E1',
  infoMuted: '#E1EBFA',
  scrim: '#0E111494',
  ripple: '#87827540',
  transparent: '#00000000',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

/** A status colour. Each has a `<tone>Muted` fill. */
export type Tone = 'success' | 'warning' | 'danger' | 'info';

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0E1114',
  surface: '#1A1E23',
  surfaceMuted: '#2A2F36',
  surfaceInset: '#2A2F36',
  separator: '#30353C',
  strongSeparator: '#454C55',
  border: '#7B818A',
  text: '#F6F4EE',
  textSecondary: '#B4B6B5',
  selected: '#F6F4EE',
  onSelected: '#14181D',
  panel: '#242930',
  panelMuted: '#3A414A',
  ownMessage: '#3A414A',
  success: '#72DB9C',
  warning: '#FFB36B',
  danger: '#FF988E',
  info: '#93BEFF',
  successMuted: '#153624',
  warningMuted: '#3E2810',
  dangerMuted: '#451D1A',
  infoMuted: '#182C4A',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

const IDENTITY_FILLS = ['#D3E0EC', '#E9D9BE', '#D6E3CD', '#EBD3CB', '#DCD7EA', '#CCE3E0'] as const;

/** Returns the stable pastel fill of the member or project `id`. Its content uses `onAccent` in both themes. */
export function getIdentityFill(id: string): string {
  return IDENTITY_FILLS[Number.parseInt(id.slice(-4), 16) % IDENTITY_FILLS.length] ?? IDENTITY_FILLS[0];
}
