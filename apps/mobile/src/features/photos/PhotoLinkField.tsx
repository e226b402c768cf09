import type { Day } from '@logbook/domain';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleId } from '../../data/toggle-id';
import { Button } from '../../ui/input/Button';
import { Row } from '../../ui/layout/Box';
import { ControlRow } from '../../ui/layout/ControlRow';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { Text } from '../../ui/Text';
import { useSitePhotoCapture } from './drafts/use-photo-capture';
import { useDayPhotos } from './photo-queries';
import { STRIP_GAP, useStripTileSize } from './PhotoStrip';
import { PhotoTile } from './PhotoTile';

interface PhotoLinkFieldProps {
  /** A log entry, or the draft that becomes one. */
  entry: { id: string; projectId: string; day: Day };
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
}

/** Selects an entry's photos among the unsigned ones of its day that no other entry has. `linkEntryPhotos` saves the selection. */
export function PhotoLinkField({ entry, photoIds, onChange }: PhotoLinkFieldProps): ReactElement {
  const { projectId, day } = entry;
  const { t } = useTranslation();
  const size = useStripTileSize();
  const { data: dayPhotos = [] } = useDayPhotos(projectId, day);
  const photos = dayPhotos.filter(
    ({ logEntryId, isSigned }) => !isSigned && (logEntryId === null || logEntryId === entry.id),
  );
  const selectedCount = photos.filter(({ id }) => photoIds.includes(id)).length;
  const capture = useSitePhotoCapture({ projectId, day }, (draftIds) => onChange([...photoIds, ...draftIds]));

  return (
    <>
      <SectionHeader
        title={t('photos.title')}
        detail={selectedCount > 0 ? t('photos.selected', { count: selectedCount }) : t('common.optional')}
      />
      {photos.length > 0 && (
        <>
          <Text variant="detail" color="textSecondary">
            {t('photos.linkHint')}
          </Text>
          <Row isWrapping style={{ gap: STRIP_GAP }}>
            {photos.map((photo) => (
              <PhotoTile
                key={photo.id}
                photo={photo}
                size={size}
                radius="badge"
                isSelected={photoIds.includes(photo.id)}
                onPress={() => onChange(toggleId(photoIds, photo.id))}
              />
            ))}
          </Row>
        </>
      )}
      <ControlRow>
        <Button
          label={t('photos.pick')}
          icon={ImageIcon}
          variant="neutral"
          size="small"
          isBusy={capture.busySource === 'gallery'}
          onPress={capture.pickPhotos}
        />
        <Button
          label={t('photos.take')}
          icon={Camera}
          variant="neutral"
          size="small"
          isBusy={capture.busySource === 'camera'}
          onPress={capture.takePhoto}
        />
      </ControlRow>
      {capture.permissionSheet}
    </>
  );
}
