import type { LocalStore, LocalWrite } from '../../../database/local-store';
import type { Database } from '../../../database/tables';
import type { LogDraft } from './log-draft';

/** Lists all drafts, oldest first. */
export async function listDrafts(database: Database): Promise<LogDraft[]> {
  const rows = await database.selectFrom('logDrafts').select('data').execute();
  const drafts = rows.map((row) => JSON.parse(row.data) as LogDraft);
  return drafts.sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
}

export async function findDraft(database: Database, draftId: string): Promise<LogDraft | undefined> {
  const row = await database.selectFrom('logDrafts').select('data').where('id', '=', draftId).executeTakeFirst();
  return row && (JSON.parse(row.data) as LogDraft);
}

export async function upsertDraft({ transaction, changedTopics }: LocalWrite, draft: LogDraft): Promise<void> {
  await transaction
    .replaceInto('logDrafts')
    .values({ id: draft.id, data: JSON.stringify(draft) })
    .execute();
  // A draft that is being recorded changes with every word, and no query shows it.
  if (draft.status !== 'recording') changedTopics.add('logDraft');
}

export async function deleteDraft({ transaction, changedTopics }: LocalWrite, draftId: string): Promise<void> {
  await transaction.deleteFrom('logDrafts').where('id', '=', draftId).execute();
  changedTopics.add('logDraft');
}

/** Merges the result of `getChanges` into the stored draft. Does nothing after the draft is confirmed or discarded. */
export function updateDraft(
  store: LocalStore,
  draftId: string,
  getChanges: (draft: LogDraft) => Partial<LogDraft>,
): Promise<void> {
  return store.runWrite(async (write) => {
    const draft = await findDraft(write.transaction, draftId);
    if (draft) await upsertDraft(write, { ...draft, ...getChanges(draft) });
  });
}
