import { type RawBuilder, sql } from 'kysely';
import { connectDatabase } from '../../apps/server/src/database/connection';
import type { Demo } from '../browser/start-demo';

const PROJECT_NAME_PADDING = ', druhá etapa rekonštrukcie s prístavbou podzemných garáží';

function padColumn(columnName: string, length: number, padding: string): RawBuilder<string> {
  return sql`rpad(${sql.ref(columnName)}, ${length}, ${padding})`;
}

/** Pads the names of the company, its members and its projects to their length limits. Call it before `openPhone`. */
export async function lengthenDemoTexts(demo: Demo): Promise<void> {
  const database = await connectDatabase(demo.databaseUrl, 1);
  const displayName = padColumn('displayName', 80, ' Hviezdoslav Podhradský-Belohorský');
  const project = {
    name: padColumn('name', 120, PROJECT_NAME_PADDING),
    client: padColumn('client', 120, ' a Západoslovenská developerská spoločnosť'),
    address: padColumn('address', 200, ', priemyselná zóna za železničnou stanicou'),
  };
  const updates = [
    database.updateTable('companies').set({ name: padColumn('name', 120, ' a pozemné staviteľstvo') }),
    database.updateTable('accounts').set({ displayName }),
    database.updateTable('members').set({ displayName }),
    database.updateTable('projects').set(project),
    database.updateTable('shifts').set({ projectName: padColumn('projectName', 120, PROJECT_NAME_PADDING) }),
  ];
  for (const update of updates) await update.execute();
  await database.destroy();
}
