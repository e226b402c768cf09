import { ApiError, hasRole, type Role } from '@logbook/domain';
import type { Caller } from '../database/write-context';

export function assertRole(caller: Caller, minimumRole: Role): void {
  if (!hasRole(caller, minimumRole)) {
    throw new ApiError('forbidden', `expected role ${minimumRole} or higher, found ${caller.role}`);
  }
}

/** Throws `forbidden` when `input` has a `companyId` other than that of `caller`. */
export function assertOwnCompany(input: object, caller: Caller | undefined): void {
  if ('companyId' in input && input.companyId !== caller?.companyId) {
    throw new ApiError('forbidden', `"companyId" is not the caller's company`);
  }
}
