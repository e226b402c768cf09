import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from './theme/colors';
import { useColors } from './theme/theme-context';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon; the control or text beside it carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'text', size = 24, strokeWidth = 2 }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
