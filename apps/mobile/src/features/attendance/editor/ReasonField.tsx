import { MAX_REASON_LENGTH } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChip } from '../../../ui/input/ChoiceChip';
import { TextField } from '../../../ui/input/TextField';
import { Row } from '../../../ui/layout/Box';
import { SectionHeader } from '../../../ui/layout/SectionHeader';

const PRESET_KEYS_BY_PURPOSE = {
  correct: ['forgottenCheckOut', 'deadBattery'],
  add: ['forgottenCheckIn', 'noPhone'],
  discard: ['mistake', 'notAtWork'],
} as const;

/** Makes two chips equally wide where their labels fit. */
const CHIP_STYLE = { minWidth: '48.5%' } as const;

interface ReasonFieldProps {
  purpose: keyof typeof PRESET_KEYS_BY_PURPOSE;
  value: string;
  /** Shows the error of a blank `value`, and focuses the field so that it scrolls into view. */
  isSubmitted: boolean;
  onChange: (reason: string) => void;
}

export function ReasonField({ purpose, value, isSubmitted, onChange }: ReasonFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`corrections.${purpose}.reason`);
  const presets = PRESET_KEYS_BY_PURPOSE[purpose].map((key) => t(`corrections.presets.${key}`));
  const isMissing = isSubmitted && value.trim() === '';

  return (
    <>
      <SectionHeader title={label} detail={t('corrections.required')} />
      <Row role="radiogroup" gap="sm" isWrapping>
        {presets.map((preset) => (
          <ChoiceChip
            key={preset}
            label={preset}
            isSelected={preset === value}
            style={CHIP_STYLE}
            onPress={() => onChange(preset)}
          />
        ))}
      </Row>
      <TextField
        label={label}
        isLabelHidden
        placeholder={t('corrections.reasonPlaceholder')}
        value={value}
        maxLength={MAX_REASON_LENGTH}
        multiline
        autoFocus={isMissing}
        error={isMissing ? t(`corrections.${purpose}.reasonMissing`) : undefined}
        onChangeText={onChange}
      />
    </>
  );
}
