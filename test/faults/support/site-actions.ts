import type { Task } from '@logbook/domain';
import { sendMessage } from '../../../apps/mobile/src/features/chat/chat-actions';
import { capturePhotos } from '../../../apps/mobile/src/features/photos/drafts/capture-photos';
import { savePhotoDrafts } from '../../../apps/mobile/src/features/photos/drafts/photo-draft-actions';
import { createTask } from '../../../apps/mobile/src/features/tasks/task-actions';
import type { TestPhone } from '../../sync/support/test-phone';

export async function saveSitePhoto({ runtime }: TestPhone, projectId: string): Promise<void> {
  await savePhotoDrafts(runtime, await capturePhotos(runtime, { projectId, kind: 'site' }, 'camera'));
}

export function addTask({ runtime }: TestPhone, projectId: string, assigneeUid: string | null = null): Promise<Task> {
  return createTask(runtime, projectId, {
    title: 'Debnenie',
    description: null,
    assigneeUid,
    dueDate: null,
    photoId: null,
  });
}

export async function sendMessages({ runtime }: TestPhone, projectId: string, texts: string[]): Promise<void> {
  for (const text of texts) await sendMessage(runtime, { projectId, text, photoId: null });
}
