import { getProjectScopeId, type Message } from '@logbook/domain';
import { readEntities, selectRecords } from '../../database/record-queries';
import { getMessageSortKey } from '../../database/sort-keys';
import type { Database } from '../../database/tables';
import { listOutboxEntries, type OutboxEntry } from '../../sync/outbox';

export type MessageEntry = Extract<OutboxEntry, { name: 'sendMessage' }>;

export interface MessagePage {
  /** The chat's outbox entries in sending order. Only the first page has them. */
  outboxEntries: MessageEntry[];
  /** Newest first. */
  messages: Message[];
  /** The `beforeSequence` of the next older page. */
  nextCursor: number | undefined;
}

const PAGE_SIZE = 50;

async function listMessageEntries(database: Database, projectId: string): Promise<MessageEntry[]> {
  const entries = await listOutboxEntries(database, ['pending', 'accepted', 'rejected']);
  return entries.filter((entry) => entry.name === 'sendMessage').filter(({ input }) => input.projectId === projectId);
}

/** Reads the messages before `beforeSequence`, or the newest for `null`. The cost does not depend on the chat's size. */
export async function getMessagePage(
  database: Database,
  projectId: string,
  beforeSequence: number | null,
): Promise<MessagePage> {
  // A sync stores a message before it deletes the entry, so reading in this order never misses both.
  const outboxEntries = beforeSequence === null ? await listMessageEntries(database, projectId) : [];

  let query = selectRecords(database, 'message', { scopeId: getProjectScopeId(projectId) });
  if (beforeSequence !== null) query = query.where('sortKey', '<', getMessageSortKey(beforeSequence));
  const messages = await readEntities<Message>(query.orderBy('sortKey', 'desc').limit(PAGE_SIZE));
  return { outboxEntries, messages, nextCursor: messages[PAGE_SIZE - 1]?.sequence };
}
