import type { RecordSource } from '../../database/record-source';
import { listTaskRows } from './task-queries';

export const taskRecordSource: RecordSource<'task'> = {
  minimumRole: 'worker',
  async listByIds(database, companyId, ids) {
    const rows = await listTaskRows(database, companyId, ids);
    return rows.map((row) => (row.status === 'done' ? row : { ...row, doneAt: null, doneBy: null }));
  },
  getId: (task) => task.id,
};
