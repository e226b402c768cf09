import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../ui/Icon';
import { Square } from '../../../ui/layout/Box';
import { usePhotosByIds } from '../photo-queries';
import { PhotoTile } from '../PhotoTile';

interface AttachedPhotoProps {
  photoId: string;
  size: number;
  isUncropped?: boolean;
  isQueuedBadgeHidden?: boolean;
}

/** The thumbnail of a saved photo, with its upload state. A press opens the viewer. */
export function AttachedPhoto({ photoId, size, ...tileProps }: AttachedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: photos } = usePhotosByIds([photoId]);
  const photo = photos?.[0];
  const openViewer = (): void => navigation.navigate('PhotoViewer', { photoId, photoIds: [photoId] });

  if (photo) return <PhotoTile {...tileProps} photo={photo} size={size} radius="field" onPress={openViewer} />;
  return (
    <Square accessible aria-label={photos && t('photos.unavailable')} size={size} fill="surfaceMuted" radius="field">
      {photos && <Icon icon={ImageOff} color="textSecondary" />}
    </Square>
  );
}
