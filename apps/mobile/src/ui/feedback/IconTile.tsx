import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { Square } from '../layout/Box';
import type { Tone } from '../theme/colors';

export const ICON_TILE_SIZE = 40;

export function IconTile({
  icon,
  tone,
  size = ICON_TILE_SIZE,
}: {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <Square size={size} fill={tone ? `${tone}Muted` : 'surfaceMuted'} style={{ borderRadius: size * 0.28 }}>
      <Icon icon={icon} color={tone} size={Math.round(size * 0.53)} />
    </Square>
  );
}
