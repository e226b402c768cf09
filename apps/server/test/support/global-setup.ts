import type { TestProject } from 'vitest/node';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDatabase } from '../../dev/database-administration';
import type {} from './provided-context';

export default async function setUpDatabase(project: TestProject): Promise<() => Promise<void>> {
  const databaseUrl = createTemporaryDatabaseUrl();
  const database = await prepareDatabase(databaseUrl, 1);
  await database.destroy();
  project.provide('databaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
