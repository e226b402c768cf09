import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../ui/input/Touchable';
import type { PhotoDraft } from '../drafts/photo-draft-table';
import { PhotoDraftThumbnail } from '../drafts/PhotoDraftThumbnail';
import type { PhotoAttachment } from './use-photo-attachment';

/** The unsaved photo of a form. A press opens the annotator. */
export function AttachmentDraftPreview({
  attachment,
  draft,
  size,
}: {
  attachment: PhotoAttachment;
  draft: PhotoDraft;
  size: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable label={t('photos.annotateAttachment')} onPress={attachment.annotateDraft}>
      <PhotoDraftThumbnail draft={draft} size={size} />
    </Touchable>
  );
}
