import {
  ApiError,
  buildRequest,
  type Endpoint,
  hasErrorCode,
  MEMBER_UID_HEADER,
  SENT_AT_HEADER,
  type UploadReceipt,
} from '@logbook/domain';
import type { DeviceServices } from '../platform/app-platform';
import type { RemoteImageSource } from '../platform/image-cache';
import type { HttpResponse } from '../platform/network';
import { NetworkError } from './network-error';
import { parseResponse } from './parse-response';
import { sendWithTimeout } from './send-with-timeout';

interface RequestOptions {
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface TransferOptions {
  /** The API path with its query string. */
  url: string;
  filePath: string;
  mimeType: string;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export interface ApiClient {
  fetchEndpoint<Input extends object, Output>(
    endpoint: Endpoint<Input, Output>,
    input: NoInfer<Input>,
    options?: RequestOptions,
  ): Promise<Output>;
  uploadFile(options: TransferOptions): Promise<void>;
  downloadFile(options: TransferOptions): Promise<void>;
  /** Returns the authenticated source for the API path `url` of an image. */
  getImageSource(url: string): RemoteImageSource;
}

export interface Authentication {
  token: string;
  /** Called when the server no longer accepts `token`. */
  onUnauthenticated: () => void;
}

const REQUEST_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 300_000;

/** With `memberUid`, the server refuses the client's requests once the account has another membership. */
export function createApiClient(
  services: DeviceServices,
  authentication?: Authentication,
  memberUid?: string,
): ApiClient {
  const { apiUrl, clock, errorReporter, files, network } = services;
  const authHeaders: Record<string, string> = {
    ...(authentication && { authorization: `Bearer ${authentication.token}` }),
    ...(memberUid && { [MEMBER_UID_HEADER]: memberUid }),
  };

  function readResponse(response: HttpResponse): unknown {
    try {
      return parseResponse(response);
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) authentication?.onUnauthenticated();
      throw error;
    }
  }

  async function fetchEndpoint<Input extends object, Output>(
    endpoint: Endpoint<Input, Output>,
    input: Input,
    options: RequestOptions = {},
  ): Promise<Output> {
    const { method, url, body } = buildRequest(endpoint, input);
    const headers = {
      ...authHeaders,
      ...options.headers,
      ...(body && { 'content-type': 'application/json' }),
      [SENT_AT_HEADER]: clock.getNow(),
    };
    const response = await sendWithTimeout(
      (signal) =>
        network.sendRequest({ method, url: apiUrl + url, headers, body: body && JSON.stringify(body), signal }),
      { timeoutMs: REQUEST_TIMEOUT_MS, ...options },
    );
    return readResponse(response) as Output;
  }

  function readUploadReceipt(response: HttpResponse): UploadReceipt | null {
    try {
      return readResponse(response) as UploadReceipt | null;
    } catch (error) {
      if (error instanceof ApiError && error.code !== 'unauthenticated') errorReporter.reportError('upload', error);
      throw error;
    }
  }

  async function uploadFile({ url, mimeType, ...transfer }: TransferOptions): Promise<void> {
    const headers = { ...authHeaders, 'content-type': mimeType };
    const response = await sendWithTimeout(
      (signal) => files.uploadFile({ ...transfer, url: apiUrl + url, headers, signal }),
      { timeoutMs: TRANSFER_TIMEOUT_MS, signal: transfer.signal },
    );
    if (readUploadReceipt(response)?.url !== url) throw new NetworkError('upload response has no matching receipt');
  }

  async function downloadFile({ url, mimeType, ...transfer }: TransferOptions): Promise<void> {
    const response = await sendWithTimeout(
      (signal) => files.downloadFile({ ...transfer, url: apiUrl + url, headers: authHeaders, signal }),
      { timeoutMs: TRANSFER_TIMEOUT_MS, signal: transfer.signal },
    );
    if (response.status !== 200) readResponse(response);
    if (!response.contentType.startsWith(mimeType)) {
      await files.deletePath(transfer.filePath);
      throw new NetworkError(`expected content type ${mimeType}, received ${response.contentType}`);
    }
  }

  return {
    fetchEndpoint,
    uploadFile,
    downloadFile,
    getImageSource: (url) => ({ url: apiUrl + url, headers: authHeaders }),
  };
}
