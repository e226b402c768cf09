import {
  formatSignaturePath,
  MAX_SIGNATURE_STROKE_COUNT,
  SIGNATURE_INK,
  SIGNATURE_PAD_SIZE,
  type SignatureStrokes,
} from '@logbook/domain';
import Eraser from 'lucide-react-native/icons/eraser';
import { type Dispatch, type ReactElement, type SetStateAction, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createAnimatedComponent, useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { Column, Row } from '../layout/Box';
import { Text } from '../Text';
import { COLORS_BY_SCHEME } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { ColorSchemeContext, useColors } from '../theme/theme-context';
import { TextButton } from './TextButton';
import { useDrawingGesture } from './use-drawing-gesture';

export interface SignaturePadProps {
  /** Names the signer. */
  label: string;
  /** Follows `label` in secondary type. */
  labelDetail?: string;
  strokes: SignatureStrokes;
  /** Replaces the hint inside the pad, so that the pad stays in position when a stroke clears it. */
  error?: string;
  onChange: Dispatch<SetStateAction<SignatureStrokes>>;
}

const AnimatedPath = createAnimatedComponent(Path);
const { widthPx, heightPx } = SIGNATURE_PAD_SIZE;
const BASELINE_PATH = `M60 350H${widthPx - 60}`;

/** A field to sign with a finger. It is light in both themes. */
export function SignaturePad({ label, labelDetail, strokes, error, onChange }: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(widthPx);
  const { gesture, pathData } = useDrawingGesture(
    {
      size: SIGNATURE_PAD_SIZE,
      tool: 'pen',
      color: 'white',
      onStroke: ({ points }) =>
        onChange((earlierStrokes) => [...earlierStrokes, points].slice(0, MAX_SIGNATURE_STROKE_COUNT)),
    },
    width / widthPx,
  );
  const activeStrokeProps = useAnimatedProps(() => ({ d: pathData.get() }));
  const isEmpty = strokes.length === 0;

  return (
    <Column>
      <Row gap="sm" justify="space-between" style={styles.header}>
        <Text variant="label" numberOfLines={1}>
          {label}
          {labelDetail !== undefined && <Text variant="detail" color="textSecondary">{` · ${labelDetail}`}</Text>}
        </Text>
        {/* The hidden button keeps its width, so that the first stroke does not truncate `label`. */}
        <Row aria-hidden={isEmpty} style={[styles.clearButton, isEmpty && styles.hidden]}>
          <TextButton icon={Eraser} label={t('common.clear')} onPress={() => onChange([])} />
        </Row>
      </Row>
      <ColorSchemeContext value="light">
        <GestureDetector gesture={gesture}>
          <Column
            accessible
            role="img"
            aria-label={t('signing.pad')}
            fill="surface"
            radius="button"
            justify="flex-end"
            style={[styles.pad, { borderColor: error ? colors.danger : colors.border }]}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <Text
              variant="detail"
              color={error ? 'danger' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {error ?? (isEmpty && t('signing.padHint'))}
            </Text>
            <View style={[StyleSheet.absoluteFill, styles.ink]}>
              <Svg width="100%" height="100%" viewBox={`0 0 ${widthPx} ${heightPx}`}>
                <Path d={BASELINE_PATH} stroke={COLORS_BY_SCHEME.light.border} strokeWidth={2} strokeDasharray="8 6" />
                <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                  <Path fill="none" {...SIGNATURE_INK} d={formatSignaturePath(strokes)} />
                  <AnimatedPath fill="none" {...SIGNATURE_INK} animatedProps={activeStrokeProps} />
                </G>
              </Svg>
            </View>
          </Column>
        </GestureDetector>
      </ColorSchemeContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 40, paddingVertical: SPACING.sm },
  clearButton: { alignSelf: 'stretch' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  pad: { width: '100%', aspectRatio: widthPx / heightPx, borderWidth: 1, paddingBottom: SPACING.md },
  ink: { pointerEvents: 'none' },
});
