import { ENDPOINTS, getCompanyScopeId, type PasswordChangeInput, type ProfileChanges } from '@logbook/domain';
import { deleteAllRows } from '../../database/delete-all-rows';
import type { MemberRuntime } from '../../sync/member-runtime';
import type { RecordPatch } from '../../sync/rebuild-record';
import { listUploads } from '../../sync/uploads';
import type { SessionManager } from '../auth/session-manager';
import { listDrafts } from '../log/drafts/draft-table';
import { getAudioDirectory } from '../log/drafts/log-draft';
import { listPhotoDrafts } from '../photos/drafts/photo-draft-table';

/** The server reads every photo of the account before it answers. */
const DELETION_TIMEOUT_MS = 300_000;

export function updateProfile(runtime: MemberRuntime, changes: ProfileChanges): Promise<void> {
  const { displayName } = changes;
  const scopeId = getCompanyScopeId(runtime.companyId);
  const patch: RecordPatch = { type: 'member', id: runtime.uid, scopeId, operation: 'update', data: { displayName } };
  return runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({ name: 'updateProfile', input: changes, patches: displayName === undefined ? [] : [patch] }),
  );
}

export async function changePassword({ api }: MemberRuntime, input: PasswordChangeInput): Promise<void> {
  await api.fetchEndpoint(ENDPOINTS.changePassword, input);
}

/** Deletes the member's records, unsent work and drafts from the phone, with their files. */
async function eraseLocalData({ services, store, sync, uploads }: MemberRuntime): Promise<void> {
  await Promise.all([uploads.stop(), sync.stop()]);
  const paths = [
    ...(await listUploads(store.database)).map((upload) => upload.filePath),
    ...(await listPhotoDrafts(store.database)).map((draft) => draft.filePath),
    ...(await listDrafts(store.database)).map((draft) => getAudioDirectory(draft.id)),
  ];
  for (const path of paths) await services.files.deletePath(path);
  await store.runWrite(({ transaction }) => deleteAllRows(transaction));
}

export function deleteAccount(
  sessionManager: SessionManager,
  runtime: MemberRuntime | null,
  password: string,
): Promise<void> {
  return sessionManager.runAccountDeletion(async () => {
    const api = sessionManager.createClient();
    await api.fetchEndpoint(ENDPOINTS.deleteAccount, { password }, { timeoutMs: DELETION_TIMEOUT_MS });
    if (runtime) await eraseLocalData(runtime);
  });
}
