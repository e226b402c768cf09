import { randomUUID } from 'node:crypto';
import { type Command, type CommandReceipt, COMMANDS, type Endpoint } from '@logbook/domain';
import type { FastifyInstance } from 'fastify';
import { runCompanyWrite } from '../../database/run-company-write';
import { getCaller } from '../../http/authentication';
import { registerRoute } from '../../http/register-route';
import { parseWriteHeaders } from '../../http/write-headers';
import type { Services } from '../../services';
import { assertReceiptKnown } from './assert-receipt-known';
import { prepareCommand } from './prepare-command';

/** Serves each of `COMMANDS` as a REST route. */
export function registerCommandRoutes(app: FastifyInstance, services: Services): void {
  for (const [name, endpoint] of Object.entries<Endpoint>(COMMANDS)) {
    registerRoute(app, services, {
      // `runCompanyWrite` checks the role after the idempotency key, so a demoted member still gets their receipt.
      endpoint: { ...endpoint, access: 'worker' },
      async handler(_services, input, request): Promise<CommandReceipt> {
        const caller = getCaller(request);
        const { timing, idempotencyKey = randomUUID() } = parseWriteHeaders(request);
        await assertReceiptKnown(services.database, request);
        // `registerRoute` has validated `input` with the schema of `name`.
        const command = { name, input } as Command;
        const preparedCommand = await prepareCommand({ services, caller, earlierCommands: [] }, command);
        await runCompanyWrite(services, caller, { ...preparedCommand, timing, idempotencyKey });
        return { idempotencyKey };
      },
    });
  }
}
