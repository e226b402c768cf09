import type { Company } from '@logbook/domain';
import type { Insertable, Updateable } from 'kysely';
import type { Database, Tables } from '../../database/tables';

export type CompanyRowChanges = Updateable<Tables['companies']>;

export function getCompany(database: Database, companyId: string): Promise<Required<Company>> {
  return database
    .selectFrom('companies')
    .select(['id', 'name', 'ico', 'address', 'logoUrl', 'inviteCode', 'createdAt'])
    .select(['standardDayMinutes', 'breakAfterMinutes', 'breakMinutes'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
}

/** Ignores a closed company. */
export async function findCompanyIdByInviteCode(database: Database, inviteCode: string): Promise<string | undefined> {
  const row = await database
    .selectFrom('companies')
    .select('id')
    .where('inviteCode', '=', inviteCode)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  return row?.id;
}

export async function insertCompany(database: Database, company: Insertable<Tables['companies']>): Promise<void> {
  await database.insertInto('companies').values(company).execute();
}

export async function updateCompanyFields(
  database: Database,
  companyId: string,
  changes: CompanyRowChanges,
): Promise<void> {
  await database.updateTable('companies').set(changes).where('id', '=', companyId).execute();
}
