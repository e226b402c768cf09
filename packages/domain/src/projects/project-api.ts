import Joi from 'joi';
import { defineCommand } from '../api/endpoint';
import { createNullableTextSchema, createTextSchema, daySchema, idSchema } from '../api/field-schemas';
import { coordinateSchemas, MAX_RADIUS_M, MIN_RADIUS_M } from './geofence';
import type { ProjectFields } from './project';
import { type ProjectDetailFields, projectDetailSchemas } from './project-details';

export interface ProjectKey {
  companyId: string;
  id: string;
}

export interface ProjectInput extends ProjectKey, ProjectFields {
  memberUids: string[];
}

/** Holds only what the user changed, so that concurrent edits of different fields or members all survive. */
export interface ProjectUpdateInput extends ProjectKey, Partial<ProjectFields> {
  addedMemberUids?: string[];
  removedMemberUids?: string[];
}

/** Holds only the changed fields. */
export type ProjectDetailsInput = ProjectKey & Partial<ProjectDetailFields>;

export const MAX_ADDRESS_LENGTH = 200;

export const projectFieldSchemas = {
  name: createTextSchema(120),
  client: createNullableTextSchema(120),
  address: createTextSchema(MAX_ADDRESS_LENGTH).allow(''),
  ...coordinateSchemas,
  radiusM: Joi.number().integer().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  startDate: daySchema,
};

const PROJECT_PATH = '/projects/:companyId/:id';
const projectKeySchemas = { companyId: idSchema, id: idSchema };
const projectKeySchema = Joi.object<ProjectKey, true>(projectKeySchemas);
const memberUidsSchema = Joi.array().items(idSchema.optional()).max(1000).unique();

export const projectCommands = {
  createProject: defineCommand<ProjectInput>({
    method: 'PUT',
    path: PROJECT_PATH,
    summary: 'Create a project.',
    access: 'manager',
    inputSchema: Joi.object<ProjectInput, true>({
      ...projectKeySchemas,
      ...projectFieldSchemas,
      memberUids: memberUidsSchema,
    }),
  }),

  updateProject: defineCommand<ProjectUpdateInput>({
    method: 'PATCH',
    path: PROJECT_PATH,
    summary: 'Change fields or members of a project.',
    access: 'manager',
    inputSchema: Joi.object<ProjectUpdateInput, true>({
      ...projectKeySchemas,
      ...projectFieldSchemas,
      addedMemberUids: memberUidsSchema.optional(),
      removedMemberUids: memberUidsSchema.optional(),
    }).fork(Object.keys(projectFieldSchemas), (schema) => schema.optional()),
  }),
  updateProjectDetails: defineCommand<ProjectDetailsInput>({
    method: 'PATCH',
    path: `${PROJECT_PATH}/details`,
    summary: "Change the optional details that the log report's title page prints.",
    access: 'manager',
    inputSchema: Joi.object<ProjectDetailsInput, true>({ ...projectKeySchemas, ...projectDetailSchemas }),
  }),

  closeProject: defineCommand<ProjectKey>({
    method: 'POST',
    path: `${PROJECT_PATH}/close`,
    summary: 'Close a project, which makes it read-only.',
    access: 'manager',
    inputSchema: projectKeySchema,
  }),
  reopenProject: defineCommand<ProjectKey>({
    method: 'POST',
    path: `${PROJECT_PATH}/reopen`,
    summary: 'Make a closed project active again.',
    access: 'manager',
    inputSchema: projectKeySchema,
  }),
  deleteProject: defineCommand<ProjectKey>({
    method: 'DELETE',
    path: PROJECT_PATH,
    summary: 'Delete a closed project. Its shifts stay.',
    access: 'manager',
    inputSchema: projectKeySchema,
  }),
};
