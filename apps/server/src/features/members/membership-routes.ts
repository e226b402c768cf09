import type { membershipEndpoints } from '@logbook/domain';
import type { RouteHandlers } from '../../http/register-route';
import { runOwnerRequest } from '../../http/run-owner-request';
import { generateInviteCode } from '../company/generate-invite-code';
import {
  changeMemberRole,
  deactivateMember,
  reactivateMember,
  setPersonalInviteCode,
  transferOwnership,
} from './member-access';
import { getLastSync } from './membership-queries';

export const membershipRoutes: RouteHandlers<typeof membershipEndpoints> = {
  changeMemberRole: (services, input, request) =>
    runOwnerRequest(services, request, (context) => changeMemberRole(context, input)),

  transferOwnership: (services, input, request) =>
    runOwnerRequest(services, request, (context) => transferOwnership(context, input)),

  deactivateMember: (services, input, request) =>
    runOwnerRequest(services, request, (context) => deactivateMember(context, input)),

  reactivateMember: (services, input, request) =>
    runOwnerRequest(services, request, (context) => reactivateMember(context, input)),

  async renewPersonalInviteCode(services, input, request) {
    const inviteCode = generateInviteCode();
    await runOwnerRequest(services, request, (context) => setPersonalInviteCode(context, input, inviteCode));
    return { inviteCode };
  },

  getLastSync: ({ database }, input) => getLastSync(database, input),
};
