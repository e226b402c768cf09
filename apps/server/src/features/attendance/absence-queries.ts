import type { Absence, AbsenceKey, DayRange } from '@logbook/domain';
import type { SelectQueryBuilder } from 'kysely';
import { matchAny } from '../../database/match-any';
import type { Database, Tables } from '../../database/tables';

function selectAbsences(database: Database, companyId: string): SelectQueryBuilder<Tables, 'absences', Absence> {
  return database
    .selectFrom('absences')
    .select(['id', 'uid', 'kind', 'from', 'to', 'note', 'createdBy'])
    .where('companyId', '=', companyId)
    .orderBy('from');
}

export function listAbsencesByIds(database: Database, companyId: string, ids: string[]): Promise<Absence[]> {
  return selectAbsences(database, companyId).where('id', '=', matchAny(ids)).execute();
}

/** Returns the absences that have at least one day in common with `range`. */
export function listAbsences(database: Database, companyId: string, range: DayRange): Promise<Absence[]> {
  return selectAbsences(database, companyId).where('to', '>=', range.from).where('from', '<=', range.to).execute();
}

export async function insertAbsence(database: Database, companyId: string, absence: Absence): Promise<void> {
  await database
    .insertInto('absences')
    .values({ ...absence, companyId })
    .execute();
}

/** Returns whether the absence existed. */
export async function deleteAbsenceRow(
  database: Database,
  companyId: string,
  { id, uid }: AbsenceKey,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('absences')
    .where((builder) => builder.and({ companyId, id, uid }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
