import type { PhotoInput } from '@logbook/domain';
import type { LocalStore, LocalWrite } from '../../../database/local-store';
import type { PhotoTarget } from '../../../database/local-values';
import type { Database } from '../../../database/tables';

/** A picked photo before it is saved. It exists only on this phone, and its id becomes the photo's. */
export interface PhotoDraft extends PhotoInput, PhotoTarget {
  filePath: string;
}

/** Lists all drafts in the order in which they were picked. */
export async function listPhotoDrafts(database: Database): Promise<PhotoDraft[]> {
  const rows = await database.selectFrom('photoDrafts').select('data').orderBy('position').execute();
  return rows.map((row) => JSON.parse(row.data) as PhotoDraft);
}

export async function insertPhotoDraft({ transaction, changedTopics }: LocalWrite, draft: PhotoDraft): Promise<void> {
  await transaction
    .insertInto('photoDrafts')
    .values({ id: draft.id, data: JSON.stringify(draft) })
    .execute();
  changedTopics.add('photoDraft');
}

/** Merges `changes` into the stored draft. Does nothing after the draft is saved or discarded. */
export function updatePhotoDraft(store: LocalStore, id: string, changes: Partial<PhotoDraft>): Promise<void> {
  return store.runWrite(async ({ transaction, changedTopics }) => {
    const row = await transaction.selectFrom('photoDrafts').select('data').where('id', '=', id).executeTakeFirst();
    if (!row) return;
    const data = JSON.stringify({ ...(JSON.parse(row.data) as PhotoDraft), ...changes });
    await transaction.updateTable('photoDrafts').set({ data }).where('id', '=', id).execute();
    changedTopics.add('photoDraft');
  });
}

/** Returns the deleted draft, or `undefined` when it was already gone. */
export async function deletePhotoDraft(write: LocalWrite, id: string): Promise<PhotoDraft | undefined> {
  const row = await write.transaction
    .deleteFrom('photoDrafts')
    .where('id', '=', id)
    .returning('data')
    .executeTakeFirst();
  write.changedTopics.add('photoDraft');
  return row && (JSON.parse(row.data) as PhotoDraft);
}
