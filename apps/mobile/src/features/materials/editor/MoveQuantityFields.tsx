import { formatUnit, parseQuantity } from '@logbook/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { PickerField } from '../../../ui/input/PickerField';
import { TextField } from '../../../ui/input/TextField';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { convertSeparators, findQuantityError } from '../quantity-value';
import { UnitSheet } from '../UnitSheet';
import type { MoveFormValues } from './move-form';

export function MoveQuantityFields({ control }: { control: Control<MoveFormValues> }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'quantity' });
  const { ref, value, onChange } = field;
  const qty = parseQuantity(value.qtyText);
  const errorName = fieldState.invalid ? findQuantityError(value) : undefined;
  const error = errorName && t(`materials.errors.${errorName}`);

  return (
    <>
      <ControlRow weights={[7, 5]}>
        <TextField
          ref={ref}
          label={t('materials.quantity')}
          variant="headline"
          inputMode="decimal"
          selectTextOnFocus
          value={convertSeparators(value.qtyText, language)}
          error={qty === null ? error : undefined}
          onChangeText={(text) => onChange({ ...value, qtyText: convertSeparators(text, language) })}
        />
        <PickerField
          label={t('materials.unit')}
          valueText={value.unit ? formatUnit(value.unit, qty ?? 1, language) : undefined}
          icon={ChevronDown}
          isOpen={isUnitSheetOpen}
          error={fieldState.invalid && value.unit === null ? t('materials.errors.unitMissing') : undefined}
          onPress={() => setIsUnitSheetOpen(true)}
        />
      </ControlRow>
      {isUnitSheetOpen && (
        <UnitSheet
          value={value.unit}
          onSelect={(unit) => onChange({ ...value, unit })}
          onClose={() => setIsUnitSheetOpen(false)}
        />
      )}
    </>
  );
}
