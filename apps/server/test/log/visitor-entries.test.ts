import { expect } from 'vitest';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { createEditInput, createRevisionKey, createVisitorEntryInput } from '../support/test-log';

test("stores a visitor's entry with their name, role and signature", async ({ manager, projectId }) => {
  const input = createVisitorEntryInput(projectId);

  await manager.createVisitorEntry(input);

  expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ visitor: input.visitor, authorUid: manager.uid }]);
});

test("refuses an owner's edit of a visitor's entry", async ({ owner, projectId }) => {
  const entry = createVisitorEntryInput(projectId);
  await owner.createVisitorEntry(entry);

  const response = await owner.updateLogEntry(createEditInput(entry));

  expect(response.body).toMatchObject({ code: 'visitor_entry_locked' });
});

test("refuses an owner's deletion of a visitor's entry", async ({ owner, projectId }) => {
  const entry = createVisitorEntryInput(projectId);
  await owner.createVisitorEntry(entry);

  const response = await owner.deleteLogEntry(createRevisionKey(entry));

  expect(response.body).toMatchObject({ code: 'visitor_entry_locked' });
});
