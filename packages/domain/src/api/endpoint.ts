import type Joi from 'joi';
import type { Role } from '../members/member';
import { ApiError } from './errors';

/** `anonymous` needs no token, `account` needs no membership, and a role is the lowest one allowed. */
export type AccessLevel = 'anonymous' | 'account' | Role;

/**
 * One HTTP operation. `inputSchema` describes a single flat object: the keys named in `path` are path
 * parameters, and the other keys are the query of a GET or the JSON body of any other method.
 */
export interface Endpoint<Input extends object = object, Output = unknown> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: AccessLevel;
  inputSchema: Joi.ObjectSchema<Input>;
  /** `upload`: the request body is a file. `download`: the response body is a file. */
  fileTransfer?: 'upload' | 'download';
  /** Carries the response type for `OutputOf`; never set at run time. */
  outputType?: Output;
}

export type InputOf<E> = E extends { inputSchema: Joi.ObjectSchema<infer Input> } ? Input : never;
export type OutputOf<E> = E extends { outputType?: infer Output } ? Output : never;

export type EmptyObject = Record<string, never>;

/** Proves that this API, and not a captive portal, committed the command with `idempotencyKey`. */
export interface CommandReceipt {
  idempotencyKey: string;
}

export function defineEndpoint<Input extends object, Output>(
  endpoint: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
  return endpoint;
}

/** Declares a write that a phone can queue offline, and send alone or in `POST /sync/batch`. */
export function defineCommand<Input extends object>(
  command: Endpoint<Input, CommandReceipt> & { access: Role },
): Endpoint<Input, CommandReceipt> & { access: Role } {
  return command;
}

/** Returns `value` converted by `schema`, or throws `invalid_input` with a message that names the field. */
export function parseInput<Input>(schema: Joi.Schema<Input>, value: unknown): Input {
  const result = schema.validate(value, { presence: 'required' });
  if (result.error) throw new ApiError('invalid_input', result.error.message);
  return result.value;
}
