import { MAX_MESSAGE_LENGTH, type MessageInput } from '@logbook/domain';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { IconButton } from '../../../ui/input/IconButton';
import { TextField } from '../../../ui/input/TextField';
import { Column, Row } from '../../../ui/layout/Box';
import { MAX_FONT_SCALE } from '../../../ui/theme/metrics';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { TYPOGRAPHY } from '../../../ui/theme/typography';
import { useFontScale } from '../../../ui/theme/use-scaled-font';
import { usePhotoAttachment } from '../../photos/attachments/use-photo-attachment';
import { sendMessage, storeDraftText } from '../chat-actions';
import { COMPOSER_CONTROL_SIZE, ComposerButton } from './ComposerButton';
import { ComposerPhoto } from './ComposerPhoto';

/** The number of characters that fill two lines of the field between the buttons. */
const MAX_INLINE_TEXT_LENGTH = 36;
/** The fraction of the window's height beyond which the text scrolls, so that the composer fits above the keyboard. */
const MAX_INPUT_HEIGHT_FRACTION = 0.115;
const MIN_VISIBLE_LINE_COUNT = 2;

/** Returns a height of whole lines. */
function useMaxInputHeight(): number {
  const { height } = useWindowDimensions();
  const lineHeight = TYPOGRAPHY.body.lineHeight * useFontScale(MAX_FONT_SCALE);
  const lineCount = Math.floor((height * MAX_INPUT_HEIGHT_FRACTION) / lineHeight);
  return Math.max(lineCount, MIN_VISIBLE_LINE_COUNT) * lineHeight;
}

export function MessageComposer({ projectId, initialText }: { projectId: string; initialText: string }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isLargeText = useIsLargeText();
  const maxInputHeight = useMaxInputHeight();
  const attachment = usePhotoAttachment({ projectId, kind: 'message' });
  const [text, setText] = useState(initialText);
  const storeDraft = useAction((draftText: string) => storeDraftText(runtime, projectId, draftText));
  const submitMessage = useAction((content: Omit<MessageInput, 'id'>) => sendMessage(runtime, content));

  // The draft query lags behind the submission, and a second press must not send the photo again.
  const isPhotoSubmitted = !submitMessage.isError && submitMessage.variables?.photoId === attachment.draft?.id;
  const photoDraft = isPhotoSubmitted ? undefined : attachment.draft;
  const isPhotoBusy = attachment.busySource !== undefined;
  const { length } = text.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = (length > 0 || photoDraft !== undefined) && !isTooLong && !isPhotoBusy;
  // Expanded, the field takes the full width and the buttons move under it.
  const isExpanded = isLargeText || photoDraft !== undefined || text.length > MAX_INLINE_TEXT_LENGTH;

  function handleTextChange(changedText: string): void {
    setText(changedText);
    storeDraft.mutate(changedText);
  }

  /** Empties the field at once, so that the user can type on, and restores the text if storing fails. */
  function handleSend(): void {
    setText('');
    submitMessage.mutate(
      { projectId, text, photoId: photoDraft?.id ?? null },
      { onError: () => setText((laterText) => text + laterText) },
    );
  }

  const cameraButton = (
    <ComposerButton
      icon={Camera}
      label={t('photos.take')}
      variant="neutral"
      isBusy={isPhotoBusy}
      onPress={attachment.takePhoto}
    />
  );
  const galleryProps = { icon: ImageIcon, label: t('photos.pick'), onPress: attachment.pickPhotos };
  const sendButton = (
    <ComposerButton
      icon={SendHorizontal}
      label={t('chat.send')}
      variant={canSend ? 'primary' : 'disabled'}
      onPress={handleSend}
    />
  );

  return (
    <>
      <Row gap="sm" align="flex-end">
        {!isExpanded && cameraButton}
        <Column isFlexible>
          <TextField
            label={t('chat.placeholder')}
            isLabelHidden
            placeholder={t('chat.placeholder')}
            multiline
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            minHeight={COMPOSER_CONTROL_SIZE}
            style={{ maxHeight: maxInputHeight }}
            value={text}
            error={isTooLong ? t('chat.tooLong', { count: length - MAX_MESSAGE_LENGTH }) : undefined}
            onChangeText={handleTextChange}
            trailing={
              !isExpanded && (
                <Column style={{ alignSelf: 'flex-end', marginBottom: 2 }}>
                  <IconButton {...galleryProps} color="textSecondary" />
                </Column>
              )
            }
          />
        </Column>
        {!isExpanded && sendButton}
      </Row>
      {isExpanded && (
        <Row justify="space-between">
          <Row gap="sm">
            {cameraButton}
            <ComposerButton {...galleryProps} variant="neutral" />
            {photoDraft && <ComposerPhoto attachment={attachment} draft={photoDraft} />}
          </Row>
          {sendButton}
        </Row>
      )}
      {attachment.permissionSheet}
    </>
  );
}
