import { ApiError, idSchema, LAST_RECEIPT_HEADER, parseInput } from '@logbook/domain';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../../database/tables';
import { getCaller } from '../../http/authentication';

const receiptSchema = idSchema.label(LAST_RECEIPT_HEADER);

/** Throws `receipt_unknown` when the database was restored to a state before the caller's last accepted command. */
export async function assertReceiptKnown(database: Database, request: FastifyRequest): Promise<void> {
  const header = request.headers[LAST_RECEIPT_HEADER];
  if (header === undefined) return;

  const key = parseInput(receiptSchema, header);
  const row = await database
    .selectFrom('idempotencyKeys')
    .select('key')
    .where((builder) => builder.and({ companyId: getCaller(request).companyId, key }))
    .executeTakeFirst();
  if (!row) throw new ApiError('receipt_unknown', `no command with idempotency key ${key} is committed`);
}
