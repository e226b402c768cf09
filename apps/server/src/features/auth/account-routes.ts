import type { accountEndpoints } from '@logbook/domain';
import { getSession } from '../../http/authentication';
import type { RouteHandlers } from '../../http/register-route';
import { changePassword } from './change-password';
import { deleteAccount } from './deletion/delete-account';

export const accountRoutes: RouteHandlers<typeof accountEndpoints> = {
  async changePassword(services, input, request) {
    await changePassword(services, getSession(request), input, request.ip);
    return {};
  },

  async deleteAccount(services, { password }, request) {
    await deleteAccount(services, { email: getSession(request).account.email, password }, request.ip);
    return {};
  },
};
