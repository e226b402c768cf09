import type { DayRange, Membership, ProjectKey, Shift } from '@logbook/domain';
import type { Insertable, SelectQueryBuilder, Updateable } from 'kysely';
import { matchAny } from '../../database/match-any';
import type { Database, Tables } from '../../database/tables';

/** Selects the shifts of `companyId` in the order in which the server received them. */
function selectShifts(database: Database, companyId: string): SelectQueryBuilder<Tables, 'shifts', Shift> {
  return database
    .selectFrom('shifts')
    .select(['id', 'projectId', 'projectName', 'uid', 'day', 'status', 'flags', 'rules'])
    .select(['inAt', 'inLat', 'inLng', 'inAccuracyM', 'inDistanceM', 'inOnSite'])
    .select(['outAt', 'outDistanceM', 'outOnSite', 'breakMin', 'workedMin', 'overtimeMin'])
    .where('companyId', '=', companyId)
    .orderBy('receiptIndex');
}

export function listShiftsByIds(database: Database, companyId: string, ids: string[]): Promise<Shift[]> {
  return selectShifts(database, companyId).where('id', '=', matchAny(ids)).execute();
}

export function listOpenShifts(database: Database, { companyId, uid }: Membership): Promise<Shift[]> {
  return selectShifts(database, companyId).where('uid', '=', uid).where('status', '=', 'open').execute();
}

/** Returns the member's shifts in `range`, and their open shifts of any day. */
export function listMemberShifts(
  database: Database,
  { companyId, uid }: Membership,
  range: DayRange,
): Promise<Shift[]> {
  return selectShifts(database, companyId)
    .where('uid', '=', uid)
    .where((builder) => builder.or([builder.between('day', range.from, range.to), builder('status', '=', 'open')]))
    .execute();
}

export function listProjectShifts(database: Database, project: ProjectKey, range: DayRange): Promise<Shift[]> {
  return selectShifts(database, project.companyId)
    .where('projectId', '=', project.id)
    .where((builder) => builder.between('day', range.from, range.to))
    .execute();
}

export async function insertShift(database: Database, shift: Insertable<Tables['shifts']>): Promise<void> {
  await database.insertInto('shifts').values(shift).execute();
}

export async function updateShift(
  database: Database,
  companyId: string,
  { id, ...fields }: Updateable<Tables['shifts']> & Pick<Shift, 'id'>,
): Promise<void> {
  await database.updateTable('shifts').set(fields).where('companyId', '=', companyId).where('id', '=', id).execute();
}

export function updateShiftProjectName(
  database: Database,
  project: ProjectKey,
  projectName: string,
): Promise<Pick<Shift, 'id' | 'uid'>[]> {
  return database
    .updateTable('shifts')
    .set({ projectName })
    .where('companyId', '=', project.companyId)
    .where('projectId', '=', project.id)
    .returning(['id', 'uid'])
    .execute();
}
