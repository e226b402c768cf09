import type { RecordSource } from '../../database/record-source';
import { listSignaturesByIds } from './day-signature-queries';

export const daySignatureRecordSource: RecordSource<'daySignature'> = {
  minimumRole: 'manager',
  listByIds: listSignaturesByIds,
  getId: (signature) => signature.id,
};
