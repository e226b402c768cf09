import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { createProjectInput } from '../support/test-inputs';

const JSON_TYPE = 'application/json';

describe('invalid input', () => {
  test.for([
    { field: 'radiusM', value: 49 },
    { field: 'lat', value: 1e308 },
    { field: 'name', value: 'Dom\0' },
    { field: 'name', value: undefined },
    { field: 'startDate', value: '2027-02-30' },
    { field: 'id', value: 'not-a-uuid' },
    { field: 'status', value: 'closed' },
  ])('gets 400 naming $field for $value', async ({ field, value }, { manager }) => {
    const response = await manager.createProject(createProjectInput(manager.companyId, { [field]: value }));

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'invalid_input', message: expect.stringContaining(`"${field}"`) },
    });
  });

  test.for(['idempotency-key', 'x-recorded-at', 'x-sent-at'])(
    'gets 400 naming the header %s',
    async (name, { manager }) => {
      const response = await manager.createProject(createProjectInput(manager.companyId), { headers: { [name]: 'x' } });

      expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(`"${name}"`) } });
    },
  );

  test.for([
    { name: 'malformed JSON', body: '{', contentType: JSON_TYPE, code: 'invalid_input' },
    { name: 'a JSON string', body: '"text"', contentType: JSON_TYPE, code: 'invalid_input' },
    {
      name: 'deep nesting',
      body: `{"email":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
      contentType: JSON_TYPE,
      code: 'invalid_input',
    },
    { name: 'XML', body: '<a/>', contentType: 'application/xml', code: 'invalid_input' },
    { name: 'more than 1 MB', body: ' '.repeat(1024 * 1024 + 1), contentType: JSON_TYPE, code: 'payload_too_large' },
  ])('gets $code for $name', async ({ body, contentType, code }, { server }) => {
    const response = await fetch(`${server.url}/sessions`, {
      method: 'POST',
      headers: { 'content-type': contentType },
      body,
    });

    expect(await response.json()).toEqual({ code, message: expect.any(String) });
  });

  test.for([
    { path: '/unknown', code: 'not_found' },
    { path: '/dev/mailbox', code: 'not_found' },
    { path: '/sync/%E0%A4%A', code: 'invalid_input' },
  ])('gets $code for the path $path', async ({ path, code }, { server }) => {
    const response = await fetch(server.url + path);

    expect(await response.json()).toEqual({ code, message: expect.any(String) });
  });
});

test('prefers a path parameter to a body field of the same name', async ({ server, manager }) => {
  const id = randomUUID();

  await fetch(`${server.url}/projects/${manager.companyId}/${id}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${manager.session.token}`, 'content-type': JSON_TYPE },
    body: JSON.stringify(createProjectInput(randomUUID())),
  });

  expect(await pullEntities(manager, 'project')).toMatchObject([{ id, companyId: manager.companyId }]);
});
