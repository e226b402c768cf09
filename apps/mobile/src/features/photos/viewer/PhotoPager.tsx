import type { Photo } from '@logbook/domain';
import Clock from 'lucide-react-native/icons/clock';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { Local } from '../../../database/record-queries';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/layout/Box';
import { OriginalImage } from '../OriginalImage';
import { ShapeLayer } from '../ShapeLayer';
import { NO_ZOOM, usePagerGestures, type Zoom } from './use-pager-gestures';

export interface PhotoPagerProps {
  photos: Photo[];
  /** The photo at `index`. */
  photo: Local<Photo>;
  index: number;
  onSelect: (index: number) => void;
}

interface PageProps {
  photo: Photo;
  isCurrent: boolean;
  zoom: SharedValue<Zoom>;
}

function Page({ photo, isCurrent, zoom }: PageProps): ReactElement {
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View style={[styles.pageContent, zoomStyle]}>
      <Icon icon={photo.uploadState === 'done' ? ImageIcon : Clock} size={48} color="border" />
      <OriginalImage photo={photo} />
      <ShapeLayer shapes={photo.shapes} size={photo} contentFit="contain" />
    </Animated.View>
  );
}

/** Mounts only the current photo and its two neighbours. */
export function PhotoPager({ photos, photo, index, onSelect }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const pagerOptions = { frame: { width, height }, imageSize: photo, index, pageCount: photos.length, onSelect };
  const { gesture, scrollX, zoom } = usePagerGestures(pagerOptions);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const firstIndex = Math.max(0, index - 1);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const targetIndex = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (photos[targetIndex]) onSelect(targetIndex);
  }

  return (
    <GestureDetector gesture={gesture}>
      <Column
        accessible
        role="slider"
        aria-label={t('photos.photo')}
        aria-valuetext={t('photos.position', { number: index + 1, total: photos.length })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        isFlexible
        style={styles.frame}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, rowStyle]}>
          {photos.slice(firstIndex, index + 2).map((pagePhoto, offset) => (
            <Column key={pagePhoto.id} style={[styles.page, { left: (firstIndex + offset) * width, width }]}>
              <Page photo={pagePhoto} isCurrent={pagePhoto.id === photo.id} zoom={zoom} />
            </Column>
          ))}
        </Animated.View>
      </Column>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  pageContent: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
