import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from './file-storage';

export function createDiskFileStorage(mediaDirectory: string): FileStorage {
  const rootDirectory = path.resolve(mediaDirectory);

  function getFilePath(key: string): string {
    const filePath = path.join(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) throw new Error(`key ${key} is outside mediaDirectory`);
    return filePath;
  }

  return {
    async writeFile(key, content) {
      const filePath = getFilePath(key);
      // The temporary file is in the same directory, because a rename is atomic only within one file system.
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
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
