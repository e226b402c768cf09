import type { RecordSource } from '../../database/record-source';
import { listMessagesByIds } from './message-queries';

export const messageRecordSource: RecordSource<'message'> = {
  minimumRole: 'worker',
  listByIds: listMessagesByIds,
  getId: (message) => message.id,
};
