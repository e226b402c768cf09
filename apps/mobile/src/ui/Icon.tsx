import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from './theme/colors';
import { useColors } from './theme/theme-context';
import { useFontScale } from './theme/use-scaled-font';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  /** Grows `size` with the font, for an icon inside a line of text. */
  isInline?: boolean;
  strokeWidth?: number;
}

const MAX_INLINE_SCALE = 1.45;

/** A decorative icon; the control or text beside it carries the accessibility label. */
export const Icon = memo(function Icon(props: IconProps): ReactElement {
  const { icon: Glyph, color = 'text', size = 24, isInline = false, strokeWidth = 2 } = props;
  const colors = useColors();
  const inlineScale = useFontScale(MAX_INLINE_SCALE);
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={isInline ? size * inlineScale : size} strokeWidth={strokeWidth} />
    </View>
  );
});
