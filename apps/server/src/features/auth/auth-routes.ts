import type { authEndpoints } from '@logbook/domain';
import { getSession } from '../../http/authentication';
import type { RouteHandlers } from '../../http/register-route';
import { registerAccount } from './register-account';
import { resetPassword } from './reset-password';
import { sendVerificationCode } from './send-verification-code';
import { createIdentity, revokeSession } from './session-lifecycle';
import { signIn } from './sign-in';

export const authRoutes: RouteHandlers<typeof authEndpoints> = {
  async sendVerificationCode(services, input, request) {
    await sendVerificationCode(services, input, request.ip);
    return {};
  },
  registerAccount: (services, input, request) => registerAccount(services, input, request.ip),
  resetPassword: (services, input, request) => resetPassword(services, input, request.ip),
  createSession: (services, input, request) => signIn(services, input, request.ip),
  getIdentity: (_services, _input, request) => Promise.resolve(createIdentity(getSession(request))),
  async deleteSession(services, _input, request) {
    await revokeSession(services, getSession(request));
    return {};
  },
};
