import { ApiError, type Instant, type Project, type ProjectFields, type ProjectKey } from '@logbook/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { matchAny } from '../../database/match-any';
import type { Database, Tables } from '../../database/tables';

const memberUidsExpression = sql<string[]>`array(
  select uid from project_members where project_id = projects.id and removed_at is null order by uid
)`;

/** Includes deleted projects. */
function selectProjects(database: Database, companyId: string): SelectQueryBuilder<Tables, 'projects', Project> {
  return database
    .selectFrom('projects')
    .select(['id', 'companyId', 'name', 'client', 'address', 'lat', 'lng', 'radiusM', 'startDate'])
    .select(['status', 'closedAt', memberUidsExpression.as('memberUids')])
    .where('companyId', '=', companyId);
}

/** Returns the projects of `companyId` that are not deleted; with `ids`, only those. */
export function listProjects(database: Database, companyId: string, ids?: string[]): Promise<Project[]> {
  const query = selectProjects(database, companyId).where('deletedAt', 'is', null).orderBy('id');
  return (ids ? query.where('id', '=', matchAny(ids)) : query).execute();
}

/** Throws `not_found` also for a deleted project and for a project of another company. */
export async function getProject(database: Database, companyId: string, id: string): Promise<Project> {
  const [project] = await listProjects(database, companyId, [id]);
  if (!project) throw new ApiError('not_found', `project ${id} does not exist`);
  return project;
}

/** For shifts, which outlive their project. */
export function getProjectIncludingDeleted(database: Database, companyId: string, id: string): Promise<Project> {
  return selectProjects(database, companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `project ${id} does not exist`));
}

export async function insertProject(database: Database, project: ProjectKey & ProjectFields): Promise<void> {
  await database
    .insertInto('projects')
    .values({ ...project, status: 'active' })
    .execute();
}

export async function updateProjectFields(
  database: Database,
  { companyId, id }: ProjectKey,
  fields: Partial<Omit<Tables['projects'], keyof ProjectKey>>,
): Promise<void> {
  if (Object.keys(fields).length === 0) return;
  await database.updateTable('projects').set(fields).where('companyId', '=', companyId).where('id', '=', id).execute();
}

/** Returns when `uid` was removed from the project, or `undefined` if they are or never were its member. */
export async function findRemovalTime(
  database: Database,
  projectId: string,
  uid: string,
): Promise<Instant | undefined> {
  const row = await database
    .selectFrom('projectMembers')
    .select('removedAt')
    .where('projectId', '=', projectId)
    .where('uid', '=', uid)
    .executeTakeFirst();
  return row?.removedAt ?? undefined;
}
