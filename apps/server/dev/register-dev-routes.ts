import { parseInput } from '@logbook/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { FakePushSender } from './fake-push-sender';
import type { Faults } from './faults';
import type { Mailbox } from './start-mailbox';

const faultsSchema = Joi.object<Partial<Faults>, true>({
  isFormatterFailing: Joi.boolean().optional(),
  isWeatherFailing: Joi.boolean().optional(),
});

export function registerDevRoutes(
  app: FastifyInstance,
  mailbox: Mailbox,
  faults: Faults,
  pushSender: FakePushSender,
): void {
  app.get('/dev/mailbox', () => Promise.resolve({ messages: mailbox.messages }));
  app.delete<{ Params: { token: string } }>('/dev/pushes/:token', (request) =>
    Promise.resolve({ messages: pushSender.dequeueMessages(request.params.token) }),
  );
  app.get('/dev/faults', () => Promise.resolve(faults));
  app.put('/dev/faults', (request) => Promise.resolve(Object.assign(faults, parseInput(faultsSchema, request.body))));
}
