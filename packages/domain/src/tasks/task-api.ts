import Joi from 'joi';
import { defineCommand } from '../api/endpoint';
import { createNullableTextSchema, createTextSchema, daySchema, idSchema } from '../api/field-schemas';
import { TASK_STATUSES, type TaskFields, type TaskKey, type TaskStatus } from './task';

export interface TaskInput extends TaskKey, TaskFields {}

/** Holds only what the user changed, so that concurrent edits of different fields all survive. */
export interface TaskUpdateInput extends TaskKey, Partial<TaskFields> {}

export interface TaskStatusInput extends TaskKey {
  status: TaskStatus;
  /** With the status `done`, restores the `doneAt` and `doneBy` that the task had before it was reopened. */
  isUndo?: boolean;
}

export const MAX_TASK_TITLE_LENGTH = 120;

export const taskFieldSchemas = {
  title: createTextSchema(MAX_TASK_TITLE_LENGTH),
  description: createNullableTextSchema(2000),
  assigneeUid: idSchema.allow(null),
  dueDate: daySchema.allow(null),
  photoId: idSchema.allow(null),
};

const TASK_PATH = '/tasks/:projectId/:id';
const taskKeySchemas = { projectId: idSchema, id: idSchema };

export const taskCommands = {
  createTask: defineCommand<TaskInput>({
    method: 'PUT',
    path: TASK_PATH,
    summary: 'Create an open task. `photoId` names a photo of the project with the kind `task`.',
    access: 'manager',
    inputSchema: Joi.object<TaskInput, true>({ ...taskKeySchemas, ...taskFieldSchemas }),
  }),
  updateTask: defineCommand<TaskUpdateInput>({
    method: 'PATCH',
    path: TASK_PATH,
    summary: 'Change fields of a task. A replaced photo is deleted.',
    access: 'manager',
    inputSchema: Joi.object<TaskUpdateInput, true>({ ...taskKeySchemas, ...taskFieldSchemas }).fork(
      Object.keys(taskFieldSchemas),
      (schema) => schema.optional(),
    ),
  }),
  changeTaskStatus: defineCommand<TaskStatusInput>({
    method: 'PUT',
    path: `${TASK_PATH}/status`,
    summary: 'Start, finish or reopen a task. A worker changes only a task that is assigned to them.',
    access: 'worker',
    inputSchema: Joi.object<TaskStatusInput, true>({
      ...taskKeySchemas,
      status: Joi.string().valid(...TASK_STATUSES),
      isUndo: Joi.boolean().optional(),
    }),
  }),
  deleteTask: defineCommand<TaskKey>({
    method: 'DELETE',
    path: TASK_PATH,
    summary: 'Delete a task with its photo.',
    access: 'manager',
    inputSchema: Joi.object<TaskKey, true>(taskKeySchemas),
  }),
};
