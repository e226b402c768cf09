import { createReadStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { ApiError, MAX_UPLOAD_BYTES } from '@logbook/domain';
import sharp from 'sharp';

const MAX_PIXEL_COUNT = 50_000_000;
const PNG_SIGNATURE = '89504e47';
const JPEG_SIGNATURE = 'ffd8ff';

// The cache of libvips would keep deleted temporary files open.
sharp.cache(false);

async function* limitUploadSize(body: Readable): AsyncGenerator<Buffer> {
  let byteCount = 0;
  // Destroying `body` would close the connection before the client has received the error.
  for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > MAX_UPLOAD_BYTES)
      throw new ApiError('payload_too_large', `the file exceeds ${MAX_UPLOAD_BYTES} bytes`);
    yield chunk;
  }
}

function rejectUndecodableImage(cause: unknown): never {
  throw new ApiError('invalid_image', 'the image is truncated or corrupt', { cause });
}

async function validateImage(filePath: string): Promise<void> {
  // The signature is checked first, so that no other decoder of sharp ever reads an upload.
  const signature = (await buffer(createReadStream(filePath, { end: 3 }))).toString('hex');
  if (signature === '') throw new ApiError('invalid_image', 'the request body is empty');
  if (signature !== PNG_SIGNATURE && !signature.startsWith(JPEG_SIGNATURE)) {
    throw new ApiError('invalid_image', 'the request body is not a PNG or JPEG image');
  }

  const { width, height } = await sharp(filePath, { limitInputPixels: false }).metadata().catch(rejectUndecodableImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError('payload_too_large', `the image of ${width}×${height} exceeds ${MAX_PIXEL_COUNT} pixels`);
  }

  // Only decoding every row reveals a truncated file.
  await sharp(filePath).resize(1, 1, { fit: 'fill' }).raw().toBuffer().catch(rejectUndecodableImage);
}

/** Streams `body` to a temporary file, and calls `storeImage` with its path if it is a valid PNG or JPEG image. */
export async function receiveImage(body: Readable, storeImage: (filePath: string) => Promise<void>): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'logbook-upload-'));
  const filePath = path.join(temporaryDirectory, 'image');
  try {
    await writeFile(filePath, limitUploadSize(body));
    await validateImage(filePath);
    await storeImage(filePath);
  } catch (error) {
    throw body.readableAborted ? new ApiError('invalid_image', 'the upload was interrupted', { cause: error }) : error;
  } finally {
    // Discards the rest of a refused body.
    body.resume();
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
