import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { ColorName } from '../theme/colors';
import { useColors, useIsLargeText } from '../theme/theme-context';
import { STATE_ILLUSTRATIONS } from './state-illustrations';

export type StateIllustrationName = keyof typeof STATE_ILLUSTRATIONS;

interface StateIllustrationProps {
  name: StateIllustrationName;
  width: number;
  outlineColor?: ColorName;
}

const ASPECT_RATIO = 260 / 170;

/** Decoration, which gives its space to the text at a large font size. */
export function StateIllustration({ name, width, outlineColor = 'text' }: StateIllustrationProps): ReactElement | null {
  const colors = useColors();
  if (useIsLargeText()) return null;
  return (
    <View aria-hidden>
      <SvgXml
        xml={STATE_ILLUSTRATIONS[name]}
        color={colors[outlineColor]}
        width={width}
        height={width / ASPECT_RATIO}
      />
    </View>
  );
}
