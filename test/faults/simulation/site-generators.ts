import {
  canChangePhoto,
  type chatCommands,
  type Photo,
  type photoCommands,
  type PhotoKind,
  TASK_STATUSES,
  type taskCommands,
  type TaskFields,
} from '@logbook/domain';
import { sendMessage } from '../../../apps/mobile/src/features/chat/chat-actions';
import { updateLogEntry } from '../../../apps/mobile/src/features/log/entry/entry-actions';
import { capturePhotos } from '../../../apps/mobile/src/features/photos/drafts/capture-photos';
import { savePhotoDrafts } from '../../../apps/mobile/src/features/photos/drafts/photo-draft-actions';
import { deletePhoto, updatePhoto } from '../../../apps/mobile/src/features/photos/photo-actions';
import {
  changeTaskStatus,
  createTask,
  deleteTask,
  restoreTaskStatus,
  updateTask,
} from '../../../apps/mobile/src/features/tasks/task-actions';
import { createArrow } from '../../../apps/server/test/support/test-photos';
import type { ActionContext, ActionGenerators } from './action-context';

/** Returns the id of a new photo draft for one call in four, and otherwise `null`. */
async function pickAttachment(
  { runtime, random }: ActionContext,
  projectId: string,
  kind: PhotoKind,
): Promise<string | null> {
  const [photoId] = random.pickBoolean(25) ? await capturePhotos(runtime, { projectId, kind }, 'camera') : [];
  return photoId ?? null;
}

async function pickTaskFields(context: ActionContext, projectId: string): Promise<TaskFields> {
  const { random, phoneUids, today } = context;
  return {
    title: random.createText('Debnenie'),
    description: null,
    assigneeUid: random.pickItem([...phoneUids, null]),
    dueDate: random.pickItem([today, null]),
    photoId: await pickAttachment(context, projectId, 'task'),
  };
}

async function pickEditablePhoto(context: ActionContext): Promise<Photo> {
  const photos = await context.listNewestRecords('photo', { kind: 'site' });
  return context.random.pickItem(photos.filter((photo) => !photo.isSigned && canChangePhoto(context.member, photo)));
}

export const siteGenerators: ActionGenerators<typeof photoCommands & typeof taskCommands & typeof chatCommands> = {
  async createPhoto(context) {
    const { id: projectId } = await context.pickActiveProject();
    await savePhotoDrafts(context.runtime, await capturePhotos(context.runtime, { projectId, kind: 'site' }, 'camera'));
  },
  async updatePhoto(context) {
    const { runtime, random } = context;
    const edits = [{ caption: random.createText('Výstuž') }, { shapes: [createArrow([random.pickInteger(700), 600])] }];
    await updatePhoto(runtime, await pickEditablePhoto(context), random.pickItem(edits));
  },
  deletePhoto: async (context) => deletePhoto(context.runtime, (await pickEditablePhoto(context)).id),
  async linkPhotos(context) {
    const { id, projectId, day } = await context.pickRecord('logEntry');
    const photoIds = await capturePhotos(context.runtime, { projectId, kind: 'site', day }, 'camera');
    await savePhotoDrafts(context.runtime, photoIds);
    await updateLogEntry(context.runtime, id, { photoIds });
  },
  async createTask(context) {
    const { id: projectId } = await context.pickActiveProject();
    await createTask(context.runtime, projectId, await pickTaskFields(context, projectId));
  },
  async updateTask(context) {
    const task = await context.pickRecord('task');
    await updateTask(context.runtime, task, await pickTaskFields(context, task.projectId));
  },
  async changeTaskStatus(context) {
    const { runtime, random } = context;
    const task = await context.pickRecord('task');
    await changeTaskStatus(runtime, task, random.pickItem(TASK_STATUSES));
    if (random.pickBoolean(20)) await restoreTaskStatus(runtime, task);
  },
  deleteTask: async (context) => deleteTask(context.runtime, await context.pickRecord('task')),
  async sendMessage(context) {
    const { id: projectId } = await context.pickActiveProject();
    const photoId = await pickAttachment(context, projectId, 'message');
    await sendMessage(context.runtime, { projectId, text: context.random.createText('Správa'), photoId });
  },
};
