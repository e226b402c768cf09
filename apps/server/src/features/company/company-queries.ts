import type { Company } from '@logbook/domain';
import type { Database } from '../../database/tables';

export function getCompany(database: Database, companyId: string): Promise<Required<Company>> {
  return database
    .selectFrom('companies')
    .select(['id', 'name', 'logoUrl', 'inviteCode', 'createdAt'])
    .select(['standardDayMinutes', 'breakAfterMinutes', 'breakMinutes'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
}

export async function findCompanyIdByInviteCode(database: Database, inviteCode: string): Promise<string | undefined> {
  const row = await database
    .selectFrom('companies')
    .select('id')
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirst();
  return row?.id;
}

export async function insertCompany(database: Database, company: Required<Company>): Promise<void> {
  await database.insertInto('companies').values(company).execute();
}

export async function updateLogoUrl(database: Database, companyId: string, logoUrl: string): Promise<void> {
  await database.updateTable('companies').set({ logoUrl }).where('id', '=', companyId).execute();
}
