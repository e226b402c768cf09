import { sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import { authMigration } from './migrations/001-auth';
import { companyMigration } from './migrations/002-company';
import { membersMigration } from './migrations/003-members';
import { syncMigration } from './migrations/004-sync';
import { projectsMigration } from './migrations/005-projects';
import { attendanceMigration } from './migrations/006-attendance';
import { logMigration } from './migrations/007-log';
import { materialsMigration } from './migrations/008-materials';
import { toolsMigration } from './migrations/009-tools';
import { photosMigration } from './migrations/010-photos';
import { addressesMigration } from './migrations/011-addresses';
import { tasksMigration } from './migrations/012-tasks';
import { chatMigration } from './migrations/013-chat';
import { logSignaturesMigration } from './migrations/014-log-signatures';
import { projectDetailsMigration } from './migrations/015-project-details';
import { alertsMigration } from './migrations/016-alerts';
import type { Database } from './tables';

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** Applied in the order of their names. A released migration is never edited or renamed. */
const MIGRATIONS: Record<string, Migration> = {
  '001-auth': createMigration(authMigration),
  '002-company': createMigration(companyMigration),
  '003-members': createMigration(membersMigration),
  '004-sync': createMigration(syncMigration),
  '005-projects': createMigration(projectsMigration),
  '006-attendance': createMigration(attendanceMigration),
  '007-log': createMigration(logMigration),
  '008-materials': createMigration(materialsMigration),
  '009-tools': createMigration(toolsMigration),
  '010-photos': createMigration(photosMigration),
  '011-addresses': createMigration(addressesMigration),
  '012-tasks': createMigration(tasksMigration),
  '013-chat': createMigration(chatMigration),
  '014-log-signatures': createMigration(logSignaturesMigration),
  '015-project-details': createMigration(projectDetailsMigration),
  '016-alerts': createMigration(alertsMigration),
};

/** Applies the pending migrations. `Migrator` takes an advisory lock, so several processes can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('database migration failed', { cause: error });
}
