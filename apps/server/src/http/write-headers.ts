import {
  type Clock,
  IDEMPOTENCY_KEY_HEADER,
  idSchema,
  instantSchema,
  parseInput,
  RECORDED_AT_HEADER,
  SENT_AT_HEADER,
} from '@logbook/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type Joi from 'joi';
import type { CompanyWrite } from '../database/run-company-write';

declare module 'fastify' {
  interface FastifyRequest {
    /** When the headers arrived, so that the transfer time of a large body does not count as clock skew. */
    receivedAt: string;
  }
}

export function registerReceiptTime(app: FastifyInstance, clock: Clock): void {
  app.decorateRequest('receivedAt', '');
  app.addHook('onRequest', (request, _reply, done) => {
    request.receivedAt = clock.getNow();
    done();
  });
}

function parseHeader(request: FastifyRequest, name: string, schema: Joi.StringSchema): string | undefined {
  const value = request.headers[name];
  return value === undefined ? undefined : parseInput(schema.label(name), value);
}

/** Reads the three optional headers of a write. */
export function parseWriteHeaders(request: FastifyRequest): Pick<CompanyWrite, 'idempotencyKey' | 'timing'> {
  const { receivedAt } = request;
  const recordedAt = parseHeader(request, RECORDED_AT_HEADER, instantSchema) ?? receivedAt;
  const sentAt = parseHeader(request, SENT_AT_HEADER, instantSchema) ?? receivedAt;
  return {
    idempotencyKey: parseHeader(request, IDEMPOTENCY_KEY_HEADER, idSchema),
    timing: { receivedAt, recordedAt, clockSkewMs: Date.parse(sentAt) - Date.parse(receivedAt) },
  };
}
