import { formatUnit, MATERIAL_UNITS, type MaterialUnit } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { ChoiceChip } from '../../ui/input/ChoiceChip';
import { Row } from '../../ui/layout/Box';
import { BottomSheet } from '../../ui/sheets/BottomSheet';
import { SPACING } from '../../ui/theme/metrics';
import { useIsLargeText, useIsNarrow } from '../../ui/theme/theme-context';

interface UnitSheetProps {
  value: MaterialUnit | null;
  onSelect: (unit: MaterialUnit) => void;
  onClose: () => void;
}

export function UnitSheet({ value, onSelect, onClose }: UnitSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const regularCellWidth = useIsNarrow() ? '33.33%' : '25%';
  const cellWidth = useIsLargeText() ? '50%' : regularCellWidth;

  function selectUnit(unit: MaterialUnit): void {
    onClose();
    onSelect(unit);
  }

  return (
    <BottomSheet title={t('materials.unit')} onClose={onClose}>
      <Row role="radiogroup" isWrapping style={{ margin: -SPACING.xs }}>
        {MATERIAL_UNITS.map((unit) => (
          <Row key={unit} padding="xs" style={{ width: cellWidth }}>
            <ChoiceChip
              label={unit === 'l' ? t('materials.litre') : formatUnit(unit, 1, language)}
              isSelected={unit === value}
              onPress={() => selectUnit(unit)}
            />
          </Row>
        ))}
      </Row>
    </BottomSheet>
  );
}
