import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';
import { getBody, type OperationName, OPERATIONS } from '../support/api-client';
import { createTestAccount } from '../support/create-test-account';
import { test, type TestSite } from './support/access-test';
import { createValidRequest } from './support/create-valid-input';
import { dumpCompanyRows } from './support/dump-company-rows';
import { listFields, replaceField } from './support/input-fields';
import { OPERATION_NAMES, type OperationRequest, sendOperation } from './support/send-operation';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** These are unique only within a company, so another company's value names a new logo or command. */
const COMPANY_SCOPED_FIELDS = ['logoId', 'entries.0.idempotencyKey'];

async function createRequest(site: TestSite, name: OperationName): Promise<OperationRequest> {
  const request = await createValidRequest(site, name);
  // A member could neither create nor join a company.
  if (OPERATIONS[name].access !== 'account') return request;
  return { ...request, token: (await createTestAccount(site.server)).session.token };
}

/** Returns the id fields of an input of `name`. Each of them identifies a stored record of `site`. */
async function listStoredIds(site: TestSite, name: OperationName) {
  const request = await createRequest(site, name);
  const idFields = listFields(request.input).filter(
    ({ path, value }) => typeof value === 'string' && UUID_PATTERN.test(value) && !COMPANY_SCOPED_FIELDS.includes(path),
  );
  if (idFields.length > 0 && OPERATIONS[name].method !== 'DELETE') await getBody(sendOperation(site.server, request));
  return idFields;
}

/** Sends a valid request of `site` once per id, with that id from `otherSite`. Describes each that is not refused. */
async function listUnrefusedIds(site: TestSite, otherSite: TestSite, name: OperationName): Promise<string[]> {
  const foreignIds = await listStoredIds(otherSite, name);
  const otherRows = await dumpCompanyRows(otherSite);

  const outcomes: string[] = [];
  for (const field of foreignIds) {
    const request = await createRequest(site, name);
    const { status } = await sendOperation(site.server, { ...request, input: replaceField(request.input, field) });
    if (![403, 404, 409].includes(status)) outcomes.push(`${field.path}: status ${status}`);
  }

  if (!isDeepStrictEqual(await dumpCompanyRows(otherSite), otherRows)) outcomes.push('the other company changed');
  return outcomes;
}

test.for(OPERATION_NAMES)("%s refuses each of another company's ids", async (name, { site, otherSite }) => {
  expect(await listUnrefusedIds(site, otherSite, name)).toEqual([]);
});
