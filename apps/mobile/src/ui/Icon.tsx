import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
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
export const Icon = memo(function Icon(props: IconProps): ReactElement {
  const { icon: Glyph, color = 'text', size = 24, strokeWidth = 2 } = props;
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});
