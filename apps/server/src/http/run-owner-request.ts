import type { EmptyObject } from '@logbook/domain';
import type { FastifyRequest } from 'fastify';
import { runCompanyWrite } from '../database/run-company-write';
import type { WriteStep } from '../database/write-context';
import type { Services } from '../services';
import { getCaller } from './authentication';
import { parseWriteHeaders } from './write-headers';

/** Commits `run` for an owner's request that is never queued, and therefore has no idempotency key. */
export async function runOwnerRequest(
  services: Services,
  request: FastifyRequest,
  run: WriteStep,
): Promise<EmptyObject> {
  const { timing } = parseWriteHeaders(request);
  await runCompanyWrite(services, getCaller(request), { minimumRole: 'owner', timing, run });
  return {};
}
