import { createOpenTask, type Task, type TaskFields, type TaskKey, type TaskStatus } from '@logbook/domain';
import type { MemberRuntime } from '../../sync/member-runtime';
import { pickChangedFields } from '../../sync/pick-changed-fields';
import { getProjectRecordKey } from '../../sync/rebuild-record';
import { savePhotoDraft } from '../photos/drafts/photo-draft-actions';

/** `fields.photoId` is the id of a photo draft, or `null`. */
export async function createTask(runtime: MemberRuntime, projectId: string, fields: TaskFields): Promise<Task> {
  const input = { ...fields, projectId, id: runtime.services.createId() };
  const task = createOpenTask(input, runtime.uid, runtime.services.clock.getNow());
  await runtime.runAction(async (write) => {
    if (input.photoId) await savePhotoDraft(runtime, write, input.photoId);
    await write.enqueueCommand({
      name: 'createTask',
      input,
      patches: [{ ...getProjectRecordKey('task', task), operation: 'create', data: task }],
    });
  });
  return task;
}

/** Sends only the differences from `original`, the version that the editor opened with. */
export async function updateTask(runtime: MemberRuntime, original: Task, fields: TaskFields): Promise<void> {
  const changes = pickChangedFields<TaskFields>(original, fields);
  if (Object.keys(changes).length === 0) return;

  await runtime.runAction(async (write) => {
    if (changes.photoId) await savePhotoDraft(runtime, write, changes.photoId);
    await write.enqueueCommand({
      name: 'updateTask',
      input: { projectId: original.projectId, id: original.id, ...changes },
      patches: [{ ...getProjectRecordKey('task', original), operation: 'update', data: changes }],
    });
  });
}

function enqueueStatus(runtime: MemberRuntime, task: Task, { isUndo }: { isUndo: boolean }): Promise<void> {
  const { projectId, id, status, doneAt, doneBy } = task;
  return runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'changeTaskStatus',
      input: { projectId, id, status, isUndo },
      patches: [{ ...getProjectRecordKey('task', task), operation: 'update', data: { status, doneAt, doneBy } }],
    }),
  );
}

export function changeTaskStatus(runtime: MemberRuntime, task: Task, status: TaskStatus): Promise<void> {
  const completion =
    status === 'done'
      ? { doneAt: runtime.services.clock.getNow(), doneBy: runtime.uid }
      : { doneAt: null, doneBy: null };
  return enqueueStatus(runtime, { ...task, status, ...completion }, { isUndo: false });
}

/** Undoes `changeTaskStatus`. `previousTask` is the version from before that change. */
export function restoreTaskStatus(runtime: MemberRuntime, previousTask: Task): Promise<void> {
  return enqueueStatus(runtime, previousTask, { isUndo: true });
}

export function deleteTask(runtime: MemberRuntime, task: TaskKey): Promise<void> {
  return runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'deleteTask',
      input: { projectId: task.projectId, id: task.id },
      patches: [{ ...getProjectRecordKey('task', task), operation: 'delete', data: null }],
    }),
  );
}
