import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { createAbsenceInput } from '../support/test-absences';

test('sends a worker only their own absences', async ({ manager, worker }) => {
  const input = createAbsenceInput(worker.uid);
  await getBody(manager.createAbsence(input));
  await getBody(manager.createAbsence(createAbsenceInput(manager.uid, { kind: 'sickness' })));

  expect(await pullEntities(worker, 'absence')).toEqual([{ ...input, createdBy: manager.uid }]);
});

test('removes a deleted absence from the phone of its member', async ({ manager, worker }) => {
  const input = createAbsenceInput(worker.uid);
  await getBody(manager.createAbsence(input));

  await getBody(manager.deleteAbsence({ id: input.id, uid: worker.uid }));

  expect(await pullEntities(worker, 'absence')).toEqual([]);
});

test.for([
  { name: 'shares a day with another', from: '2027-01-08', to: '2027-01-12', code: 'absence_overlap' },
  { name: 'ends before it starts', from: '2027-02-02', to: '2027-02-01', code: 'invalid_input' },
  { name: 'exceeds a year', from: '2027-02-01', to: '2028-02-02', code: 'invalid_input' },
])('refuses an absence that $name', async ({ from, to, code }, { manager, worker }) => {
  await getBody(manager.createAbsence(createAbsenceInput(worker.uid)));

  const response = await manager.createAbsence(createAbsenceInput(worker.uid, { from, to }));

  expect(response.body).toMatchObject({ code });
});
