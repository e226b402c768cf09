import Joi from 'joi';
import { idSchema } from '../api/field-schemas';

/** What a tap on an alert opens. It is the data of the push message, so every value is a string. */
export type AlertTarget = { kind: 'chat'; projectId: string } | { kind: 'task'; projectId: string; taskId: string };

const alertTargetSchema = Joi.object<AlertTarget>({
  kind: Joi.string().valid('chat', 'task'),
  projectId: idSchema,
  taskId: idSchema.when('kind', { is: 'chat', then: Joi.forbidden() }),
});

/** Returns `undefined` when `data` belongs to another kind of notification. */
export function parseAlertTarget(data: unknown): AlertTarget | undefined {
  const result = alertTargetSchema.validate(data, { presence: 'required', stripUnknown: true });
  return result.error ? undefined : result.value;
}

/** Returns the id that all alerts of `target` share. */
export function getAlertThreadId(target: AlertTarget): string {
  return target.kind === 'task' ? `task-${target.taskId}` : `chat-${target.projectId}`;
}
