import type { Readable } from 'node:stream';
import { buildRequest, ENDPOINTS, type LogoKey } from '@logbook/domain';
import sharp from 'sharp';
import type { FileStorage } from '../../adapters/file-storage';
import type { WriteContext } from '../../database/write-context';
import { receiveImage } from '../../http/receive-image';
import { changeCompany } from './company-commands';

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

export function setCompanyLogo(context: WriteContext, logoUrl: string): Promise<void> {
  return changeCompany(context, { logoUrl });
}
