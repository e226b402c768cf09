import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { open, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { PdfDocument } from './create-document';

export interface SpooledFile {
  content: Readable;
  sizeBytes: number;
}

/** Larger than a day's photos, so that writing keeps up with drawing. */
const WRITE_BUFFER_BYTES = 2 ** 22;

/**
 * Writes `document` to a temporary file while `drawPages` runs, so that memory does not grow with the photos and a
 * failure can still be answered with an error status. The file is then unlinked, and lasts until `content` closes.
 */
export async function spoolDocument(document: PdfDocument, drawPages: () => Promise<void>): Promise<SpooledFile> {
  const filePath = path.join(tmpdir(), `logbook-report-${randomUUID()}.pdf`);
  try {
    const results = await Promise.allSettled([
      drawPages().finally(() => document.end()),
      pipeline(document, createWriteStream(filePath, { flags: 'wx', mode: 0o600, highWaterMark: WRITE_BUFFER_BYTES })),
    ]);
    for (const result of results) if (result.status === 'rejected') throw result.reason;

    const { size: sizeBytes } = await stat(filePath);
    return { content: (await open(filePath)).createReadStream(), sizeBytes };
  } finally {
    await rm(filePath, { force: true });
  }
}
