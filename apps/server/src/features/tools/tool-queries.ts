import { ApiError, type ProjectKey, type Tool, type ToolKey, type ToolMove } from '@logbook/domain';
import { matchAny } from '../../database/match-any';
import type { Database } from '../../database/tables';

export function listToolsByIds(database: Database, companyId: string, ids: string[]): Promise<Tool[]> {
  return database
    .selectFrom('tools')
    .select(['id', 'companyId', 'name', 'serial', 'rented', 'rentalEnd'])
    .select(['holderUid', 'projectId', 'status', 'archived', 'moveCount'])
    .where('companyId', '=', companyId)
    .where('id', '=', matchAny(ids))
    .execute();
}

/** Throws `not_found` also for a tool of another company. */
export async function getTool(database: Database, companyId: string, id: string): Promise<Tool> {
  const [tool] = await listToolsByIds(database, companyId, [id]);
  if (!tool) throw new ApiError('not_found', `tool ${id} does not exist`);
  return tool;
}

export async function insertTool(database: Database, tool: Tool): Promise<void> {
  await database.insertInto('tools').values(tool).execute();
}

export async function updateToolFields(
  database: Database,
  { companyId, id }: ToolKey,
  fields: Partial<Omit<Tool, keyof ToolKey>>,
): Promise<void> {
  await database.updateTable('tools').set(fields).where('companyId', '=', companyId).where('id', '=', id).execute();
}

/** Sets `projectId` to `null` on every tool of `project`, and returns their keys. */
export function clearToolProject(database: Database, project: ProjectKey): Promise<ToolKey[]> {
  return database
    .updateTable('tools')
    .set({ projectId: null })
    .where('companyId', '=', project.companyId)
    .where('projectId', '=', project.id)
    .returning(['companyId', 'id'])
    .execute();
}

export function listToolMovesByIds(database: Database, companyId: string, ids: string[]): Promise<ToolMove[]> {
  return database
    .selectFrom('toolMoves')
    .select(['id', 'toolId', 'sequence', 'kind', 'fromUid', 'toUid', 'byUid', 'at'])
    .where('companyId', '=', companyId)
    .where('id', '=', matchAny(ids))
    .execute();
}

export async function insertToolMove(database: Database, companyId: string, move: ToolMove): Promise<void> {
  await database
    .insertInto('toolMoves')
    .values({ ...move, companyId })
    .execute();
}
