import { isErrorCode, MAX_SHAPE_COUNT, MAX_STROKE_POINT_COUNT, type Point, type Shape } from '@logbook/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { OPERATIONS } from '../support/api-client';
import { createPhotoInput } from '../support/test-photos';
import { test } from './support/access-test';
import { createValidRequest } from './support/create-valid-input';
import { type FieldValues, getFieldValues } from './support/field-values';
import { listFields, replaceField } from './support/input-fields';
import { COMMAND_NAMES, OPERATION_NAMES, sendBatchEntry, sendOperation } from './support/send-operation';

const SEED = 20_270_108;
const NAMES_WITH_INPUT = OPERATION_NAMES.filter(
  (name) => Object.keys(OPERATIONS[name].inputSchema.describe().keys as object).length > 0,
);
// A batch answers 200 with an error per entry.
const NAMES_WITHOUT_BATCH = NAMES_WITH_INPUT.filter((name) => name !== 'runBatch');

/** Generates a field of `validInput` with a value of `kind`. */
function createFieldArbitrary(validInput: object, kind: keyof FieldValues) {
  const fields = listFields(validInput).flatMap(({ path, value: validValue }) =>
    getFieldValues(validValue)[kind].map((value) => ({ path, value })),
  );
  return fc.constantFrom(...fields);
}

test.for(NAMES_WITHOUT_BATCH)('%s refuses a malformed field with a clear 4xx', async (name, { server, site }) => {
  const request = await createValidRequest(site, name);

  const property = fc.asyncProperty(createFieldArbitrary(request.input, 'malformed'), async (field) => {
    const { status, body } = await sendOperation(server, { ...request, input: replaceField(request.input, field) });

    expect(status).toBeOneOf([400, 401]);
    expect(body).toEqual({ code: expect.toSatisfy(isErrorCode), message: expect.any(String) });
  });

  await fc.assert(property, { seed: SEED, numRuns: 10 });
});

test.for(COMMAND_NAMES)('%s refuses a malformed field in a batch', async (name, { server, sharedSite }) => {
  const request = await createValidRequest(sharedSite, name);

  const property = fc.asyncProperty(createFieldArbitrary(request.input, 'malformed'), async (field) => {
    expect(await sendBatchEntry(server, { ...request, input: replaceField(request.input, field) })).toBe(400);
  });

  await fc.assert(property, { seed: SEED + 1, numRuns: 3 });
});

test.for(NAMES_WITH_INPUT)('%s answers an extreme value without a 5xx', async (name, { server, site }) => {
  const { input: validInput } = await createValidRequest(site, name);

  const property = fc.asyncProperty(createFieldArbitrary(validInput, 'extreme'), async (field) => {
    const request = await createValidRequest(site, name);

    const { status } = await sendOperation(server, { ...request, input: replaceField(request.input, field) });

    expect(status).toBeLessThan(500);
  });

  await fc.assert(property, { seed: SEED, numRuns: 2 });
});

test('a batch entry of over 250,000 values is refused before its validation', async ({ server, sharedSite }) => {
  const request = await createValidRequest(sharedSite, 'signDay');
  const input = { ...request.input, strokes: [Array.from({ length: 100_000 }, () => [1, 1])] };

  expect(await sendBatchEntry(server, { ...request, input })).toBe(413);
});

test('a batch accepts a photo with the largest annotation', async ({ server, site: { worker, projectId } }) => {
  const otherPoints = Array.from({ length: MAX_STROKE_POINT_COUNT - 1 }, (): Point => [1, 1]);
  const stroke: Shape = { type: 'pen', color: 'red', points: [[0, 0], ...otherPoints] };
  const shapes = Array.from({ length: MAX_SHAPE_COUNT }, () => stroke);
  const input = createPhotoInput(projectId, { shapes });

  expect(await sendBatchEntry(server, { name: 'createPhoto', input, token: worker.session.token })).toBe(200);
});

test('the deletion form refuses arbitrary fields with a 4xx', async ({ server }) => {
  const fieldArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('a\0b', '../../secret'));

  const property = fc.asyncProperty(fieldArbitrary, fieldArbitrary, async (email, password) => {
    const body = new URLSearchParams({ email, password, confirmation: 'on' });

    const response = await fetch(`${server.url}/account-deletion?language=%00`, { method: 'POST', body });

    expect(response.status).toBe(400);
  });

  await fc.assert(property, { seed: SEED, numRuns: 15 });
});
