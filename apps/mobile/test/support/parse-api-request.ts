import { COMMANDS, type Endpoint, ENDPOINTS } from '@logbook/domain';

const OPERATIONS = { ...ENDPOINTS, ...COMMANDS };

export type Operations = typeof OPERATIONS;
export type OperationName = keyof Operations;

export interface ApiRequest {
  name: OperationName;
  /** The path parameters, query and JSON body. Only the body's values keep their types; the others are strings. */
  input: Record<string, unknown>;
}

/** The inverse of `buildRequest`. */
export function parseApiRequest(url: string, { method = 'GET', body }: RequestInit): ApiRequest {
  const { pathname, searchParams } = new URL(url);
  const bodyFields = typeof body === 'string' ? (JSON.parse(body) as object) : {};

  for (const [name, endpoint] of Object.entries<Endpoint>(OPERATIONS)) {
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(pathname);
    if (match && endpoint.method === method) {
      const input = { ...match.groups, ...Object.fromEntries(searchParams), ...bodyFields };
      return { name: name as OperationName, input };
    }
  }
  throw new Error(`${method} ${pathname} matches no endpoint or command`);
}
