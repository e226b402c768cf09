import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { expect } from 'vitest';
import { createDiskFileStorage, STAGING_DIRECTORY_NAME } from '../../src/adapters/disk-file-storage';
import { test } from '../support/server-test';

function* generateInterruptedContent() {
  yield 'partial';
  throw new Error('interrupted');
}

test('keeps only the previous file when a write is interrupted', async ({ temporaryDirectory }) => {
  const storage = createDiskFileStorage(temporaryDirectory);
  await storage.writeFile('/logo.png', Buffer.from('complete'));

  const write = storage.writeFile('/logo.png', Readable.from(generateInterruptedContent()));

  await expect(write).rejects.toThrow('interrupted');
  expect(await readdir(temporaryDirectory, { recursive: true })).toEqual([STAGING_DIRECTORY_NAME, 'logo.png']);
  expect(await readFile(path.join(temporaryDirectory, 'logo.png'), 'utf8')).toBe('complete');
});

test('deletes an abandoned partial file, but not one that another process is writing', async ({
  temporaryDirectory,
}) => {
  const stagingDirectory = path.join(temporaryDirectory, STAGING_DIRECTORY_NAME);
  const activeFileName = `${Date.now()}-active`;
  await mkdir(stagingDirectory);
  await writeFile(path.join(stagingDirectory, '1000-abandoned'), 'partial');
  await writeFile(path.join(stagingDirectory, activeFileName), 'partial');

  await createDiskFileStorage(temporaryDirectory).writeFile('/logo.png', Buffer.from('complete'));

  expect(await readdir(stagingDirectory)).toEqual([activeFileName]);
});

test('refuses a key outside its directory', async ({ temporaryDirectory }) => {
  const storage = createDiskFileStorage(path.join(temporaryDirectory, 'media'));

  await expect(storage.writeFile('/../media-copy/logo.png', Buffer.from('x'))).rejects.toThrow(
    'outside mediaDirectory',
  );
});
