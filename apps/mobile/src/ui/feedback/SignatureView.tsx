import { calculateSignatureBounds, formatSignaturePath, SIGNATURE_INK, type SignatureStrokes } from '@logbook/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS_BY_SCHEME } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';

interface SignatureViewProps {
  strokes: SignatureStrokes;
  /** Taken from the light theme, because ink needs a light fill in both themes. */
  fill: 'surfaceInset' | 'successMuted';
}

const SIZE = { width: 108, height: 38 };
const LINE_WIDTH = 1.4;

/** A saved signature, scaled to the height of a row. */
export function SignatureView({ strokes, fill }: SignatureViewProps): ReactElement {
  const { x, y, width, height } = calculateSignatureBounds(strokes);
  const scale = Math.min(SIZE.width / width, SIZE.height / height);
  return (
    <View
      testID="signature"
      aria-hidden
      style={{ backgroundColor: COLORS_BY_SCHEME.light[fill], borderRadius: RADIUS.badge, padding: SPACING.xs }}
    >
      <Svg {...SIZE} viewBox={`${x} ${y} ${width} ${height}`}>
        <Path
          d={formatSignaturePath(strokes)}
          fill="none"
          stroke={SIGNATURE_INK.stroke}
          strokeWidth={LINE_WIDTH / scale}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
