import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { test } from '../support/server-test';
import { pullMember } from '../support/test-members';

test('saves the name and the language to the account', async ({ worker }) => {
  await worker.updateProfile({ displayName: 'Jožo Baláž', language: 'en' });

  expect((await getBody(worker.getIdentity({}))).account).toMatchObject({
    displayName: 'Jožo Baláž',
    language: 'en',
  });
});

test('renames the member for colleagues', async ({ manager, worker }) => {
  await worker.updateProfile({ displayName: 'Jožo Baláž' });

  expect(await pullMember(manager, worker.uid)).toMatchObject({ displayName: 'Jožo Baláž' });
});

test('rejects an empty change', async ({ worker }) => {
  expect(await worker.updateProfile({})).toMatchObject({ status: 400 });
});
