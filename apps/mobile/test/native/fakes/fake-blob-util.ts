import { jest } from '@jest/globals';
import { fakeFiles, writeFakeFile } from './fake-file-system';

const FILE_PREFIX = 'ReactNativeBlobUtil-file://';

interface FakeReply {
  status: number;
  body: string;
  /** Transferred and total bytes; the total is -1 without a Content-Length header. */
  progress?: [number, number];
}

/** Returns the server's reply to a transfer, or `null` to leave the transfer pending. */
export const handleFakeTransfer =
  jest.fn<(request: { method: string; url: string; headers: object; body: string }) => FakeReply | null>();

/** As in the library, every status resolves, a missing file is an empty body, and error bodies also go to `path`. */
function createFetch({ path }: { path?: string }) {
  return (method: string, url: string, headers: object, wrappedPath = '') => {
    const reply = handleFakeTransfer({
      method,
      url,
      headers,
      body: fakeFiles.get(wrappedPath.replace(FILE_PREFIX, '')) ?? '',
    });
    if (path) writeFakeFile(path, reply?.body ?? 'partial');

    const cancellation = new AbortController();
    const response = new Promise((resolve, reject) => {
      cancellation.signal.onabort = () => reject(new Error('canceled'));
      if (!reply) return;
      const info = { status: reply.status, headers: { 'Content-Type': 'application/pdf' } };
      resolve({ info: () => info, text: () => reply.body });
    });

    function reportProgress(listener: (byteCount: number, totalByteCount: number) => void) {
      if (reply?.progress) listener(...reply.progress);
      return response;
    }

    return Object.assign(response, {
      progress: reportProgress,
      uploadProgress: reportProgress,
      cancel: () => cancellation.abort(),
    });
  };
}

jest.doMock('react-native-blob-util', () => ({
  wrap: (path: string) => FILE_PREFIX + path,
  fetch: createFetch({}),
  config: (options: { path?: string }) => ({ fetch: createFetch(options) }),
}));
