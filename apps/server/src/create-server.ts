import { randomUUID } from 'node:crypto';
import fastifyCompress from '@fastify/compress';
import { ApiError, ENDPOINTS, MAX_BATCH_BYTES, MINUTE_MS } from '@logbook/domain';
import { fastify, type FastifyInstance } from 'fastify';
import { pingDatabase } from './database/connection';
import { KeyedQueue } from './database/keyed-queue';
import { alertRoutes } from './features/alerts/alert-routes';
import { accountRoutes } from './features/auth/account-routes';
import { authRoutes } from './features/auth/auth-routes';
import { registerDeletionPage } from './features/auth/deletion/register-deletion-page';
import { companyRoutes } from './features/company/company-routes';
import { logRoutes } from './features/log/log-routes';
import { membershipRoutes } from './features/members/membership-routes';
import { photoRoutes } from './features/photos/photo-routes';
import { addressRoutes } from './features/projects/address-routes';
import { reportRoutes } from './features/reports/report-routes';
import { registerCommandRoutes } from './features/sync/register-command-routes';
import { registerSocket } from './features/sync/register-socket';
import { syncRoutes } from './features/sync/sync-routes';
import { createLoggerOptions, type LogStream } from './http/logger-options';
import { registerOpenApiDocument, type ResponseSchemas } from './http/openapi-document';
import { registerConnectionDraining } from './http/register-connection-draining';
import { registerRoutes } from './http/register-route';
import { registerResponseHeaders, setResponseHeaders } from './http/response-headers';
import { reportServerError, sendError } from './http/send-error';
import { registerReceiptTime } from './http/write-headers';
import { registerWebFonts } from './http/web-fonts';
import { scheduleCleanup } from './schedule-cleanup';
import type { ServerDependencies, Services } from './services';

interface ServerOptions {
  /** Receives one JSON line per log event. Without it nothing is logged. */
  logStream?: LogStream;
  /** Comma-separated addresses or CIDR ranges of the proxies whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string;
  /** Makes `close` abort the requests in progress instead of waiting for them. */
  forceCloseConnections?: true;
  /** Called at the first request for `/openapi.json`. Without it the document describes no success body. */
  loadResponseSchemas?: () => Promise<ResponseSchemas>;
}

/** Long enough for the largest upload over a weak mobile connection. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

function createServices(app: FastifyInstance, dependencies: ServerDependencies): Services {
  return {
    ...dependencies,
    writeQueue: new KeyedQueue(),
    errorReporter: {
      reportError(error, tags) {
        app.log.error({ err: error, ...tags }, 'operation failed');
        dependencies.errorReporter.reportError(error, tags);
      },
    },
  };
}

function registerHooks(app: FastifyInstance, services: Services): void {
  app.decorateRequest('session');
  registerReceiptTime(app, services.clock);
  registerResponseHeaders(app);
  registerConnectionDraining(app);
  app.setNotFoundHandler((_request, reply) =>
    sendError(reply, new ApiError('not_found', 'no route matches the request')),
  );
  app.setErrorHandler((error, request, reply) => {
    reportServerError(services.errorReporter, request, error);
    sendError(reply, error);
  });
}

/** Builds the API on a migrated database. The caller calls `listen` and `close`. */
export async function createServer(
  dependencies: ServerDependencies,
  options: ServerOptions = {},
): Promise<FastifyInstance> {
  const app = fastify({
    logger: options.logStream && createLoggerOptions(options.logStream),
    trustProxy: options.trustedProxies,
    forceCloseConnections: options.forceCloseConnections,
    genReqId: () => randomUUID(),
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: (error, _request, reply) => sendError(setResponseHeaders(reply), error),
  });
  const services = createServices(app, dependencies);
  registerHooks(app, services);
  await app.register(fastifyCompress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await registerSocket(app, services);

  registerOpenApiDocument(app, options.loadResponseSchemas);
  app.get('/health', async () => {
    await pingDatabase(services.database);
    return { status: 'ok' };
  });

  registerRoutes(app, services, {
    endpoints: ENDPOINTS,
    handlers: {
      ...authRoutes,
      ...addressRoutes,
      ...photoRoutes,
      ...logRoutes,
      ...reportRoutes,
      ...companyRoutes,
      ...membershipRoutes,
      ...accountRoutes,
      ...alertRoutes,
      ...syncRoutes,
    },
    maxBodyBytes: { runBatch: MAX_BATCH_BYTES },
  });
  registerCommandRoutes(app, services);
  registerDeletionPage(app, services);
  registerWebFonts(app);
  scheduleCleanup(app, services);
  return app;
}
