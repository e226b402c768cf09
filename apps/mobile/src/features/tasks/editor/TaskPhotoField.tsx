import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/input/Button';
import { Column } from '../../../ui/layout/Box';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { SectionHeader } from '../../../ui/layout/SectionHeader';
import { AttachedPhoto } from '../../photos/attachments/AttachedPhoto';
import { AttachmentDraftPreview } from '../../photos/attachments/AttachmentDraftPreview';
import { RemovablePhoto } from '../../photos/attachments/RemovablePhoto';
import type { PhotoAttachment } from '../../photos/attachments/use-photo-attachment';

interface TaskPhotoFieldProps {
  attachment: PhotoAttachment;
  /** The photo that the task already has. `attachment.draft` replaces it. */
  savedPhotoId: string | null;
  onRemoveSavedPhoto: () => void;
}

/** The height of three small buttons with their gaps. */
const PHOTO_SIZE = 160;

const BUTTON_STYLE = { variant: 'neutral', size: 'small' } as const;

export function TaskPhotoField({ attachment, savedPhotoId, onRemoveSavedPhoto }: TaskPhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { draft, busySource } = attachment;
  const hasPhoto = draft !== undefined || savedPhotoId !== null;

  const cameraButton = (
    <Button
      {...BUTTON_STYLE}
      label={t(hasPhoto ? 'tasks.retakePhoto' : 'photos.take')}
      icon={Camera}
      isBusy={busySource === 'camera'}
      onPress={attachment.takePhoto}
    />
  );
  const galleryButton = (
    <Button
      {...BUTTON_STYLE}
      label={t('photos.pick')}
      icon={ImageIcon}
      isBusy={busySource === 'gallery'}
      onPress={attachment.pickPhotos}
    />
  );
  const savedPhoto = savedPhotoId !== null && <AttachedPhoto photoId={savedPhotoId} size={PHOTO_SIZE} />;

  return (
    <>
      <SectionHeader title={t('photos.photo')} detail={t('tasks.photoOptional')} />
      {hasPhoto ? (
        <ControlRow weights={[0, 1]}>
          <RemovablePhoto onRemove={draft ? attachment.discardDraft : onRemoveSavedPhoto}>
            {draft ? <AttachmentDraftPreview attachment={attachment} draft={draft} size={PHOTO_SIZE} /> : savedPhoto}
          </RemovablePhoto>
          <Column gap="sm">
            {draft && (
              <Button
                {...BUTTON_STYLE}
                label={t('tasks.annotatePhoto')}
                icon={PenLine}
                onPress={attachment.annotateDraft}
              />
            )}
            {cameraButton}
            {galleryButton}
          </Column>
        </ControlRow>
      ) : (
        <ControlRow>
          {cameraButton}
          {galleryButton}
        </ControlRow>
      )}
      {attachment.permissionSheet}
    </>
  );
}
