import { ApiError, type companyEndpoints } from '@logbook/domain';
import { runCompanyWrite } from '../../database/run-company-write';
import { getCaller, getSession } from '../../http/authentication';
import type { RouteHandlers } from '../../http/register-route';
import { runOwnerRequest } from '../../http/run-owner-request';
import { parseWriteHeaders } from '../../http/write-headers';
import { authenticateAccount } from '../auth/sign-in';
import { changeCompany, closeCompany } from './company-commands';
import { createCompany } from './create-company';
import { generateInviteCode } from './generate-invite-code';
import { joinCompany } from './join-company';
import { getLogoUrl, setCompanyLogo, storeLogo } from './logo';

export const companyRoutes: RouteHandlers<typeof companyEndpoints> = {
  createCompany: (services, input, request) => createCompany(services, getSession(request).account, input),

  joinCompany: (services, input, request) => joinCompany(services, getSession(request).account, input, request.ip),

  async renewInviteCode(services, _input, request) {
    const inviteCode = generateInviteCode();
    await runOwnerRequest(services, request, (context) => changeCompany(context, { inviteCode }));
    return { inviteCode };
  },

  async closeCompany(services, { password }, request) {
    await authenticateAccount(services, { email: getSession(request).account.email, password }, request.ip);
    return runOwnerRequest(services, request, closeCompany);
  },

  async uploadLogo(services, key, request) {
    const url = getLogoUrl(key);
    const writeHeaders = parseWriteHeaders(request);
    await storeLogo(services.fileStorage, url, request.raw);
    await runCompanyWrite(services, getCaller(request), {
      ...writeHeaders,
      minimumRole: 'owner',
      run: (context) => setCompanyLogo(context, url),
    });
    return { url };
  },

  async downloadLogo({ fileStorage }, key) {
    const content = await fileStorage.openFile(getLogoUrl(key));
    if (!content) throw new ApiError('not_found', `logo ${key.logoId} does not exist`);
    return { content, contentType: 'image/png', isImmutable: true };
  },
};
