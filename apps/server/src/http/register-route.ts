import { ApiError, type Endpoint, parseInput } from '@logbook/domain';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import { assertOwnCompany } from '../errors/access-assertions';
import type { Services } from '../services';
import { authorizeRequest } from './authentication';
import { type FileDownload, sendDownload } from './send-download';

/** `input` is validated. The body of an upload is the unread stream `request.raw`. */
type RouteHandler<Input, Output> = (services: Services, input: Input, request: FastifyRequest) => Promise<Output>;

/** One handler for each of `Endpoints`. A download is declared with the output type `never`. */
export type RouteHandlers<Endpoints> = {
  [Name in keyof Endpoints]: Endpoints[Name] extends Endpoint<infer Input, infer Output>
    ? RouteHandler<Input, [Output] extends [never] ? FileDownload : Output>
    : never;
};

interface Route {
  endpoint: Endpoint;
  handler: RouteHandler<object, unknown>;
  maxBodyBytes?: number;
}

/** Merges the query or the JSON body with the path parameters, which take precedence. */
function collectInput(request: FastifyRequest, endpoint: Endpoint): object {
  const values = endpoint.method === 'GET' ? request.query : (request.body ?? {});
  if (typeof values !== 'object' || Array.isArray(values)) {
    throw new ApiError('invalid_input', 'the request body must be a JSON object');
  }
  return { ...values, ...(request.params as object) };
}

/** Leaves the body unread. The plugin scope keeps that parser away from every other route. */
function registerUploadRoute(app: FastifyInstance, route: RouteOptions): void {
  app.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', () => Promise.resolve());
    scope.route(route);
    done();
  });
}

/** Serves `endpoint`: checks its access level, validates its input and sends the result of `handler`. */
export function registerRoute(
  app: FastifyInstance,
  services: Services,
  { endpoint, handler, maxBodyBytes }: Route,
): void {
  const route: RouteOptions = {
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: maxBodyBytes,
    // `onRequest` precedes body parsing, so the body of an unauthorised request is never buffered.
    onRequest: (request) => authorizeRequest(services.database, request, endpoint.access),
    async handler(request, reply) {
      const input = parseInput(endpoint.inputSchema, collectInput(request, endpoint));
      assertOwnCompany(input, request.session?.caller);
      const output = await handler(services, input, request);
      return endpoint.fileTransfer === 'download' ? sendDownload(reply, output as FileDownload) : output;
    },
  };

  if (endpoint.fileTransfer === 'upload') registerUploadRoute(app, route);
  else app.route(route);
}

export function registerRoutes<Endpoints extends Record<string, Endpoint>>(
  app: FastifyInstance,
  services: Services,
  routes: {
    endpoints: Endpoints;
    handlers: RouteHandlers<Endpoints>;
    maxBodyBytes: Partial<Record<keyof Endpoints, number>>;
  },
): void {
  for (const [name, endpoint] of Object.entries(routes.endpoints)) {
    // `RouteHandlers` ties each handler to the endpoint of the same name; `Object.entries` loses that relation.
    const handler = routes.handlers[name] as Route['handler'];
    registerRoute(app, services, { endpoint, handler, maxBodyBytes: routes.maxBodyBytes[name] });
  }
}
