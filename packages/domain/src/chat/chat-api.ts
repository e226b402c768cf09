import Joi from 'joi';
import { defineCommand } from '../api/endpoint';
import { createTextSchema, idSchema } from '../api/field-schemas';
import { MAX_MESSAGE_LENGTH, type MessageInput } from './message';

export const chatCommands = {
  sendMessage: defineCommand<MessageInput>({
    method: 'PUT',
    path: '/messages/:projectId/:id',
    summary: "Append a message to a project's chat. It needs text, a photo of the kind `message`, or both.",
    access: 'worker',
    inputSchema: Joi.object<MessageInput, true>({
      projectId: idSchema,
      id: idSchema,
      text: createTextSchema(MAX_MESSAGE_LENGTH).when('photoId', { not: null, then: Joi.allow('') }),
      photoId: idSchema.allow(null),
    }),
  }),
};
