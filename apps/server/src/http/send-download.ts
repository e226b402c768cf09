import type { Readable } from 'node:stream';
import { normalizeText } from '@logbook/domain';
import type { FastifyReply } from 'fastify';

export interface FileDownload {
  content: Buffer | Readable;
  contentType: string;
  /** The length of a streamed `content`, from which the client calculates its progress. */
  sizeBytes?: number;
  /** Makes the response an attachment. It is reduced to lowercase ASCII, so it can contain users' text. */
  fileName?: string;
  /** Lets the client cache a file whose URL changes with its content. */
  isImmutable?: boolean;
}

export function sendDownload(reply: FastifyReply, download: FileDownload): FastifyReply {
  if (download.isImmutable) reply.header('cache-control', 'private, max-age=31536000, immutable');
  if (download.sizeBytes !== undefined) reply.header('content-length', download.sizeBytes);
  if (download.fileName) {
    const asciiFileName = normalizeText(download.fileName).replace(/[^a-z0-9.]+/g, '-');
    reply.header('content-disposition', `attachment; filename="${asciiFileName}"`);
  }
  return reply.type(download.contentType).send(download.content);
}
