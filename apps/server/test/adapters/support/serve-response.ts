import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

interface RequestHead {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
}

/** Makes an HTTP/1 or HTTP/2 `server` record each request and answer it with `status` and `body`. */
export async function serveResponse(server: Server, status: number, body: string) {
  const requests: (RequestHead & { body: unknown })[] = [];
  server.on(
    'request',
    (request: Readable & RequestHead, response: { statusCode: number; end: (body: string) => void }) => {
      void json(request).then((requestBody) => {
        requests.push({ method: request.method, url: request.url, headers: request.headers, body: requestBody });
        response.statusCode = status;
        response.end(body);
      });
    },
  );
  await once(server.listen(0, 'localhost'), 'listening');
  onTestFinished(() => void server.close());
  return { requests, port: (server.address() as AddressInfo).port };
}
