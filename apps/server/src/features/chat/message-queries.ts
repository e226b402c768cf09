import { getOriginalUrl, type Message } from '@logbook/domain';
import { sql } from 'kysely';
import { matchAny } from '../../database/match-any';
import type { Database, Tables } from '../../database/tables';

export async function listMessagesByIds(database: Database, companyId: string, ids: string[]): Promise<Message[]> {
  const rows = await database
    .selectFrom('messages')
    .select(['id', 'projectId', 'sequence', 'uid', 'text', 'photoId', 'sentAt'])
    .where('companyId', '=', companyId)
    .where('id', '=', matchAny(ids))
    .execute();
  return rows.map((row) => ({
    ...row,
    photoUrl: row.photoId && getOriginalUrl({ companyId, projectId: row.projectId, id: row.photoId }),
  }));
}

/** Gives `message` the project's next sequence number. The caller must hold the company lock. */
export async function insertMessage(database: Database, message: Omit<Tables['messages'], 'sequence'>): Promise<void> {
  const sequence = sql<number>`(
    select coalesce(max(sequence), 0) + 1 from messages where project_id = ${message.projectId}
  )`;
  await database
    .insertInto('messages')
    .values({ ...message, sequence })
    .execute();
}
