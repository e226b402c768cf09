import { ApiError } from '@logbook/domain';
import { matchAny } from '../database/match-any';
import type { WriteContext } from '../database/write-context';

type TableName = 'absences' | 'materialMoves' | 'members' | 'photos' | 'projects' | 'shifts' | 'tasks';

/**
 * Throws `not_found` when one of `ids` belongs to another company. It is for commands that skip an unknown id, whose
 * record another offline phone can have deleted.
 */
export async function assertNoForeignIds(
  { database, caller }: WriteContext,
  tableName: TableName,
  ids: string[],
): Promise<void> {
  const foreignRow = await database
    .selectFrom(tableName)
    .select('companyId')
    .where(database.dynamic.ref(tableName === 'members' ? 'uid' : 'id'), '=', matchAny(ids))
    .where('companyId', '!=', caller.companyId)
    .executeTakeFirst();
  if (foreignRow) throw new ApiError('not_found', `an id does not exist in the company's ${tableName}`);
}
