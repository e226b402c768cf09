import type { HttpResponse } from './network';

/** Each holds the latest download for the share sheet, which another app can still be reading. */
export const SHARE_DIRECTORIES = { report: 'reports', photo: 'shared-photos' };

export interface FileTransfer {
  url: string;
  headers: Record<string, string>;
  filePath: string;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. Not called when the total size is unknown. */
  onProgress?: (fraction: number) => void;
}

/**
 * The app's durable files. Every `filePath` in the app is ASCII, has no spaces, and is relative to the document
 * directory, whose absolute path can change with an iOS update. Writers create missing parent directories.
 */
export interface FileStore {
  /** Returns whether `filePath` exists and is not empty. */
  hasFile(filePath: string): Promise<boolean>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** PUTs the file as the request body. Resolves and rejects like `Network.sendRequest`. */
  uploadFile(transfer: FileTransfer): Promise<HttpResponse>;
  /** GETs `url`. Only status 200 writes the file, and its `body` is empty; other statuses return their body. */
  downloadFile(transfer: FileTransfer): Promise<HttpResponse & { contentType: string }>;
}
