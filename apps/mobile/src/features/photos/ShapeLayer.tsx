import { type ImageSize, listLabelLayouts, listStrokePaths, type Shape } from '@logbook/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Rect, Svg, Text } from 'react-native-svg';
import type { ImageProps } from '../../platform/native-views';
import { FONT_FAMILIES } from '../../ui/theme/typography';

interface ImageOverlayProps extends Pick<ImageProps, 'contentFit'> {
  size: ImageSize;
}

/** An SVG over an image with the same `contentFit`, whose user units are that image's pixels. */
export function ImageOverlay({
  size,
  contentFit,
  children,
}: ImageOverlayProps & { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${size.widthPx} ${size.heightPx}`}
        preserveAspectRatio={contentFit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
      >
        <G strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

export function ShapeLayer({ shapes, ...overlayProps }: ImageOverlayProps & { shapes: Shape[] }): ReactElement | null {
  if (shapes.length === 0) return null;
  return (
    <ImageOverlay {...overlayProps}>
      {listStrokePaths(shapes, overlayProps.size).map((path, index) => (
        <Path key={index} fill="none" {...path} />
      ))}
      {listLabelLayouts(shapes, overlayProps.size).map((label, index) => (
        <G key={index}>
          <Rect {...label.box} />
          <Text
            transform={`translate(${label.centerX} ${label.baselineY})`}
            fill={label.textColor}
            fontFamily={FONT_FAMILIES.semiBold}
            fontSize={label.fontSizePx}
            textAnchor="middle"
          >
            {label.text}
          </Text>
        </G>
      ))}
    </ImageOverlay>
  );
}
