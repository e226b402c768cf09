import { formatUnit, parseQuantity } from '@logbook/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { BareInput } from '../../ui/input/BareInput';
import { FieldFrame } from '../../ui/input/FieldFrame';
import { Touchable } from '../../ui/input/Touchable';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/metrics';
import { convertSeparators, type QuantityValue } from './quantity-value';
import { UnitSheet } from './UnitSheet';

interface QuantityFieldProps {
  label: string;
  value: QuantityValue;
  hasError: boolean;
  onChange: (value: QuantityValue) => void;
}

/** A number with its unit. Tapping the unit opens the list of units. */
export function QuantityField({
  label,
  value: { qtyText, unit },
  hasError,
  onChange,
}: QuantityFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isFocused, setIsFocused] = useState(false);
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  const unitText = unit ? formatUnit(unit, parseQuantity(qtyText) ?? 1, language) : t('materials.unitPlaceholder');

  return (
    <FieldFrame isFocused={isFocused} hasError={hasError} minHeight={MIN_TOUCH_SIZE}>
      <BareInput
        aria-label={label}
        variant="headline"
        inputMode="decimal"
        placeholder="–"
        selectTextOnFocus
        value={convertSeparators(qtyText, language)}
        style={styles.input}
        onChangeText={(text) => onChange({ qtyText: convertSeparators(text, language), unit })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <Touchable
        label={`${t('materials.unit')}, ${unitText}`}
        style={styles.unit}
        onPress={() => setIsUnitSheetOpen(true)}
      >
        <Text variant="detail" weight="semiBold" color="textSecondary">
          {unitText}
        </Text>
      </Touchable>
      {isUnitSheetOpen && (
        <UnitSheet
          value={unit}
          onSelect={(selectedUnit) => onChange({ qtyText, unit: selectedUnit })}
          onClose={() => setIsUnitSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

// Both targets extend over the frame's 2-point edge.
const TARGET_STYLE = { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, marginVertical: -2 };

const styles = StyleSheet.create({
  input: { ...TARGET_STYLE, flex: 1, alignSelf: 'stretch', paddingLeft: SPACING.md },
  unit: { ...TARGET_STYLE, paddingRight: SPACING.sm, alignItems: 'flex-end', justifyContent: 'center' },
});
