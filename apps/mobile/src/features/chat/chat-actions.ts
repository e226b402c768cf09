import type { MessageInput } from '@logbook/domain';
import type { MemberRuntime } from '../../sync/member-runtime';
import { listOutboxEntries, type OutboxEntry } from '../../sync/outbox';
import { discardOutboxEntry, retryOutboxEntry } from '../../sync/outbox-actions';
import { savePhotoDraft } from '../photos/drafts/photo-draft-actions';
import { deletePhoto } from '../photos/photo-actions';
import { updateDraftText, updateReadSequence } from './chat-table';

type MessageKey = Pick<MessageInput, 'id' | 'photoId'>;

/**
 * Replaces the composer's draft with a queued message. `content.photoId` is the id of a photo draft. The command has no
 * patch: the chat shows its outbox entry, which also stays visible after a rejection.
 */
export function sendMessage(runtime: MemberRuntime, content: Omit<MessageInput, 'id'>): Promise<void> {
  const input = { ...content, text: content.text.trim(), id: runtime.services.createId() };
  return runtime.runAction(async (write) => {
    if (input.photoId) await savePhotoDraft(runtime, write, input.photoId);
    await write.enqueueCommand({ name: 'sendMessage', input, patches: [] });
    await updateDraftText(write, input.projectId, '');
  });
}

export function storeDraftText({ store }: MemberRuntime, projectId: string, text: string): Promise<void> {
  return store.runWrite((write) => updateDraftText(write, projectId, text));
}

export function markChatRead({ store }: MemberRuntime, projectId: string, sequence: number): Promise<void> {
  return store.runWrite((write) => updateReadSequence(write, projectId, sequence));
}

/** Lists the unsent outbox entries of `message` and of its photo, in sending order. */
async function listUnsentEntries({ store }: MemberRuntime, message: MessageKey): Promise<OutboxEntry[]> {
  const entries = await listOutboxEntries(store.database, ['pending', 'rejected']);
  return entries.filter(
    ({ name, input }) =>
      (name === 'sendMessage' && input.id === message.id) || (name === 'createPhoto' && input.id === message.photoId),
  );
}

export async function retryMessage(runtime: MemberRuntime, message: MessageKey): Promise<void> {
  for (const entry of await listUnsentEntries(runtime, message)) await retryOutboxEntry(runtime, entry);
}

export async function discardMessage(runtime: MemberRuntime, message: MessageKey): Promise<void> {
  const entries = await listUnsentEntries(runtime, message);
  for (const entry of entries) await discardOutboxEntry(runtime, entry);

  const wasPhotoAccepted = !entries.some(({ name }) => name === 'createPhoto');
  if (message.photoId !== null && wasPhotoAccepted) await deletePhoto(runtime, message.photoId);
}
