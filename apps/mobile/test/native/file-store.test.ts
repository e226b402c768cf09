import { expect, jest, test } from '@jest/globals';
import { handleFakeTransfer } from './fakes/fake-blob-util';
import { fakeDirectories, fakeFiles } from './fakes/fake-file-system';
import { fileStore } from '../../src/platform/native/file-store';

const REQUEST = { url: 'https://api.example.com/file', headers: { authorization: 'Bearer token' } };
const TRANSFER = { ...REQUEST, filePath: 'reports/log.pdf', signal: new AbortController().signal };
const ABSOLUTE_PATH = '/documents/reports/log.pdf';

test.each([
  { content: 'data', expected: true },
  { content: '', expected: false },
])('hasFile returns $expected for the content "$content"', async ({ content, expected }) => {
  fakeFiles.set(ABSOLUTE_PATH, content);

  expect(await fileStore.hasFile('reports/log.pdf')).toBe(expected);
});

test.each([
  { name: 'a file', path: 'reports/log.pdf', remainingCount: 0 },
  { name: 'a directory', path: 'reports', remainingCount: 0 },
  { name: 'a missing path', path: 'audio', remainingCount: 1 },
])('deletePath accepts $name', async ({ path, remainingCount }) => {
  fakeDirectories.add('/documents/reports');
  fakeFiles.set(ABSOLUTE_PATH, 'data');

  await fileStore.deletePath(path);

  expect(fakeFiles.size).toBe(remainingCount);
});

test('uploads the file and resolves with an error status', async () => {
  fakeFiles.set(ABSOLUTE_PATH, 'data');
  handleFakeTransfer.mockReturnValue({ status: 415, body: 'invalid' });

  const response = await fileStore.uploadFile(TRANSFER);

  expect(handleFakeTransfer).toHaveBeenCalledWith({ ...REQUEST, method: 'PUT', body: 'data' });
  expect(response).toEqual({ status: 415, body: 'invalid' });
});

test('rejects the upload of a missing file', async () => {
  await expect(fileStore.uploadFile(TRANSFER)).rejects.toThrow('file reports/log.pdf is missing or empty');
});

test('replaces the file after a download with status 200', async () => {
  fakeFiles.set(ABSOLUTE_PATH, 'old');
  handleFakeTransfer.mockReturnValue({ status: 200, body: 'new' });

  const response = await fileStore.downloadFile(TRANSFER);

  expect(response).toEqual({ status: 200, contentType: 'application/pdf', body: '' });
  expect([...fakeFiles]).toEqual([[ABSOLUTE_PATH, 'new']]);
});

test('keeps the file and returns the body after a download with status 404', async () => {
  fakeFiles.set(ABSOLUTE_PATH, 'old');
  handleFakeTransfer.mockReturnValue({ status: 404, body: 'not found' });

  const response = await fileStore.downloadFile(TRANSFER);

  expect(response).toMatchObject({ status: 404, body: 'not found' });
  expect([...fakeFiles]).toEqual([[ABSOLUTE_PATH, 'old']]);
});

test('rejects an aborted download and deletes the partial file', async () => {
  const controller = new AbortController();
  handleFakeTransfer.mockReturnValue(null);

  const download = fileStore.downloadFile({ ...TRANSFER, signal: controller.signal });
  controller.abort();

  await expect(download).rejects.toThrow('canceled');
  expect(fakeFiles.size).toBe(0);
});

test('sends no request when the signal is already aborted', async () => {
  await expect(fileStore.downloadFile({ ...TRANSFER, signal: AbortSignal.abort() })).rejects.toThrow('aborted');

  expect(handleFakeTransfer).not.toHaveBeenCalled();
});

test.each([
  { name: 'a fraction for a known size', totalByteCount: 200, expectedCalls: [[0.25]] },
  { name: 'no progress for an unknown size', totalByteCount: -1, expectedCalls: [] },
])('reports $name', async ({ totalByteCount, expectedCalls }) => {
  const onProgress = jest.fn();
  handleFakeTransfer.mockReturnValue({ status: 200, body: 'data', progress: [50, totalByteCount] });

  await fileStore.downloadFile({ ...TRANSFER, onProgress });

  expect(onProgress.mock.calls).toEqual(expectedCalls);
});
