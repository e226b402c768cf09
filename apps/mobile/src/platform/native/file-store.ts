import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import type { FileStore, FileTransfer } from '../file-store';
import type { HttpResponse } from '../network';
import { getAbsolutePath, getDocumentFile, prepareDocumentFile } from './document-files';

function hasContent(filePath: string): boolean {
  const file = getDocumentFile(filePath);
  return file.exists && file.size > 0;
}

function deleteEntry(path: string): void {
  const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
  if (!exists) return;
  const entry = isDirectory ? new Directory(Paths.document, path) : getDocumentFile(path);
  entry.delete();
}

function createProgressListener({ onProgress }: FileTransfer): (byteCount: number, totalByteCount: number) => void {
  return (byteCount, totalByteCount) => {
    if (totalByteCount > 0) onProgress?.(Math.min(1, byteCount / totalByteCount));
  };
}

async function runTask(
  { url, signal }: FileTransfer,
  startTask: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal.aborted) throw new Error(`the transfer of ${url} was aborted before it started`);
  const task = startTask();
  const cancelTask = (): void => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

async function uploadFile(transfer: FileTransfer): Promise<HttpResponse> {
  const { url, headers, filePath } = transfer;
  // react-native-blob-util would send a missing file as an empty body.
  if (!hasContent(filePath)) throw new Error(`file ${filePath} is missing or empty`);

  const body = BlobUtil.wrap(getAbsolutePath(getDocumentFile(filePath)));
  const response = await runTask(transfer, () =>
    BlobUtil.fetch('PUT', url, headers, body).uploadProgress(createProgressListener(transfer)),
  );
  return { status: response.info().status, body: String(await response.text()) };
}

async function downloadFile(transfer: FileTransfer): Promise<HttpResponse & { contentType: string }> {
  const { url, headers, filePath } = transfer;
  const temporaryPath = `${filePath}.download`;
  const temporaryFile = prepareDocumentFile(temporaryPath);
  try {
    const response = await runTask(transfer, () =>
      BlobUtil.config({ path: getAbsolutePath(temporaryFile) })
        .fetch('GET', url, headers)
        .progress(createProgressListener(transfer)),
    );
    const { status } = response.info();
    const contentType = new Headers(response.info().headers as Record<string, string>).get('content-type') ?? '';
    if (status !== 200) return { status, contentType, body: temporaryFile.exists ? await temporaryFile.text() : '' };

    await temporaryFile.move(getDocumentFile(filePath), { overwrite: true });
    return { status, contentType, body: '' };
  } finally {
    deleteEntry(temporaryPath);
  }
}

export const fileStore: FileStore = {
  // Both functions are synchronous; `then` turns their exceptions into rejections.
  hasFile: (filePath) => Promise.resolve(filePath).then(hasContent),
  deletePath: (path) => Promise.resolve(path).then(deleteEntry),
  uploadFile,
  downloadFile,
};

/** Keeps files and databases out of iOS backups. On Android the manifest switches backups off. */
export async function excludeFilesFromBackup(): Promise<void> {
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(getAbsolutePath(Paths.document));
}
