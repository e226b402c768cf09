import type { Photo } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Local } from '../../database/record-queries';
import { Touchable } from '../../ui/input/Touchable';
import { Row, Square } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { PhotoTile } from './PhotoTile';

const COLUMN_COUNT = 4;
const MAX_TILE_COUNT = 8;

export const STRIP_GAP = 6;

/** Returns the size at which four tiles fill the width between the screen's gutters. */
export function useStripTileSize(): number {
  const { width } = useWindowDimensions();
  return Math.floor((width - 2 * SPACING.gutter - (COLUMN_COUNT - 1) * STRIP_GAP) / COLUMN_COUNT);
}

/** Up to two rows of thumbnails. Each opens the viewer on all of `photos`. `isReadOnly` shows all and opens none. */
export function PhotoStrip({
  photos,
  isReadOnly,
}: {
  photos: Local<Photo>[];
  isReadOnly?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const size = useStripTileSize();
  if (photos.length === 0) return null;

  const visiblePhotos = !isReadOnly && photos.length > MAX_TILE_COUNT ? photos.slice(0, MAX_TILE_COUNT - 1) : photos;
  const firstHiddenPhoto = photos[visiblePhotos.length];
  const openViewer = (photoId: string): void =>
    navigation.navigate('PhotoViewer', { photoId, photoIds: photos.map(({ id }) => id) });

  return (
    <Row isWrapping style={{ gap: STRIP_GAP }}>
      {visiblePhotos.map((photo) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          size={size}
          radius="badge"
          onPress={isReadOnly ? undefined : () => openViewer(photo.id)}
        />
      ))}
      {firstHiddenPhoto && (
        <Touchable
          label={t('photos.showMore')}
          fill="surfaceMuted"
          style={{ borderRadius: RADIUS.badge }}
          onPress={() => openViewer(firstHiddenPhoto.id)}
        >
          <Square size={size}>
            <Text variant="headline" maxFontSizeMultiplier={1.3}>
              +{photos.length - visiblePhotos.length}
            </Text>
          </Square>
        </Touchable>
      )}
    </Row>
  );
}
