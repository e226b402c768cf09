import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../input/Button';
import { TextField } from '../input/TextField';
import { BottomSheet } from './BottomSheet';

interface TextSheetProps {
  title: string;
  placeholder: string;
  initialText?: string | null;
  maxLength: number;
  /** Gets the trimmed text, or `null` for none. Every way of closing keeps the text, so a stray touch loses nothing. */
  onClose: (text: string | null) => void;
}

/** Edits a short text, which wraps but has no line breaks. */
export function TextSheet({ title, initialText, onClose, ...fieldProps }: TextSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText ?? '');
  const closeSheet = (): void => onClose(text.replace(/\s+/g, ' ').trim() || null);

  return (
    <BottomSheet
      title={title}
      onClose={closeSheet}
      actions={<Button label={t('common.done')} icon={Check} onPress={closeSheet} />}
    >
      <TextField
        {...fieldProps}
        label={title}
        isLabelHidden
        value={text}
        autoFocus
        multiline
        submitBehavior="submit"
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={closeSheet}
      />
    </BottomSheet>
  );
}
