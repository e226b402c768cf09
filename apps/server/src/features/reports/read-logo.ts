import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import type { Services } from '../../services';

/** Returns `undefined` when the logo is absent, unreadable or corrupt, so that it never fails a report. */
export async function readLogo(
  services: Pick<Services, 'fileStorage' | 'errorReporter'>,
  logoUrl: string | null,
): Promise<Buffer | undefined> {
  if (logoUrl === null) return undefined;
  try {
    const file = await services.fileStorage.openFile(logoUrl);
    // Re-encoding detects a corrupt file here. pdfkit would detect it in a callback, where it cannot be caught.
    return (
      file &&
      (await sharp(await buffer(file))
        .png()
        .toBuffer())
    );
  } catch (error) {
    services.errorReporter.reportError(error, { operation: 'readLogo' });
    return undefined;
  }
}
