import { type Coordinates, type Day, DEFAULT_RADIUS_M, type Project, projectFieldSchemas } from '@logbook/domain';
import Joi from 'joi';
import type { ProjectValues } from '../project-actions';

export interface ProjectFormValues extends Omit<ProjectValues, 'lat' | 'lng'> {
  /** `null`, which the schema rejects, until the user has placed the pin. */
  pin: Coordinates | null;
}

const { lat, lng, ...otherFieldSchemas } = projectFieldSchemas;

export const projectFormSchema = Joi.object<ProjectFormValues, true>({
  ...otherFieldSchemas,
  pin: Joi.object({ lat, lng }),
  memberUids: Joi.array(),
});

export function createEmptyFormValues(today: Day): ProjectFormValues {
  return { name: '', client: '', address: '', pin: null, radiusM: DEFAULT_RADIUS_M, startDate: today, memberUids: [] };
}

export function getFormValues(project: Project): ProjectFormValues {
  const { name, client, address, radiusM, startDate, memberUids } = project;
  return {
    name,
    client: client ?? '',
    address,
    pin: { lat: project.lat, lng: project.lng },
    radiusM,
    startDate,
    memberUids,
  };
}
