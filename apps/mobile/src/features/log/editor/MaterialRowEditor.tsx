import { formatQuantity, type StockItem } from '@logbook/domain';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../i18n/use-language';
import { ChoiceChip } from '../../../ui/input/ChoiceChip';
import { FieldError } from '../../../ui/input/FieldFrame';
import { IconButton } from '../../../ui/input/IconButton';
import { SegmentedControl } from '../../../ui/input/SegmentedControl';
import { TextButton } from '../../../ui/input/TextButton';
import { Column, Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, SPACING } from '../../../ui/theme/metrics';
import { MaxFontScaleContext } from '../../../ui/theme/theme-context';
import { QuantityField } from '../../materials/QuantityField';
import { findMaterialRowError, type MaterialRow } from './entry-form';

interface MaterialRowEditorProps {
  row: MaterialRow;
  /** The row's stock as it will be after confirmation. */
  resultingStock: StockItem | undefined;
  showsErrors: boolean;
  onChange: (changes: Partial<MaterialRow>) => void;
  onRename: () => void;
  onRemove: () => void;
}

export function MaterialRowEditor({
  row,
  resultingStock,
  showsErrors,
  onChange,
  onRename,
  onRemove,
}: MaterialRowEditorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const error = showsErrors ? findMaterialRowError(row) : undefined;
  const isNameAmbiguous = row.candidateNames.length > 0;

  return (
    <Column gap="sm" paddingX="gutter" paddingY="md">
      <Row justify="space-between" isWrapping style={styles.header}>
        <TextButton label={row.name} maxFontScale={MAX_FONT_SCALE} onPress={onRename} />
        {resultingStock && !isNameAmbiguous && (
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
            <Text variant="detail" color="textSecondary">
              {t('log.willRemain')}{' '}
              <Text variant="detail" weight="bold" color={resultingStock.remainingQty < 0 ? 'danger' : 'text'}>
                {formatQuantity(resultingStock.remainingQty, resultingStock.unit, language)}
              </Text>
            </Text>
          </MaxFontScaleContext>
        )}
      </Row>
      {isNameAmbiguous && (
        <Column gap="sm" style={styles.candidates}>
          <Text variant="detail" weight="semiBold" color="warning">
            {t('log.whichStockRow')}
          </Text>
          <Row role="radiogroup" gap="sm" isWrapping>
            {row.candidateNames.map((name) => (
              <ChoiceChip
                key={name}
                label={name}
                isSelected={false}
                onPress={() => onChange({ name, candidateNames: [] })}
              />
            ))}
            <ChoiceChip
              label={t('log.newStockRow')}
              isSelected={false}
              onPress={() => onChange({ candidateNames: [] })}
            />
          </Row>
        </Column>
      )}
      <Row gap="sm" isWrapping>
        <Column style={styles.direction}>
          <SegmentedControl
            options={[
              { value: 'used', label: t('materials.directions.used') },
              { value: 'in', label: t('materials.directions.in') },
            ]}
            value={row.direction}
            isCompact
            onChange={(direction) => onChange({ direction })}
          />
        </Column>
        <Row style={styles.quantity}>
          <Column isFlexible>
            <QuantityField
              label={t('materials.quantityOf', { name: row.name })}
              value={row}
              hasError={error !== undefined && !isNameAmbiguous}
              onChange={onChange}
            />
          </Column>
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('common.removeItem', { name: row.name })}
            onPress={onRemove}
          />
        </Row>
      </Row>
      <FieldError text={error && t(`materials.errors.${error}`)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: SPACING.gutter },
  candidates: { paddingBottom: SPACING.sm },
  direction: { flexGrow: 1, flexShrink: 1 },
  // The quantity takes nearly all spare width. With less than its three touch targets need, it moves to its own line.
  quantity: { flex: 100, minWidth: 160, marginRight: -SPACING.gutter },
});
