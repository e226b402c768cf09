import type { Day, MaterialMove, MaterialMoveUpdateInput, ProjectKey } from '@logbook/domain';
import type { SelectQueryBuilder } from 'kysely';
import { matchAny } from '../../database/match-any';
import type { Database, Tables } from '../../database/tables';

function selectMaterialMoves(
  database: Database,
  companyId: string,
): SelectQueryBuilder<Tables, 'materialMoves', MaterialMove> {
  return database
    .selectFrom('materialMoves')
    .select(['id', 'projectId', 'name', 'unit', 'qty', 'direction', 'source', 'logEntryId', 'createdBy', 'day', 'at'])
    .where('companyId', '=', companyId);
}

export function listMaterialMovesByIds(database: Database, companyId: string, ids: string[]): Promise<MaterialMove[]> {
  return selectMaterialMoves(database, companyId).where('id', '=', matchAny(ids)).execute();
}

/** Returns the moves of `project` from its start to `lastDay`, oldest first. */
export function listProjectMaterialMoves(
  database: Database,
  project: ProjectKey,
  lastDay: Day,
): Promise<MaterialMove[]> {
  return selectMaterialMoves(database, project.companyId)
    .where('projectId', '=', project.id)
    .where('day', '<=', lastDay)
    .orderBy('day')
    .orderBy('at')
    .execute();
}

export async function insertMaterialMoves(database: Database, companyId: string, moves: MaterialMove[]): Promise<void> {
  if (moves.length === 0) return;
  await database
    .insertInto('materialMoves')
    .values(moves.map((move) => ({ ...move, companyId })))
    .execute();
}

export async function updateMoveFields(
  database: Database,
  companyId: string,
  { projectId, id, ...fields }: MaterialMoveUpdateInput,
): Promise<void> {
  await database
    .updateTable('materialMoves')
    .set(fields)
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
}

export async function deleteMove(database: Database, companyId: string, id: string): Promise<void> {
  await database.deleteFrom('materialMoves').where('companyId', '=', companyId).where('id', '=', id).execute();
}

export function deleteEntryMoves(database: Database, companyId: string, logEntryId: string): Promise<{ id: string }[]> {
  return database
    .deleteFrom('materialMoves')
    .where('companyId', '=', companyId)
    .where('logEntryId', '=', logEntryId)
    .returning('id')
    .execute();
}
