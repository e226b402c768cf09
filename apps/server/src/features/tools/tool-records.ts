import { getCompanyScopeId, type ToolKey } from '@logbook/domain';
import type { RecordSource } from '../../database/record-source';
import type { Change } from '../../database/write-context';
import { listToolMovesByIds, listToolsByIds } from './tool-queries';

export const toolRecordSource: RecordSource<'tool'> = {
  minimumRole: 'worker',
  listByIds: listToolsByIds,
  getId: (tool) => tool.id,
};

export const toolMoveRecordSource: RecordSource<'toolMove'> = {
  minimumRole: 'worker',
  listByIds: listToolMovesByIds,
  getId: (move) => move.id,
};

export function createToolChange(recordType: 'tool' | 'toolMove', { companyId, id }: ToolKey): Change {
  return { scopeId: getCompanyScopeId(companyId), recordType, recordId: id };
}
