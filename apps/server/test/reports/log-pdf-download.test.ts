import { expect } from 'vitest';
import { THIS_WEEK } from '../support/download-report';
import { test } from '../support/server-test';
import { createTestLogEntry, createTestProject } from '../support/test-records';

test('names the file in ASCII', async ({ manager }) => {
  const projectId = await createTestProject(manager, { name: 'Dom "Ľubica"\r\n/č. 2' });
  await createTestLogEntry(manager, projectId);

  const response = await manager.downloadLogReport({ projectId, ...THIS_WEEK });

  expect(response.headers.get('content-disposition')).toBe(
    'attachment; filename="stavebny-dennik-dom-lubica-c.-2-2027-01-04-2027-01-08.pdf"',
  );
});

test('answers nothing_to_export for a range without entries', async ({ manager, projectId }) => {
  const response = await manager.downloadLogReport({ projectId, ...THIS_WEEK });

  expect(response).toMatchObject({ status: 404, body: { code: 'nothing_to_export' } });
});

test("refuses another company's project", async ({ manager, projectId, otherCompany }) => {
  await createTestLogEntry(manager, projectId);

  const response = await otherCompany.owner.downloadLogReport({ projectId, ...THIS_WEEK });

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});
