import type { RecordSource } from '../../database/record-source';
import { listMaterialMovesByIds } from './material-move-queries';

export const materialMoveRecordSource: RecordSource<'materialMove'> = {
  minimumRole: 'manager',
  listByIds: listMaterialMovesByIds,
  getId: (move) => move.id,
};
