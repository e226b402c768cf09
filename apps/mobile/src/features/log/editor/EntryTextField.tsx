import { MAX_FORMAL_TEXT_LENGTH } from '@logbook/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { SegmentedControl } from '../../../ui/input/SegmentedControl';
import { TextField } from '../../../ui/input/TextField';
import { Column } from '../../../ui/layout/Box';
import { SPACING } from '../../../ui/theme/metrics';
import { TranscriptQuote } from '../TranscriptQuote';

interface EntryTextFieldProps {
  formalText: string;
  rawTranscript: string;
  showsErrors: boolean;
  onChange: (formalText: string) => void;
}

const MIN_HEIGHT = 116;

/** The editable formal text, with a switch to the original transcript when there is one. */
export function EntryTextField({
  formalText,
  rawTranscript,
  showsErrors,
  onChange,
}: EntryTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<'formal' | 'raw'>('formal');

  return (
    <>
      {rawTranscript !== '' && (
        <SegmentedControl
          options={[
            { value: 'formal', label: t('log.formalText') },
            { value: 'raw', label: t('log.rawTranscript') },
          ]}
          value={view}
          onChange={setView}
        />
      )}
      {view === 'formal' ? (
        <TextField
          label={t('log.entryText')}
          isLabelHidden
          multiline
          scrollEnabled={false}
          maxLength={MAX_FORMAL_TEXT_LENGTH}
          value={formalText}
          error={showsErrors && formalText.trim() === '' ? t('log.textRequired') : undefined}
          minHeight={MIN_HEIGHT}
          style={styles.input}
          trailing={
            <Column style={styles.editMark}>
              <Icon icon={Pencil} size={18} color="textSecondary" />
            </Column>
          }
          onChangeText={onChange}
        />
      ) : (
        <Column fill="surface" radius="field" paddingX="gutter" paddingY="md" style={{ minHeight: MIN_HEIGHT }}>
          <TranscriptQuote transcript={rawTranscript} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 76, marginTop: SPACING.xs, marginBottom: SPACING.gutter },
  editMark: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, pointerEvents: 'none' },
});
