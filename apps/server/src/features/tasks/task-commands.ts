import {
  ApiError,
  canChangeTaskStatus,
  createOpenTask,
  type Task,
  type taskCommands,
  type TaskInput,
  type TaskKey,
  type TaskStatusInput,
  type TaskUpdateInput,
} from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import type { WriteContext } from '../../database/write-context';
import { assertNoForeignIds } from '../../errors/assert-no-foreign-ids';
import { getMember } from '../members/member-queries';
import { assertAttachmentExists } from '../photos/assert-attachment-exists';
import { changePhoto } from '../photos/change-photo';
import { findPhoto } from '../photos/photo-queries';
import { getWritableProject } from '../projects/get-writable-project';
import { createProjectContentChange } from '../projects/project-records';
import { deleteTaskRow, insertTask, listTaskRows, updateTaskRow } from './task-queries';

async function findWritableTask(context: WriteContext, { projectId, id }: TaskKey): Promise<Task | undefined> {
  const { companyId } = await getWritableProject(context, projectId);
  const tasks = await listTaskRows(context.database, companyId, [id]);
  return tasks.find((task) => task.projectId === projectId);
}

async function getWritableTask(context: WriteContext, key: TaskKey): Promise<Task> {
  const task = await findWritableTask(context, key);
  if (!task) throw new ApiError('not_found', `task ${key.id} does not exist`);
  return task;
}

/** Accepts a member who has left the project, because the task may have been assigned offline before that. */
async function assertAssigneeExists(
  { database, caller }: WriteContext,
  { assigneeUid }: TaskUpdateInput,
): Promise<void> {
  if (assigneeUid) await getMember(database, caller.companyId, assigneeUid);
}

async function deleteTaskPhoto(context: WriteContext, { projectId, photoId }: Task): Promise<void> {
  if (photoId === null) return;
  const photo = await findPhoto(context.database, { companyId: context.caller.companyId, projectId, id: photoId });
  if (photo) await changePhoto(context, photo, { deletedAt: context.receivedAt });
}

function queueAssignmentAlert(context: WriteContext, { projectId, id, title, assigneeUid }: TaskInput): void {
  if (assigneeUid === null) return;
  context.queueAlert({
    target: { kind: 'task', projectId, taskId: id },
    senderUid: context.caller.uid,
    recipientUid: assigneeUid,
    text: title,
  });
}

async function createTask(context: WriteContext, input: TaskInput): Promise<void> {
  const { database, caller, recordedAt } = context;
  await getWritableProject(context, input.projectId);
  await assertAssigneeExists(context, input);
  await assertAttachmentExists(context, 'task', input);

  await insertTask(database, caller.companyId, createOpenTask(input, caller.uid, recordedAt));
  context.recordChange(createProjectContentChange('task', input));
  queueAssignmentAlert(context, input);
}

async function updateTask(context: WriteContext, input: TaskUpdateInput): Promise<void> {
  const task = await getWritableTask(context, input);
  await assertAssigneeExists(context, input);
  await assertAttachmentExists(context, 'task', input);

  await updateTaskRow(context.database, context.caller.companyId, input);
  const updatedTask = { ...task, ...input };
  if (updatedTask.photoId !== task.photoId) await deleteTaskPhoto(context, task);
  if (updatedTask.assigneeUid !== task.assigneeUid && task.status !== 'done')
    queueAssignmentAlert(context, updatedTask);
  context.recordChange(createProjectContentChange('task', task));
}

async function changeTaskStatus(context: WriteContext, { status, isUndo, ...key }: TaskStatusInput): Promise<void> {
  const { database, caller, recordedAt, receivedAt } = context;
  const task = await getWritableTask(context, key);
  if (!canChangeTaskStatus(caller, task)) {
    throw new ApiError('forbidden', `task ${task.id} is not assigned to member ${caller.uid}`);
  }

  // Two offline phones can finish the same task; the first completion to commit stays.
  const hasCompletion = task.status === 'done' || (isUndo === true && task.doneAt !== null);
  const completion = { doneAt: recordedAt < receivedAt ? recordedAt : receivedAt, doneBy: caller.uid };
  const changes = status === 'done' && !hasCompletion ? { status, ...completion } : { status };
  await updateTaskRow(database, caller.companyId, { id: task.id, ...changes });
  context.recordChange(createProjectContentChange('task', task));
}

/** Succeeds for a task that is already deleted, because two offline phones can delete the same one. */
async function deleteTask(context: WriteContext, key: TaskKey): Promise<void> {
  const task = await findWritableTask(context, key);
  if (!task) return assertNoForeignIds(context, 'tasks', [key.id]);

  await deleteTaskRow(context.database, context.caller.companyId, task.id);
  await deleteTaskPhoto(context, task);
  context.recordChange(createProjectContentChange('task', task));
}

export const taskCommandHandlers: CommandHandlers<typeof taskCommands> = {
  createTask,
  updateTask,
  changeTaskStatus,
  deleteTask,
};
