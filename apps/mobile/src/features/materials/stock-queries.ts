import {
  calculateStock,
  getProjectScopeId,
  type MaterialDirection,
  type MaterialUnit,
  type StockItem,
} from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { sql } from 'kysely';
import { useLocalQuery } from '../../data/use-local-query';
import { selectField, selectRecords } from '../../database/record-queries';
import type { Database } from '../../database/tables';

/** SQLite sums the moves of each exact spelling; `calculateStock` then merges spellings and units. */
export async function listStockItems(database: Database, projectId: string): Promise<StockItem[]> {
  const subtotals = await selectRecords(database, 'materialMove', { scopeId: getProjectScopeId(projectId) })
    .select([
      selectField('name').as('name'),
      selectField<MaterialUnit>('unit').as('unit'),
      selectField<MaterialDirection>('direction').as('direction'),
      sql<number>`sum(${selectField('qty')})`.as('qty'),
    ])
    .groupBy(['name', 'unit', 'direction'])
    .orderBy(sql`min(sort_key)`)
    .execute();
  return calculateStock(subtotals);
}

export function useStock(projectId: string): UseQueryResult<StockItem[]> {
  return useLocalQuery({
    key: ['stock', projectId],
    topics: ['materialMove'],
    read: (database) => listStockItems(database, projectId),
  });
}
