import { type RawBuilder, sql } from 'kysely';
import type { Demo } from '../browser/start-demo';
import { updateDemoDatabase } from './update-demo-database';

const PROJECT_NAME_PADDING = ', druhá etapa rekonštrukcie s prístavbou podzemných garáží';
const ADDRESS_PADDING = ', priemyselná zóna za železničnou stanicou';
const MATERIAL_NAME_PADDING = ' so zvýšenou mrazuvzdornosťou do exteriéru';
const SENTENCE_PADDING = ' Pred betonážou treba skontrolovať hydroizoláciu a zavolať stavebný dozor.';
/** The word that the length limit can cut, with a comma or a preposition before it. */
const LAST_WORD_PATTERN = /,?( \S{1,2})? \S*$/;

function padColumn(columnName: string, length: number, padding: string): RawBuilder<string> {
  return sql`regexp_replace(rpad(${sql.ref(columnName)}, ${length}, ${padding}), ${LAST_WORD_PATTERN.source}, '')`;
}

/**
 * Pads the demo's names, titles and captions to the last whole word within their length limits, and lengthens its
 * log entries. Call it before `openPhone`.
 */
export function lengthenDemoTexts(demo: Demo): Promise<void> {
  const displayName = padColumn('displayName', 80, ' Hviezdoslav Podhradský-Belohorský');
  const project = {
    name: padColumn('name', 120, PROJECT_NAME_PADDING),
    client: padColumn('client', 120, ' a Západoslovenská developerská spoločnosť'),
    address: padColumn('address', 200, ADDRESS_PADDING),
  };
  const task = {
    title: padColumn('title', 120, ' a odviezť zvyšky debnenia zo schodiska'),
    description: padColumn('description', 400, SENTENCE_PADDING),
  };
  const tool = {
    name: padColumn('name', 120, ' s príslušenstvom a náhradným akumulátorom'),
    serial: padColumn('serial', 60, '-20417'),
  };
  const materialMove = {
    name: padColumn('name', 120, MATERIAL_NAME_PADDING),
    qty: sql<number>`qty * 1001.125`,
  };
  const logEntry = {
    formalText: sql<string>`formal_text || repeat(${SENTENCE_PADDING}, 3)`,
    address: sql<string>`'Nábrežie armádneho generála Ludvíka Svobodu 114, Trnava' || ${ADDRESS_PADDING}`,
    machines: sql<string[]>`array(select unnest(machines) || ' s výložníkom 55 m a diaľkovým ovládaním')`,
    materials: sql<string>`to_jsonb(array(
      select item || jsonb_build_object('name', item ->> 'name' || ${MATERIAL_NAME_PADDING})
      from jsonb_array_elements(materials) item
    ))`,
  };

  return updateDemoDatabase(demo, (database) => [
    database.updateTable('companies').set({ name: padColumn('name', 120, ' a pozemné staviteľstvo') }),
    database.updateTable('accounts').set({ displayName }),
    database.updateTable('members').set({ displayName }),
    database.updateTable('projects').set(project),
    database.updateTable('shifts').set({ projectName: padColumn('projectName', 120, PROJECT_NAME_PADDING) }),
    database.updateTable('tasks').set(task),
    database.updateTable('tools').set(tool),
    database.updateTable('materialMoves').set(materialMove),
    database.updateTable('logEntries').set(logEntry),
    database.updateTable('photos').set({ caption: padColumn('caption', 300, SENTENCE_PADDING) }),
    database.updateTable('messages').set({ text: padColumn('text', 160, SENTENCE_PADDING) }),
  ]);
}
