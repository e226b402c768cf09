import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS, SPACING, type SpacingName } from '../theme/metrics';
import { useColors } from '../theme/theme-context';

/** Layout in the terms of the design tokens. */
interface BoxProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  paddingX?: SpacingName;
  paddingY?: SpacingName;
  fill?: ColorName;
  radius?: keyof typeof RADIUS;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column(props: BoxProps): ReactElement {
  const {
    gap,
    padding,
    paddingX = padding,
    paddingY = padding,
    fill,
    radius,
    align,
    justify,
    isFlexible,
    style,
    ...viewProps
  } = props;
  const colors = useColors();
  const tokenStyle: ViewStyle = {
    gap: gap && SPACING[gap],
    paddingHorizontal: paddingX && SPACING[paddingX],
    paddingVertical: paddingY && SPACING[paddingY],
    backgroundColor: fill && colors[fill],
    borderRadius: radius && RADIUS[radius],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View style={[tokenStyle, style]} {...viewProps} />;
}

export function Row({ style, isWrapping, ...props }: BoxProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      align="center"
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

/** A square that centres its content. */
export function Square({ size, style, ...props }: BoxProps & { size: number }): ReactElement {
  return <Column align="center" justify="center" style={[{ width: size, height: size }, style]} {...props} />;
}
