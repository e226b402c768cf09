import { SOCKET_PATH } from '@logbook/domain';

const HTML_RESPONSES = { default: { description: 'The page', content: { 'text/html': {} } } };
const FONT_RESPONSES = { 200: { description: 'The font', content: { 'font/ttf': {} } } };
const HEALTH_SCHEMA = { type: 'object', required: ['status'], properties: { status: { const: 'ok' } } };
const DELETION_FORM_SCHEMA = {
  type: 'object',
  required: ['email', 'password', 'confirmation'],
  properties: { email: { type: 'string' }, password: { type: 'string' }, confirmation: { const: 'on' } },
};

/** The OpenAPI path items of the routes that are not operations of the domain's contract. */
export const PLAIN_ROUTE_PATHS: Record<string, object> = {
  '/health': {
    get: {
      operationId: 'getHealth',
      summary: 'Test the connection to the database.',
      responses: {
        200: { description: 'Success', content: { 'application/json': { schema: HEALTH_SCHEMA } } },
        default: { $ref: '#/components/responses/error' },
      },
    },
  },
  '/openapi.json': {
    get: {
      operationId: 'getOpenApiDocument',
      summary: 'Get this document.',
      responses: { 200: { description: 'Success', content: { 'application/json': {} } } },
    },
  },
  '/account-deletion': {
    get: {
      operationId: 'getDeletionForm',
      summary: 'Get the web form that deletes an account without the app.',
      parameters: [{ name: 'language', in: 'query', schema: { enum: ['sk', 'en'] } }],
      responses: HTML_RESPONSES,
    },
    post: {
      operationId: 'submitDeletionForm',
      summary: 'Delete an account through the web form.',
      requestBody: {
        required: true,
        content: { 'application/x-www-form-urlencoded': { schema: DELETION_FORM_SCHEMA } },
      },
      responses: HTML_RESPONSES,
    },
  },
  '/fonts/barlow-medium.ttf': {
    get: { operationId: 'getMediumFont', summary: "Get the web form's medium font.", responses: FONT_RESPONSES },
  },
  '/fonts/barlow-bold.ttf': {
    get: { operationId: 'getBoldFont', summary: "Get the web form's bold font.", responses: FONT_RESPONSES },
  },
  [SOCKET_PATH]: {
    get: {
      operationId: 'openSocket',
      summary: 'Open the WebSocket that announces changes.',
      description:
        'Send `{ token }` first. The server answers `{ type: "ready" }`, and then sends `{ type, scopeId }` with the type `scope_changed` or `message_added`.',
      responses: { 101: { description: 'Switching Protocols' } },
    },
  },
};
