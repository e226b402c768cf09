import {
  formatQuantity,
  type Language,
  type materialCommands,
  type MaterialMoveFields,
  type StockMove,
} from '@logbook/domain';
import type { ContentFormatters } from '../../sync/command-content';

/** Formats a delivery as `+3 m³` and a usage as `−3 m³`. */
export function formatMoveQuantity({ qty, unit, direction }: StockMove, language: Language): string {
  return (direction === 'in' ? '+' : '−') + formatQuantity(qty, unit, language);
}

function formatMove(move: MaterialMoveFields, language: Language): string {
  return `${move.name} ${formatMoveQuantity(move, language)}`;
}

export const materialContentFormatters: ContentFormatters<typeof materialCommands> = {
  createMaterialMove: formatMove,
  updateMaterialMove: formatMove,
  deleteMaterialMove: () => '',
};
