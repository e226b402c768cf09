import Ajv2020 from 'ajv/dist/2020';
import { expect } from 'vitest';
import { generateResponseSchemas } from '../../dev/generate-response-schemas';
import { test, type TestSite } from '../access/support/access-test';
import { createValidRequest } from '../access/support/create-valid-input';
import { COMMAND_NAMES, sendOperation } from '../access/support/send-operation';
import { getBody } from '../support/api-client';
import { listRegisteredRoutes } from '../support/list-registered-routes';
import { pullScope } from '../support/pull-records';

interface OpenApiDocument {
  paths: Record<string, Record<string, { parameters?: { name: string }[] }>>;
}

async function fetchDocument(serverUrl: string): Promise<OpenApiDocument> {
  const response = await fetch(`${serverUrl}/openapi.json`);
  return (await response.json()) as OpenApiDocument;
}

/** Leaves records of every type. `closeProject` is omitted, because later commands need an active project. */
async function runEveryCommand(site: TestSite): Promise<void> {
  for (const name of COMMAND_NAMES.filter((commandName) => commandName !== 'closeProject')) {
    await getBody(sendOperation(site.server, await createValidRequest(site, name)));
  }
}

test('describes every route that Fastify registers', async ({ server }) => {
  const { paths } = await fetchDocument(server.url);

  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(routes.sort()).toEqual(await listRegisteredRoutes());
});

test('has no route with a token, code, password or e-mail address in its URL', async ({ server }) => {
  const { paths } = await fetchDocument(server.url);

  const operations = Object.values(paths).flatMap((pathItem) => Object.values(pathItem));
  const parameterNames = operations.flatMap(({ parameters = [] }) => parameters.map(({ name }) => name));
  expect(parameterNames.join()).not.toMatch(/token|code|password|email/i);
});

test('separates the path parameters, headers and body of a command', async ({ server }) => {
  const document = await fetchDocument(server.url);

  const operation = {
    operationId: 'checkIn',
    parameters: [
      { name: 'projectId', in: 'path', required: true },
      { name: 'id', in: 'path', required: true },
      { name: 'idempotency-key', in: 'header' },
      { name: 'x-last-receipt', in: 'header' },
      { name: 'x-recorded-at', in: 'header' },
      { name: 'x-sent-at', in: 'header' },
    ],
    requestBody: { content: { 'application/json': { schema: { required: ['fix', 'inAt'] } } } },
  };
  expect(document).toMatchObject({ paths: { '/shifts/{projectId}/{id}': { put: operation } } });
});

test('the generated schema of a sync page admits exactly the fields that the server sends', async ({ site }) => {
  await runEveryCommand(site);
  const { scopes } = await getBody(site.owner.listScopes({}));
  const pulls = await Promise.all(scopes.map((scope) => pullScope(site.owner, scope.id)));
  const { schemaByOperationName, schemaByTypeName } = await generateResponseSchemas();

  const validatePage = new Ajv2020({ strict: false }).compile({
    ...schemaByOperationName.getSyncPage,
    components: { schemas: schemaByTypeName },
  });

  const isValid = (record: object) => validatePage({ records: [record], cursor: '', hasMore: false, isReset: true });
  expect(pulls.flatMap((pull) => pull.records).filter((record) => !isValid(record))).toEqual([]);
  expect(isValid({ type: 'member', id: site.owner.uid, data: {} })).toBe(false);
});
