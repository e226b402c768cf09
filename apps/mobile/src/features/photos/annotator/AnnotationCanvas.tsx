import { getStrokeStyles, type Shape } from '@logbook/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import { createAnimatedComponent, useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { type DrawingOptions, useDrawingGesture } from '../../../ui/input/use-drawing-gesture';
import { Column } from '../../../ui/layout/Box';
import { ImageOverlay, ShapeLayer } from '../ShapeLayer';

interface AnnotationCanvasProps extends DrawingOptions {
  /** The photo without its annotation. */
  image: ReactNode;
  shapes: Shape[];
}

const AnimatedPath = createAnimatedComponent(Path);

/** Fits the photo into the remaining space, and draws on it. */
export function AnnotationCanvas({ image, shapes, ...options }: AnnotationCanvasProps): ReactElement {
  const { size, color } = options;
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = Math.min(frame.width / size.widthPx, frame.height / size.heightPx);
  const { gesture, pathData } = useDrawingGesture(options, scale);
  const outlineProps = useAnimatedProps(() => ({ d: pathData.get() }));
  const lineProps = useAnimatedProps(() => ({ d: pathData.get() }));
  const { outline, line } = getStrokeStyles(color, size);

  return (
    <Column
      testID="annotation-frame"
      isFlexible
      align="center"
      justify="center"
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <Column
          accessible
          role="img"
          aria-label={t('annotator.canvas', { shapeCount: shapes.length })}
          fill="surface"
          style={{ width: size.widthPx * scale, height: size.heightPx * scale }}
        >
          {image}
          <ShapeLayer shapes={shapes} size={size} contentFit="contain" />
          <ImageOverlay size={size} contentFit="contain">
            <AnimatedPath fill="none" {...outline} animatedProps={outlineProps} />
            <AnimatedPath fill="none" {...line} animatedProps={lineProps} />
          </ImageOverlay>
        </Column>
      </GestureDetector>
    </Column>
  );
}
