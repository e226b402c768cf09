import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@logbook/domain';
import type { FileStorage } from './file-storage';

/** Holds incomplete files. It is inside the media directory, because a rename is atomic only within one file system. */
export const STAGING_DIRECTORY_NAME = '.staging';

/** Deletes what killed processes left in `stagingDirectory`. Each file name starts with its creation time in ms. */
async function deleteAbandonedFiles(stagingDirectory: string): Promise<void> {
  for (const fileName of await readdir(stagingDirectory)) {
    const isAbandoned = Number.parseInt(fileName) < Date.now() - HOUR_MS;
    if (isAbandoned) await rm(path.join(stagingDirectory, fileName), { force: true });
  }
}

/** Makes a rename into `directory` survive a power failure. Windows cannot flush a directory. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;

  const directoryHandle = await open(directory);
  await directoryHandle.sync().finally(() => directoryHandle.close());
}

export function createDiskFileStorage(mediaDirectory: string): FileStorage {
  const rootDirectory = path.resolve(mediaDirectory);
  const stagingDirectory = path.join(rootDirectory, STAGING_DIRECTORY_NAME);

  function getFilePath(key: string): string {
    const filePath = path.join(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) throw new Error(`key ${key} is outside mediaDirectory`);
    return filePath;
  }

  return {
    async writeFile(key, content) {
      const filePath = getFilePath(key);
      const temporaryPath = path.join(stagingDirectory, `${Date.now()}-${randomUUID()}`);
      await mkdir(stagingDirectory, { recursive: true });
      await deleteAbandonedFiles(stagingDirectory);
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
        await flushDirectory(path.dirname(filePath));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    deleteDirectory: (key) => rm(getFilePath(key), { recursive: true, force: true }),

    async openFile(key) {
      try {
        const fileHandle = await open(getFilePath(key));
        return fileHandle.createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
  };
}
