import fastifyFormBody from '@fastify/formbody';
import { ApiError, type Credentials, ENDPOINTS, type Language, languageSchema, parseInput } from '@logbook/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { convertToApiError } from '../../../errors/convert-to-api-error';
import { reportServerError } from '../../../http/send-error';
import type { Services } from '../../../services';
import { deleteAccount } from './delete-account';
import { type DeletionPageState, renderDeletionPage } from './render-deletion-page';

interface DeletionForm extends Credentials {
  confirmation: string;
}

const PAGE_PATH = '/account-deletion';
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; form-action 'self'; frame-ancestors 'none'";

const fieldSchema = Joi.string().failover('');
const formSchema = Joi.object<DeletionForm, true>({
  email: fieldSchema,
  password: fieldSchema,
  confirmation: fieldSchema,
}).unknown();
const querySchema = Joi.object<{ language: Language }, true>({ language: languageSchema.failover('sk') }).unknown();

function sendPage(reply: FastifyReply, state: Omit<DeletionPageState, 'language'>): FastifyReply {
  const { language } = parseInput(querySchema, reply.request.query);
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .send(renderDeletionPage({ ...state, language }));
}

async function handleSubmission(
  services: Services,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { email, password, confirmation } = parseInput(formSchema, request.body ?? {});
  try {
    if (confirmation !== 'on') throw new ApiError('invalid_input', '"confirmation" must be "on"');
    await deleteAccount(services, parseInput(ENDPOINTS.createSession.inputSchema, { email, password }), request.ip);
  } catch (error) {
    reportServerError(services.errorReporter, request, error);
    const { status, code } = convertToApiError(error);
    return sendPage(reply.status(status), { email, errorCode: code });
  }
  return sendPage(reply, { isDeleted: true });
}

/** Serves the form that deletes an account without the app. It uses no cookie, so it needs no CSRF token. */
export function registerDeletionPage(app: FastifyInstance, services: Services): void {
  // The plugin scope keeps the form parser away from the API's routes.
  app.register(async (scope) => {
    await scope.register(fastifyFormBody);
    scope.get(PAGE_PATH, (_request, reply) => sendPage(reply, {}));
    scope.post(PAGE_PATH, (request, reply) => handleSubmission(services, request, reply));
  });
}
