import { randomUUID } from 'node:crypto';
import { COMMANDS, type CommandName, ERROR_STATUSES } from '@logbook/domain';
import {
  type ApiResponse,
  createApiClient,
  type OperationName,
  OPERATIONS,
  sendRequest,
} from '../../support/api-client';
import { createTestImage } from '../../support/create-test-image';
import type { TestServer } from '../../support/start-test-server';

export const SMALL_JPEG = await createTestImage(8, 8).jpeg().toBuffer();
export const OPERATION_NAMES = Object.keys(OPERATIONS) as OperationName[];
export const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];

export interface OperationRequest {
  name: OperationName;
  /** Not typed by `name`, so that a test can send an invalid input. */
  input: object;
  token: string | undefined;
  headers?: Record<string, string>;
}

export function sendOperation(
  server: TestServer,
  { name, input, token, headers }: OperationRequest,
): Promise<ApiResponse<unknown>> {
  const endpoint = OPERATIONS[name];
  return sendRequest(server.url, endpoint, input, {
    headers: { ...headers, ...createAuthorizationHeader(token) },
    file: endpoint.fileTransfer === 'upload' ? SMALL_JPEG : undefined,
  });
}

export function createAuthorizationHeader(token: string | undefined): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {};
}

/** Sends a batch of one entry. Returns the status of the batch if that is refused, and otherwise that of the entry. */
export async function sendBatchEntry(server: TestServer, { name, input, token }: OperationRequest): Promise<number> {
  const entry = { name, input, idempotencyKey: randomUUID(), recordedAt: server.clock.getNow() };
  const { status, body } = await createApiClient(server.url, { token }).runBatch({ entries: [entry] });
  const error = status === 200 && body.results[0]?.error;
  return error ? ERROR_STATUSES[error.code] : status;
}
