import type { Readable } from 'node:stream';
import { buildRequest, ENDPOINTS, type LogoKey } from '@logbook/domain';
import sharp from 'sharp';
import type { FileStorage } from '../../adapters/file-storage';
import type { WriteContext } from '../../database/write-context';
import { receiveImage } from '../../http/receive-image';
import { updateLogoUrl } from './company-queries';
import { createCompanyChange } from './company-records';

const MAX_LOGO_SIZE_PX = 512;

export function getLogoUrl(key: LogoKey): string {
  return buildRequest(ENDPOINTS.downloadLogo, key).url;
}

/** Stores the image in `body` as an upright PNG without metadata. */
export function storeLogo(fileStorage: FileStorage, logoUrl: string, body: Readable): Promise<void> {
  return receiveImage(body, async (filePath) => {
    const logo = await sharp(filePath)
      .autoOrient()
      .resize(MAX_LOGO_SIZE_PX, MAX_LOGO_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
      .png()
      .toBuffer();
    await fileStorage.writeFile(logoUrl, logo);
  });
}

export async function setCompanyLogo(context: WriteContext, logoUrl: string): Promise<void> {
  await updateLogoUrl(context.database, context.caller.companyId, logoUrl);
  context.recordChange(createCompanyChange(context.caller.companyId));
}
