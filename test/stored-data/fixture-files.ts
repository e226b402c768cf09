import path from 'node:path';
import type { CommandName, Instant, RecordType } from '@logbook/domain';
import type { TestMember } from '../../apps/server/test/support/create-test-company';
import type { TestPhone } from '../sync/support/test-phone';

export const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixture');

export const FIXTURE_PATHS = {
  manifest: path.join(FIXTURE_DIRECTORY, 'manifest.json'),
  serverDump: path.join(FIXTURE_DIRECTORY, 'server.sql'),
  serverMedia: path.join(FIXTURE_DIRECTORY, 'media'),
  phoneDatabase: path.join(FIXTURE_DIRECTORY, 'phone.sqlite'),
  phoneFiles: path.join(FIXTURE_DIRECTORY, 'phone-files'),
};

export interface FixtureManifest {
  createdAt: Instant;
  /** The owner's session, which exists only in the dump. */
  session: TestMember['session'];
  /** The number of records of each type that the owner receives from the dump. */
  recordCounts: Partial<Record<RecordType, number>>;
  pendingCommands: CommandName[];
  phoneFilePaths: string[];
}

export async function countRecords({ runtime }: TestPhone): Promise<FixtureManifest['recordCounts']> {
  const rows = await runtime.store.database
    .selectFrom('records')
    .select((builder) => ['type', builder.fn.countAll<number>().as('recordCount')])
    .groupBy('type')
    .execute();
  return Object.fromEntries(rows.map(({ type, recordCount }) => [type, recordCount]));
}
