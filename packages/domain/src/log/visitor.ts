import Joi from 'joi';
import { createNullableTextSchema } from '../api/field-schemas';
import { displayNameSchema } from '../members/member';
import type { SignatureStrokes } from './signature-strokes';

export const VISITOR_ROLES = [
  'supervisor',
  'client',
  'designer',
  'surveyor',
  'safetyCoordinator',
  'inspector',
] as const;

export type VisitorRole = (typeof VISITOR_ROLES)[number];

/** A person outside the company who writes an entry on a manager's phone. */
export interface Visitor {
  name: string;
  role: VisitorRole;
  /** The visitor's employer, authority or authorisation number. */
  organization: string | null;
  strokes: SignatureStrokes;
}

export const visitorFieldSchemas = {
  name: displayNameSchema,
  role: Joi.string().valid(...VISITOR_ROLES),
  organization: createNullableTextSchema(120),
};
