import { MAX_CAPTION_LENGTH } from '@logbook/domain';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TileButton } from '../../ui/input/TileButton';
import { TextSheet } from '../../ui/sheets/TextSheet';

interface CaptionButtonProps {
  caption: string | null;
  onChange: (caption: string | null) => void;
}

export function CaptionButton({ caption, onChange }: CaptionButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleClose(editedCaption: string | null): void {
    setIsOpen(false);
    if (editedCaption !== caption) onChange(editedCaption);
  }

  return (
    <>
      <TileButton icon={MessageSquareText} label={t('photos.caption')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TextSheet
          title={t('photos.captionTitle')}
          placeholder={t('photos.captionPlaceholder')}
          initialText={caption}
          maxLength={MAX_CAPTION_LENGTH}
          onClose={handleClose}
        />
      )}
    </>
  );
}
