import { addMinutes, getProjectScopeId, type Instant, type Message } from '@logbook/domain';
import { sql } from 'kysely';
import type { LocalWrite } from '../../database/local-store';
import { getMessageSortKey } from '../../database/sort-keys';
import type { Database } from '../../database/tables';

export interface UnreadChat {
  /** At most `MAX_UNREAD_COUNT`. */
  unreadCount: number;
  newestMessage: Message;
}

/** Bounds the rows that a count reads. A badge shows it as "99+". */
const MAX_UNREAD_COUNT = 100;

/** When a project reaches the phone, only this much of its history counts as unread. */
const UNREAD_HISTORY_MIN = 24 * 60;

/** Adds a row for each project that has none. */
export async function insertMissingChats({ transaction, changedTopics }: LocalWrite, now: Instant): Promise<void> {
  await sql`
    INSERT OR IGNORE INTO chats (scope_id, unread_since)
    SELECT scope_id, ${addMinutes(now, -UNREAD_HISTORY_MIN)} FROM records WHERE type = 'project'
  `.execute(transaction);
  changedTopics.add('chat');
}

export async function updateReadSequence(write: LocalWrite, projectId: string, sequence: number): Promise<void> {
  await write.transaction
    .updateTable('chats')
    .set({ readSortKey: getMessageSortKey(sequence) })
    .where('scopeId', '=', getProjectScopeId(projectId))
    .execute();
  write.changedTopics.add('chat');
}

/** Announces no change, because the composer reads the draft only when it mounts. */
export async function updateDraftText(
  { transaction }: LocalWrite,
  projectId: string,
  draftText: string,
): Promise<void> {
  await transaction
    .updateTable('chats')
    .set({ draftText })
    .where('scopeId', '=', getProjectScopeId(projectId))
    .execute();
}

export async function getDraftText(database: Database, projectId: string): Promise<string> {
  const query = database.selectFrom('chats').select('draftText').where('scopeId', '=', getProjectScopeId(projectId));
  return (await query.executeTakeFirst())?.draftText ?? '';
}

/** Lists the chats with messages that member `uid` has neither read nor written, the most recent first. */
export async function listUnreadChats(database: Database, uid: string): Promise<UnreadChat[]> {
  // This subquery reads only the index `messages_for_unread_counts`.
  const unreadMessages = sql`(
    SELECT record_rowid, sort_key FROM (
      SELECT rowid AS record_rowid, sort_key, data ->> 'sentAt' AS sent_at, data ->> 'uid' AS uid
      FROM records INDEXED BY messages_for_unread_counts
      WHERE type = 'message' AND scope_id = chats.scope_id AND sort_key > chats.read_sort_key
      ORDER BY sort_key DESC LIMIT ${sql.lit(MAX_UNREAD_COUNT)}
    ) WHERE sent_at > chats.unread_since AND uid != ${uid}
  )`;
  const { rows } = await sql<{ unreadCount: number; data: string }>`
    SELECT (SELECT count(*) FROM ${unreadMessages}) AS unread_count, newest.data
    FROM chats JOIN records AS newest
      ON newest.rowid = (SELECT record_rowid FROM ${unreadMessages} ORDER BY sort_key DESC LIMIT 1)
    ORDER BY newest.data ->> 'sentAt' DESC
  `.execute(database);
  return rows.map(({ unreadCount, data }) => ({ unreadCount, newestMessage: JSON.parse(data) as Message }));
}
