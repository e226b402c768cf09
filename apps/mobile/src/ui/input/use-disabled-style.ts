import type { ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme-context';

/** Returns the outline that replaces the fill of a disabled button, and tells it from a neutral one. */
export function useDisabledStyle(outlineColor: ColorName = 'strongSeparator'): ViewStyle {
  const colors = useColors();
  return {
    backgroundColor: colors.transparent,
    outlineWidth: 2,
    outlineOffset: -2,
    outlineStyle: 'solid',
    outlineColor: colors[outlineColor],
  };
}
