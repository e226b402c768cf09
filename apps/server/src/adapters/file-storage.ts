import type { Readable } from 'node:stream';

/** A file's `key` is its API path, such as `/logos/<companyId>/<logoId>.png`. */
export interface FileStorage {
  /** Stores `content` atomically: a reader gets the complete file or none. */
  writeFile(key: string, content: Buffer | Readable): Promise<void>;
  /** Returns `undefined` when no file has `key`. */
  openFile(key: string): Promise<Readable | undefined>;
  /** Deletes every file whose key starts with `key` and a slash. A missing directory is not an error. */
  deleteDirectory(key: string): Promise<void>;
}
