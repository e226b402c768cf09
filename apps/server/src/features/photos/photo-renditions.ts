import type { Readable } from 'node:stream';
import { MAX_PHOTO_SIZE_PX, type Photo, type Rendition, RENDITION_SIZES_PX } from '@logbook/domain';
import sharp from 'sharp';
import type { FileStorage } from '../../adapters/file-storage';
import { createAnnotationSvg } from './create-annotation-svg';
import { getOriginalStorageKey, getPhotoDirectory, getRenditionUrl } from './photo-paths';

const JPEG_QUALITY = 82;

/** `buffer` of `node:stream/consumers` makes more copies, which adds up over the photos of a report. */
async function readStream(stream: Readable): Promise<Buffer> {
  return Buffer.concat((await stream.toArray()) as Buffer[]);
}

/** Returns `original` as an upright JPEG of at most `sizePx`, with the shapes of `photo` and without metadata. */
async function renderPhoto(original: Buffer, photo: Photo, sizePx: number): Promise<Buffer> {
  const image = sharp(original)
    .autoOrient()
    .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  if (photo.shapes.length === 0) return image.jpeg({ quality: JPEG_QUALITY }).toBuffer();

  // The overlay must have the exact size of the resized image, which is known only after resizing.
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const overlay = createAnnotationSvg(photo.shapes, photo, { widthPx: info.width, heightPx: info.height });
  return sharp(data, { raw: info })
    .composite([{ input: Buffer.from(overlay) }])
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Reads the copy at `storageKey`. A missing copy is rendered and stored first. */
async function readRenderedCopy(
  fileStorage: FileStorage,
  { companyId, photo, storageKey, sizePx }: { companyId: string; photo: Photo; storageKey: string; sizePx: number },
): Promise<Buffer | undefined> {
  if (photo.uploadState !== 'done') return undefined;
  const storedCopy = await fileStorage.openFile(storageKey);
  if (storedCopy) return readStream(storedCopy);

  const original = await fileStorage.openFile(getOriginalStorageKey({ companyId, ...photo }));
  if (!original) return undefined;
  const copy = await renderPhoto(await readStream(original), photo, sizePx);
  await fileStorage.writeFile(storageKey, copy);
  return copy;
}

/** Returns the JPEG `rendition` of `photo` with its annotation, or `undefined` while its file is not uploaded. */
export function readPhotoRendition(
  fileStorage: FileStorage,
  companyId: string,
  photo: Photo,
  rendition: Rendition,
): Promise<Buffer | undefined> {
  const storageKey = getRenditionUrl(companyId, photo, rendition);
  return readRenderedCopy(fileStorage, { companyId, photo, storageKey, sizePx: RENDITION_SIZES_PX[rendition] });
}

/** Like `readPhotoRendition`, at full size and without the annotation. */
export function readUnannotatedCopy(
  fileStorage: FileStorage,
  companyId: string,
  photo: Photo,
): Promise<Buffer | undefined> {
  return readRenderedCopy(fileStorage, {
    companyId,
    photo: { ...photo, shapes: [] },
    storageKey: `${getPhotoDirectory({ companyId, ...photo })}/unannotated.jpg`,
    sizePx: MAX_PHOTO_SIZE_PX,
  });
}
