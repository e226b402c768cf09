import type { EntityByType, RecordType } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { findRecord, type Local } from '../database/record-queries';
import { useLocalQuery } from './use-local-query';

/** The data is `null` when the phone has no visible record of `type` with `id`. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string,
): UseQueryResult<Local<EntityByType[Type]> | null> {
  return useLocalQuery({
    key: [type, id],
    topics: [type],
    read: async (database) => (await findRecord(database, type, id)) ?? null,
  });
}
