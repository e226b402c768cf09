import type Joi from 'joi';
import { createNullableTextSchema } from '../api/field-schemas';

/** In the order of the editor and of the log report's title page. */
export const PROJECT_DETAIL_NAMES = [
  'client',
  'contractor',
  'siteManager',
  'supervisor',
  'designer',
  'permit',
  'cadastralArea',
  'parcels',
] as const;

export type ProjectDetailName = (typeof PROJECT_DETAIL_NAMES)[number];

export type ProjectDetailFields = Record<ProjectDetailName, string | null>;

/** Optional free text for the title page. `id` is the id of the project. */
export interface ProjectDetails extends ProjectDetailFields {
  id: string;
}

function mapDetailNames<Value>(getValue: (name: ProjectDetailName) => Value): Record<ProjectDetailName, Value> {
  const entries = PROJECT_DETAIL_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<ProjectDetailName, Value>;
}

export const projectDetailSchemas: Record<ProjectDetailName, Joi.StringSchema> = mapDetailNames(() =>
  createNullableTextSchema(300).optional(),
);

/** Returns `null` for every field of a project that has no `details` yet. */
export function getProjectDetailFields(details: ProjectDetails | undefined): ProjectDetailFields {
  return mapDetailNames((name) => details?.[name] ?? null);
}

export function hasProjectDetails(fields: ProjectDetailFields): boolean {
  return PROJECT_DETAIL_NAMES.some((name) => fields[name] !== null);
}
