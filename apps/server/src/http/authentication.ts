import { type AccessLevel, ApiError, MEMBER_UID_HEADER } from '@logbook/domain';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/tables';
import type { Caller } from '../database/write-context';
import { assertRole } from '../errors/access-assertions';
import { findSession, type StoredSession } from '../features/auth/session-queries';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `authorizeRequest`. */
    session: StoredSession | undefined;
  }
}

/** Returns the session of `request`, or throws `unauthenticated`. */
export function getSession(request: FastifyRequest): StoredSession {
  if (!request.session) throw new ApiError('unauthenticated', 'expected "Authorization: Bearer" with a valid token');
  return request.session;
}

/** Returns the active member of the session of `request`, or throws `no_membership` or `stale_membership`. */
export function getCaller(request: FastifyRequest): Caller {
  const { caller } = getSession(request);
  if (!caller) throw new ApiError('no_membership', 'the account is not an active member of a company');

  // A token outlives a membership: the account can join another company on another phone.
  const expectedUid = request.headers[MEMBER_UID_HEADER] ?? caller.uid;
  if (expectedUid !== caller.uid) {
    throw new ApiError('stale_membership', `"${MEMBER_UID_HEADER}" is not the account's active member ${caller.uid}`);
  }
  return caller;
}

/** Loads the session of `request`, and throws unless it satisfies `access`. */
export async function authorizeRequest(
  database: Database,
  request: FastifyRequest,
  access: AccessLevel,
): Promise<void> {
  if (access === 'anonymous') return;

  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token) request.session = await findSession(database, token);

  if (access === 'account') getSession(request);
  else assertRole(getCaller(request), access);
}
