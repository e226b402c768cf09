import { sql } from 'kysely';
import type { TestSite } from './access-test';

/** Returns the company's rows of every table that has a `company_id`, and its own row, each as JSON. */
export async function dumpCompanyRows({ server: { database }, companyId }: TestSite): Promise<string[]> {
  const { rows: tables } = await sql<{ name: string }>`
    select relname as name from pg_attribute join pg_class on pg_class.oid = attrelid
    where attname = 'company_id' and relkind = 'r'
  `.execute(database);
  const selections = tables.map(
    ({ name }) => sql`select to_json(stored)::text from ${sql.table(name)} as stored where company_id = ${companyId}`,
  );
  const { rows } = await sql<{ json: string }>`
    select to_json(companies)::text as json from companies where id = ${companyId}
    union all ${sql.join(selections, sql` union all `)} order by json
  `.execute(database);
  return rows.map((row) => row.json);
}
