import { describe, expect } from 'vitest';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { getInstant } from '../support/test-inputs';
import { createTestShift } from '../support/test-records';

describe('updateCompany', () => {
  test('sends the new details to every member', async ({ owner, worker }) => {
    await owner.updateCompany({ companyId: owner.companyId, ico: '12 345 678', address: ' Hlavná 1, Trnava ' });

    expect(await pullEntities(worker, 'company')).toMatchObject([
      { name: 'Stavby Kováč s.r.o.', ico: '12345678', address: 'Hlavná 1, Trnava' },
    ]);
  });

  test('applies new work rules to later days only', async ({ owner, worker, projectId }) => {
    await createTestShift(worker, projectId, getInstant('7:00', '2027-01-07'), getInstant('16:30', '2027-01-07'));

    await owner.updateCompany({ companyId: owner.companyId, standardDayMinutes: 450, breakMinutes: 45 });
    await createTestShift(worker, projectId, getInstant('7:00'), getInstant('16:30'));

    expect(await pullEntities(worker, 'shift')).toMatchObject([
      { breakMin: 30, workedMin: 540, overtimeMin: 60 },
      { breakMin: 45, workedMin: 525, overtimeMin: 75 },
    ]);
  });

  test.for([
    { name: 'a blank name', changes: { name: ' ' } },
    { name: 'an IČO of 3 digits', changes: { ico: '123' } },
    { name: 'standardDayMinutes 0', changes: { standardDayMinutes: 0 } },
    { name: 'breakMinutes 121', changes: { breakMinutes: 121 } },
    { name: 'breakAfterMinutes 119', changes: { breakAfterMinutes: 119 } },
  ])('rejects $name', async ({ changes }, { owner }) => {
    const response = await owner.updateCompany({ companyId: owner.companyId, ...changes });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
  });
});
