import { connectDatabase } from '../../apps/server/src/database/connection';
import type { Database } from '../../apps/server/src/database/tables';
import type { Demo } from '../browser/start-demo';

type ListStatements = (database: Database) => { execute: () => Promise<unknown> }[];

/** Executes the statements in order. They bypass the change log, so call it before `openPhone`. */
export async function updateDemoDatabase(demo: Demo, listStatements: ListStatements): Promise<void> {
  const database = await connectDatabase(demo.databaseUrl, 1);
  try {
    for (const statement of listStatements(database)) await statement.execute();
  } finally {
    await database.destroy();
  }
}
