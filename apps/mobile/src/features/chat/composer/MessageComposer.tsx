import { MAX_MESSAGE_LENGTH, type MessageInput } from '@logbook/domain';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { FieldError } from '../../../ui/input/FieldFrame';
import { IconButton } from '../../../ui/input/IconButton';
import { TextField } from '../../../ui/input/TextField';
import { Column, Row } from '../../../ui/layout/Box';
import { AttachmentDraftPreview } from '../../photos/attachments/AttachmentDraftPreview';
import { usePhotoAttachment } from '../../photos/attachments/use-photo-attachment';
import { sendMessage, storeDraftText } from '../chat-actions';
import { COMPOSER_CONTROL_SIZE, ComposerButton } from './ComposerButton';

const PHOTO_PREVIEW_SIZE = 104;

export function MessageComposer({ projectId, initialText }: { projectId: string; initialText: string }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const attachment = usePhotoAttachment({ projectId, kind: 'message' });
  const [text, setText] = useState(initialText);
  const storeDraft = useAction((draftText: string) => storeDraftText(runtime, projectId, draftText));
  const submission = useAction((content: Omit<MessageInput, 'id'>) => sendMessage(runtime, content));

  // The draft query lags behind the submission, and a second press must not send the photo again.
  const isPhotoSubmitted = !submission.isError && submission.variables?.photoId === attachment.draft?.id;
  const photoDraft = isPhotoSubmitted ? undefined : attachment.draft;
  const isPhotoBusy = attachment.busySource !== undefined;
  const { length } = text.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = (length > 0 || photoDraft !== undefined) && !isTooLong && !isPhotoBusy;

  function handleTextChange(changedText: string): void {
    setText(changedText);
    storeDraft.mutate(changedText);
  }

  /** Empties the field at once, so that the user can type on, and restores the text if storing fails. */
  function handleSend(): void {
    setText('');
    submission.mutate(
      { projectId, text, photoId: photoDraft?.id ?? null },
      { onError: () => setText((laterText) => text + laterText) },
    );
  }

  return (
    <>
      {photoDraft && <AttachmentDraftPreview attachment={attachment} draft={photoDraft} size={PHOTO_PREVIEW_SIZE} />}
      <FieldError text={isTooLong ? t('chat.tooLong', { length, limit: MAX_MESSAGE_LENGTH }) : undefined} />
      <Row gap="sm" align="flex-end">
        <ComposerButton
          icon={Camera}
          label={t('photos.take')}
          variant="neutral"
          isBusy={isPhotoBusy}
          onPress={attachment.takePhoto}
        />
        <Column isFlexible>
          <TextField
            label={t('chat.placeholder')}
            isLabelHidden
            placeholder={t('chat.placeholder')}
            multiline
            minHeight={COMPOSER_CONTROL_SIZE}
            style={styles.input}
            value={text}
            onChangeText={handleTextChange}
            trailing={
              <IconButton
                icon={ImageIcon}
                label={t('photos.pick')}
                color="textSecondary"
                onPress={attachment.pickPhotos}
              />
            }
          />
        </Column>
        <ComposerButton
          icon={SendHorizontal}
          label={t('chat.send')}
          variant={canSend ? 'primary' : 'disabled'}
          onPress={handleSend}
        />
      </Row>
      {attachment.permissionSheet}
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 120 },
});
