import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/input/IconButton';
import { Row } from '../../../ui/layout/Box';
import { AttachmentDraftPreview } from '../../photos/attachments/AttachmentDraftPreview';
import type { PhotoAttachment } from '../../photos/attachments/use-photo-attachment';
import type { PhotoDraft } from '../../photos/drafts/photo-draft-table';
import { COMPOSER_CONTROL_SIZE } from './ComposerButton';

/** The photo of the unsent message. It is as high as the buttons beside it, to leave room for the keyboard. */
export function ComposerPhoto({ attachment, draft }: { attachment: PhotoAttachment; draft: PhotoDraft }): ReactElement {
  const { t } = useTranslation();

  return (
    <Row fill="surfaceInset" radius="field">
      <AttachmentDraftPreview attachment={attachment} draft={draft} size={COMPOSER_CONTROL_SIZE} />
      <IconButton icon={X} label={t('photos.removeAttachment')} onPress={attachment.discardDraft} />
    </Row>
  );
}
