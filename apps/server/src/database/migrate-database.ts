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
import { toolsMigration } from './migrations/020-tools';
import { photosMigration } from './migrations/030-photos';
import { addressesMigration } from './migrations/030-addresses';
import { tasksMigration } from './migrations/040-tasks';
import { chatMigration } from './migrations/041-chat';
import { logSignaturesMigration } from './migrations/040-log-signatures';
import { projectDetailsMigration } from './migrations/041-project-details';
import { alertsMigration } from './migrations/042-alerts';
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
  '020-tools': createMigration(toolsMigration),
  '030-photos': createMigration(photosMigration),
  '030-addresses': createMigration(addressesMigration),
  '040-tasks': createMigration(tasksMigration),
  '041-chat': createMigration(chatMigration),
  '040-log-signatures': createMigration(logSignaturesMigration),
  '041-project-details': createMigration(projectDetailsMigration),
  '042-alerts': createMigration(alertsMigration),
};

/** Applies the pending migrations. `Migrator` takes an advisory lock, so several processes can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('database migration failed', { cause: error });
}
