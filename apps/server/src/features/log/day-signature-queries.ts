import type { DayRange, DaySignature, ProjectKey } from '@logbook/domain';
import type { SelectQueryBuilder } from 'kysely';
import { matchAny } from '../../database/match-any';
import type { Database, Tables } from '../../database/tables';
import type { WriteContext } from '../../database/write-context';

function selectSignatures(
  database: Database,
  companyId: string,
): SelectQueryBuilder<Tables, 'daySignatures', DaySignature> {
  return database
    .selectFrom('daySignatures')
    .select(['id', 'projectId', 'day', 'signerRole', 'signerName', 'createdBy', 'signedAt', 'receiptIndex'])
    .select(['strokes', 'revisionIds', 'photoIds', 'summary', 'refusedItemCount'])
    .where('companyId', '=', companyId);
}

export function listSignaturesByIds(database: Database, companyId: string, ids: string[]): Promise<DaySignature[]> {
  return selectSignatures(database, companyId).where('id', '=', matchAny(ids)).execute();
}

export function listProjectSignatures(
  database: Database,
  project: ProjectKey,
  range: DayRange,
): Promise<DaySignature[]> {
  return selectSignatures(database, project.companyId)
    .where('projectId', '=', project.id)
    .where((builder) => builder.between('day', range.from, range.to))
    .execute();
}

export async function hasSignedDays(database: Database, project: ProjectKey): Promise<boolean> {
  const query = selectSignatures(database, project.companyId).where('projectId', '=', project.id);
  return (await query.limit(1).executeTakeFirst()) !== undefined;
}

export async function insertSignature(context: WriteContext, signature: DaySignature): Promise<void> {
  const { database, caller, receivedAt } = context;
  await database
    .insertInto('daySignatures')
    .values({ ...signature, companyId: caller.companyId, strokes: JSON.stringify(signature.strokes), receivedAt })
    .execute();
}
