import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { NetworkError } from '../../apps/mobile/src/api/network-error';
import { createTestImage } from '../../apps/server/test/support/create-test-image';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { respondAsCaptivePortal, respondWithBody, respondWithError } from './support/interceptors';
import { test } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

/** Returns the API path of the logo. */
async function uploadLogo({ runtime, services }: TestPhone): Promise<string> {
  const url = `/logos/${runtime.companyId}/${randomUUID()}.png`;
  await services.files.writeFile('logo.png', new Uint8Array(await createTestImage(8, 8).png().toBuffer()));
  await runtime.api.uploadFile({ url, filePath: 'logo.png', mimeType: 'image/png' });
  return url;
}

describe('an upload', () => {
  test('stores the file', async ({ openPhone, owner }) => {
    const phone = await openPhone(owner);

    const logoUrl = await uploadLogo(phone);

    expect(await pullEntities(owner, 'company')).toMatchObject([{ logoUrl }]);
  });

  test.for([
    { body: 'HTML', interceptor: respondAsCaptivePortal },
    { body: 'JSON', interceptor: respondWithBody('{"url":"/login"}') },
  ])('fails when a captive portal answers 200 with $body', async ({ interceptor }, { openPhone, owner }) => {
    const phone = await openPhone(owner);
    phone.proxy.interceptRequests('uploadLogo', interceptor);

    await expect(uploadLogo(phone)).rejects.toThrow(NetworkError);
  });

  test('reaches the error reporter after a server error', async ({ openPhone, owner }) => {
    const phone = await openPhone(owner);
    phone.proxy.interceptRequests('uploadLogo', respondWithError('internal_error'));

    await Promise.allSettled([uploadLogo(phone)]);

    expect(phone.services.errorReporter.reports).toMatchObject([{ operation: 'upload', uid: owner.uid }]);
  });
});
