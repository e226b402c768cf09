import { buildRequest, COMMANDS, type Endpoint, ENDPOINTS } from '@logbook/domain';

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Typed as the success body. Assert an error with `toMatchObject`. */
  body: Body;
}

interface RequestOptions {
  headers?: Record<string, string>;
  /** The request body of an upload. */
  file?: Uint8Array;
}

export const OPERATIONS = { ...ENDPOINTS, ...COMMANDS };

export type OperationName = keyof typeof OPERATIONS;

/** One method per endpoint and command. It resolves for every HTTP status; a download's body is a `Buffer`. */
export type ApiClient = {
  [Name in keyof typeof OPERATIONS]: (typeof OPERATIONS)[Name] extends Endpoint<infer Input, infer Output>
    ? (input: Input, options?: RequestOptions) => Promise<ApiResponse<[Output] extends [never] ? Buffer : Output>>
    : never;
};

export async function sendRequest(
  serverUrl: string,
  endpoint: Endpoint,
  input: object,
  options: RequestOptions,
): Promise<ApiResponse<unknown>> {
  const { method, url, body } = buildRequest(endpoint, input);
  const response = await fetch(serverUrl + url, {
    method,
    headers: { 'content-type': options.file ? 'application/octet-stream' : 'application/json', ...options.headers },
    body: options.file ? new Uint8Array(options.file) : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

/** `ipAddress` is the client address that the server sees, through `X-Forwarded-For`. */
export function createApiClient(
  serverUrl: string,
  { token, ipAddress }: { token?: string; ipAddress?: string } = {},
): ApiClient {
  const clientHeaders = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(ipAddress && { 'x-forwarded-for': ipAddress }),
  };
  const methods = Object.entries<Endpoint>(OPERATIONS).map(([name, endpoint]) => [
    name,
    (input: object, options: RequestOptions = {}) =>
      sendRequest(serverUrl, endpoint, input, { ...options, headers: { ...clientHeaders, ...options.headers } }),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}

/** Returns the body of a successful `request`, and throws otherwise. For the arrange step of a test. */
export async function getBody<Body>(request: Promise<ApiResponse<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status !== 200) throw new Error(`expected status 200, found ${status}: ${JSON.stringify(body)}`);
  return body;
}
