import { getStockKey, type StockMove } from '@logbook/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../platform/platform-context';
import { TextButton } from '../../../ui/input/TextButton';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { ListRow } from '../../../ui/layout/ListRow';
import { SectionHeader } from '../../../ui/layout/SectionHeader';
import { type MaterialChoice, MaterialNameSheet } from '../../materials/MaterialNameSheet';
import { calculateStockAfter } from '../../materials/stock-matching';
import { useStock } from '../../materials/stock-queries';
import { convertToStockMoves, type MaterialRow } from './entry-form';
import { MaterialRowEditor } from './MaterialRowEditor';

interface MaterialsSectionProps {
  projectId: string;
  rows: MaterialRow[];
  savedMoves: StockMove[];
  showsErrors: boolean;
  onChange: (rows: MaterialRow[]) => void;
}

export function MaterialsSection({
  projectId,
  rows,
  savedMoves,
  showsErrors,
  onChange,
}: MaterialsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = usePlatform();
  const { data: stock } = useStock(projectId);
  const [namedRow, setNamedRow] = useState<MaterialRow | null>(null);
  const reversedMoves = savedMoves.map((move) => ({ ...move, qty: -move.qty }));
  const resultingStock = stock && calculateStockAfter(stock, [...reversedMoves, ...convertToStockMoves(rows)]);

  function updateRow(rowId: string, changes: Partial<MaterialRow>): void {
    onChange(rows.map((row) => (row.id === rowId ? { ...row, ...changes } : row)));
  }

  function applyName(row: MaterialRow, { name, unit }: MaterialChoice): void {
    // A spoken unit is a fact of the entry, so a suggestion fills only a missing one.
    const changes = { name, originalName: name, unit: row.unit ?? unit ?? null, candidateNames: [] };
    if (row.name === '') onChange([...rows, { ...row, ...changes }]);
    else updateRow(row.id, changes);
  }

  function addRow(): void {
    setNamedRow({ id: createId(), name: '', qtyText: '', unit: null, direction: 'used', candidateNames: [] });
  }

  return (
    <>
      <SectionHeader title={t('materials.title')}>
        <TextButton icon={Plus} label={t('common.add')} onPress={addRow} />
      </SectionHeader>
      <ListGroup>
        {rows.length === 0 && <ListRow title={t('log.noMaterials')} titleColor="textSecondary" />}
        {rows.map((row) => (
          <MaterialRowEditor
            key={row.id}
            row={row}
            resultingStock={resultingStock?.find(
              (item) => row.unit !== null && item.key === getStockKey({ name: row.name, unit: row.unit }),
            )}
            showsErrors={showsErrors}
            onChange={(changes) => updateRow(row.id, changes)}
            onRename={() => setNamedRow(row)}
            onRemove={() => onChange(rows.filter(({ id }) => id !== row.id))}
          />
        ))}
      </ListGroup>
      {namedRow && (
        <MaterialNameSheet
          initialName={namedRow.name}
          stock={stock ?? []}
          onSelect={(choice) => applyName(namedRow, choice)}
          onClose={() => setNamedRow(null)}
        />
      )}
    </>
  );
}
