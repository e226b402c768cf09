import type { Language, materialCommands, MaterialMoveFields } from '@logbook/domain';
import type { ContentFormatters } from '../../sync/command-content';
import { formatMoveQuantity } from './format-move-quantity';

function formatMove(move: MaterialMoveFields, language: Language): string {
  return `${move.name} ${formatMoveQuantity(move, language)}`;
}

export const materialContentFormatters: ContentFormatters<typeof materialCommands> = {
  createMaterialMove: formatMove,
  updateMaterialMove: formatMove,
  deleteMaterialMove: () => '',
};
