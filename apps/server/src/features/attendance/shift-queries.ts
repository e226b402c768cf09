import {
  ApiError,
  type DayRange,
  type Instant,
  type MemberShiftKey,
  type Membership,
  type ProjectKey,
  type ReportQuery,
  type Shift,
} from '@logbook/domain';
import type { SelectQueryBuilder } from 'kysely';
import { matchAny } from '../../database/match-any';
import type { Database, Tables } from '../../database/tables';

export type ReceivedShift = Shift & Pick<Tables['shifts'], 'inReceivedAt' | 'outReceivedAt'>;

/** Selects the shifts of `companyId` in the order in which the server received them. */
function selectShifts(database: Database, companyId: string): SelectQueryBuilder<Tables, 'shifts', Shift> {
  return database
    .selectFrom('shifts')
    .select(['id', 'projectId', 'projectName', 'uid', 'day', 'status', 'flags', 'corrections', 'rules'])
    .select(['inAt', 'inLat', 'inLng', 'inAccuracyM', 'inDistanceM', 'inOnSite', 'inEnteredBy'])
    .select(['outAt', 'outDistanceM', 'outOnSite', 'outEnteredBy', 'breakMin', 'workedMin', 'overtimeMin'])
    .where('companyId', '=', companyId)
    .orderBy('receiptIndex');
}

export function listShiftsByIds(database: Database, companyId: string, ids: string[]): Promise<Shift[]> {
  return selectShifts(database, companyId).where('id', '=', matchAny(ids)).execute();
}

export async function getShift(database: Database, companyId: string, key: MemberShiftKey): Promise<Shift> {
  const [shift] = await listShiftsByIds(database, companyId, [key.id]);
  if (shift?.uid !== key.uid || shift.projectId !== key.projectId) {
    throw new ApiError('not_found', `member ${key.uid} has no shift ${key.id} in project ${key.projectId}`);
  }
  return shift;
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

/** Returns the shifts of `project` in `range`, without the discarded ones. */
export function listProjectShifts(database: Database, project: ProjectKey, range: DayRange): Promise<Shift[]> {
  return selectShifts(database, project.companyId)
    .where('projectId', '=', project.id)
    .where('status', '!=', 'discarded')
    .where((builder) => builder.between('day', range.from, range.to))
    .execute();
}

/** Returns every shift that `query` covers, ordered by `inAt`. */
export function listReportShifts(database: Database, companyId: string, query: ReportQuery): Promise<ReceivedShift[]> {
  const companyShifts = selectShifts(database, companyId)
    .select(['inReceivedAt', 'outReceivedAt'])
    .where((builder) => builder.between('day', query.from, query.to))
    .clearOrderBy()
    .orderBy('inAt')
    .orderBy('receiptIndex');
  return (query.projectId ? companyShifts.where('projectId', '=', query.projectId) : companyShifts).execute();
}

export async function insertShift(
  database: Database,
  companyId: string,
  shift: Shift,
  receivedAt: Instant,
): Promise<void> {
  await database
    .insertInto('shifts')
    .values({
      ...shift,
      companyId,
      corrections: JSON.stringify(shift.corrections),
      inReceivedAt: receivedAt,
      outReceivedAt: shift.outAt === null ? null : receivedAt,
    })
    .execute();
}

export async function updateShift(
  database: Database,
  companyId: string,
  { id, ...fields }: Shift & { outReceivedAt?: Instant },
): Promise<void> {
  await database
    .updateTable('shifts')
    .set({ ...fields, corrections: JSON.stringify(fields.corrections) })
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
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
