import type { Endpoint } from './endpoint';

export interface EndpointRequest {
  method: Endpoint['method'];
  /** The path with its parameters and query string. */
  url: string;
  body?: Record<string, unknown>;
}

/** Distributes the keys of `input` over the path, query string and body of `endpoint`. */
export function buildRequest(endpoint: Pick<Endpoint, 'method' | 'path'>, input: object): EndpointRequest {
  const values = new Map<string, unknown>(Object.entries(input).filter(([, value]) => value !== undefined));
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = values.get(name);
    values.delete(name);
    return encodeURIComponent(String(value));
  });

  if (endpoint.method !== 'GET') return { method: endpoint.method, url: path, body: Object.fromEntries(values) };

  const query = [...values].map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
  return { method: 'GET', url: query ? `${path}?${query}` : path };
}
