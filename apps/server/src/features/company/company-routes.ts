import { ApiError, type companyEndpoints } from '@logbook/domain';
import { runCompanyWrite } from '../../database/run-company-write';
import { getCaller, getSession } from '../../http/authentication';
import type { RouteHandlers } from '../../http/register-route';
import { parseWriteHeaders } from '../../http/write-headers';
import { createCompany } from './create-company';
import { joinCompany } from './join-company';
import { getLogoUrl, setCompanyLogo, storeLogo } from './logo';

export const companyRoutes: RouteHandlers<typeof companyEndpoints> = {
  createCompany: (services, input, request) => createCompany(services, getSession(request).account, input),

  joinCompany: (services, input, request) => joinCompany(services, getSession(request).account, input, request.ip),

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
