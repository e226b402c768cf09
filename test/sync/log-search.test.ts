import { expect } from 'vitest';
import { searchLogEntries } from '../../apps/mobile/src/features/log/search/search-queries';
import { createTestLogEntry } from '../../apps/server/test/support/test-records';
import { test } from './support/sync-test';

test.for([
  { query: ' VYSTUZ  venca', matchCount: 1 },
  { query: 'žeriav', matchCount: 1 },
  { query: 'výstuž stropu', matchCount: 0 },
  { query: '%', matchCount: 0 },
  { query: '2027', matchCount: 0 },
])('finds $matchCount entries for $query', async ({ query, matchCount }, { openPhone, manager, projectId }) => {
  await createTestLogEntry(manager, projectId, { formalText: 'Kontrola výstuže venca.', machines: ['Autožeriav'] });
  const { runtime } = await openPhone(manager);

  expect(await searchLogEntries(runtime.store.database, { projectId, query, limit: 10 })).toHaveLength(matchCount);
});
