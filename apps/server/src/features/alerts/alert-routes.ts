import type { alertEndpoints } from '@logbook/domain';
import { getSession } from '../../http/authentication';
import type { RouteHandlers } from '../../http/register-route';
import { deleteSessionPushToken, replaceSessionPushToken } from './push-token-queries';

export const alertRoutes: RouteHandlers<typeof alertEndpoints> = {
  async registerPushToken({ database }, registration, request) {
    await replaceSessionPushToken(database, getSession(request).tokenHash, registration);
    return {};
  },
  async deletePushToken({ database }, _input, request) {
    await deleteSessionPushToken(database, getSession(request).tokenHash);
    return {};
  },
};
