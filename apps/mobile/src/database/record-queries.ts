import { addDays, type DayRange, type EntityByType, type RecordType } from '@logbook/domain';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from './tables';

/** An entity as the phone shows it. `isPending` is set until the server accepts its local changes. */
export type Local<Entity> = Entity & { isPending: boolean };

interface RecordFilter<Entity> {
  scopeId?: string;
  days?: DayRange;
  /** Text fields of the entity that must equal the given values. */
  fields?: Partial<Record<keyof Entity, string>>;
}

interface RecordListOptions<Entity> extends RecordFilter<Entity> {
  order?: 'asc' | 'desc';
  limit?: number;
}

type RecordQuery = SelectQueryBuilder<Tables, 'records', object>;

/** Returns the SQL expression for a top-level field of the visible entity. */
export function selectField<Value = string>(fieldName: string): RawBuilder<Value> {
  return sql`data ->> ${sql.lit(fieldName)}`;
}

/** Starts a query over the visible records of `type`. Literals let SQLite use partial and expression indexes. */
export function selectRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  { scopeId, days, fields = {} }: RecordFilter<EntityByType[Type]> = {},
): RecordQuery {
  const fieldFilters = Object.entries<string | undefined>(fields).filter(([, value]) => value !== undefined);
  let query = database.selectFrom('records').where('type', '=', sql.lit<RecordType>(type));
  // A field filter implies this condition, which would keep a count from reading only an index.
  if (fieldFilters.length === 0) query = query.where('data', 'is not', null);
  if (scopeId) query = query.where('scopeId', '=', scopeId);
  if (days) query = query.where('sortKey', '>=', days.from).where('sortKey', '<', addDays(days.to, 1));
  for (const [fieldName, value] of fieldFilters) query = query.where(selectField<unknown>(fieldName), '=', value);
  return query;
}

/** Runs a query from `selectRecords` and parses its entities. */
export async function readEntities<Entity>(query: RecordQuery): Promise<Local<Entity>[]> {
  const rows = await query.select(['data', 'patchState']).$narrowType<{ data: string }>().execute();
  return rows.map((row) => ({ ...(JSON.parse(row.data) as Entity), isPending: row.patchState === 'pending' }));
}

export function listRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  { order = 'asc', limit, ...filter }: RecordListOptions<EntityByType[Type]> = {},
): Promise<Local<EntityByType[Type]>[]> {
  const query = selectRecords(database, type, filter).orderBy('sortKey', order);
  return readEntities(limit === undefined ? query : query.limit(limit));
}

export async function findRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  id: string,
): Promise<Local<EntityByType[Type]> | undefined> {
  const [entity] = await readEntities<EntityByType[Type]>(selectRecords(database, type).where('id', '=', id));
  return entity;
}

export async function hasRecords(database: Database, type: RecordType): Promise<boolean> {
  return (await selectRecords(database, type).select('id').limit(1).executeTakeFirst()) !== undefined;
}

export async function countAllRecords(database: Database): Promise<number> {
  const query = database.selectFrom('records').select(database.fn.countAll<number>().as('recordCount'));
  return (await query.executeTakeFirstOrThrow()).recordCount;
}
