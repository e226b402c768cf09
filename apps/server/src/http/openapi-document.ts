import {
  COMMANDS,
  type Endpoint,
  ENDPOINTS,
  ERROR_STATUSES,
  IDEMPOTENCY_KEY_HEADER,
  LAST_RECEIPT_HEADER,
  RECORDED_AT_HEADER,
  SENT_AT_HEADER,
} from '@logbook/domain';
import type { FastifyInstance } from 'fastify';
import packageJson from '../../package.json';
import { convertToJsonSchema } from './convert-to-json-schema';
import { PLAIN_ROUTE_PATHS } from './plain-route-paths';

/** JSON Schemas generated from the domain's TypeScript types. */
export interface ResponseSchemas {
  schemaByOperationName: Record<string, object>;
  /** The targets of `$ref`. */
  schemaByTypeName: Record<string, object>;
}

const PATH_PARAMETER_PATTERN = /:(\w+)/g;
const FILE_CONTENT = { '*/*': {} };

const COMMAND_HEADERS = [
  { name: IDEMPOTENCY_KEY_HEADER, in: 'header', schema: { type: 'string', format: 'uuid' } },
  { name: LAST_RECEIPT_HEADER, in: 'header', schema: { type: 'string', format: 'uuid' } },
  { name: RECORDED_AT_HEADER, in: 'header', schema: { type: 'string', format: 'date-time' } },
  { name: SENT_AT_HEADER, in: 'header', schema: { type: 'string', format: 'date-time' } },
];

const ERROR_SCHEMA = {
  type: 'object',
  required: ['code', 'message'],
  properties: { code: { enum: Object.keys(ERROR_STATUSES) }, message: { type: 'string' } },
};

/** Distributes the keys of `endpoint.inputSchema` over path parameters, query parameters and the request body. */
function describeInput(endpoint: Endpoint): { parameters: object[]; requestBody?: object } {
  const { properties = {}, required = [] } = convertToJsonSchema(endpoint.inputSchema);
  const pathNames = [...endpoint.path.matchAll(PATH_PARAMETER_PATTERN)].map((match) => match[1]);
  const isBodyField = (name: string): boolean => endpoint.method !== 'GET' && !pathNames.includes(name);

  const parameters = Object.entries(properties)
    .filter(([name]) => !isBodyField(name))
    .map(([name, schema]) => ({
      name,
      in: pathNames.includes(name) ? 'path' : 'query',
      required: required.includes(name),
      schema,
    }));
  if (endpoint.fileTransfer === 'upload') return { parameters, requestBody: { required: true, content: FILE_CONTENT } };

  const bodyFields = Object.entries(properties).filter(([name]) => isBodyField(name));
  if (bodyFields.length === 0) return { parameters };

  const schema = {
    type: 'object',
    properties: Object.fromEntries(bodyFields),
    required: required.filter(isBodyField),
    additionalProperties: false,
  };
  return { parameters, requestBody: { required: true, content: { 'application/json': { schema } } } };
}

function describeOperation(name: string, endpoint: Endpoint, schema: object | undefined): object {
  const { parameters, requestBody } = describeInput(endpoint);
  const content = endpoint.fileTransfer === 'download' ? FILE_CONTENT : { 'application/json': { schema } };
  return {
    operationId: name,
    summary: endpoint.summary,
    description: `Minimum access level: ${endpoint.access}.`,
    security: endpoint.access === 'anonymous' ? [] : [{ sessionToken: [] }],
    parameters: name in COMMANDS ? [...parameters, ...COMMAND_HEADERS] : parameters,
    requestBody,
    responses: { 200: { description: 'Success', content }, default: { $ref: '#/components/responses/error' } },
  };
}

function createOpenApiDocument(responseSchemas: ResponseSchemas | undefined): object {
  const paths = { ...PLAIN_ROUTE_PATHS };
  for (const [name, endpoint] of Object.entries<Endpoint>({ ...ENDPOINTS, ...COMMANDS })) {
    const path = endpoint.path.replace(PATH_PARAMETER_PATTERN, '{$1}');
    const operation = describeOperation(name, endpoint, responseSchemas?.schemaByOperationName[name]);
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Stavebný denník API', version: packageJson.version },
    paths,
    components: {
      schemas: responseSchemas?.schemaByTypeName,
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      responses: { error: { description: 'Error', content: { 'application/json': { schema: ERROR_SCHEMA } } } },
    },
  };
}

export function registerOpenApiDocument(
  app: FastifyInstance,
  loadResponseSchemas?: () => Promise<ResponseSchemas>,
): void {
  let document: object | undefined;
  app.get('/openapi.json', async () => {
    document ??= createOpenApiDocument(await loadResponseSchemas?.());
    return document;
  });
}
