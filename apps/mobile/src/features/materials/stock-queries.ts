import {
  calculateStock,
  compareText,
  getProjectScopeId,
  KILOGRAMS_PER_TONNE,
  type MaterialMove,
  type Project,
  type StockItem,
  type StockMove,
} from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { sql } from 'kysely';
import { useLocalQuery } from '../../data/use-local-query';
import { type Local, readEntities, selectRecords } from '../../database/record-queries';
import type { Database } from '../../database/tables';
import { listProjects } from '../projects/project-queries';

export type KnownMaterial = Pick<StockItem, 'name' | 'unit'>;

interface NegativeStock {
  project: Project;
  materialCount: number;
  /** The name of one of the negative materials. */
  name: string;
}

/** The spelling of the first move of a `stock_totals` row. */
const nameExpression = sql<string>`(
  SELECT data ->> 'name' FROM records
  WHERE type = 'materialMove' AND scope_id = stock_totals.scope_id AND stock_key = stock_totals.stock_key
  ORDER BY sort_key LIMIT 1
)`;

/** Returns the stock in Slovak order. `calculateStock` merges the totals in kg and t. */
export async function listStockItems(database: Database, projectId: string): Promise<StockItem[]> {
  const totals = await database
    .selectFrom('stockTotals')
    .select([nameExpression.as('name'), 'unit', 'inThousandths', 'usedThousandths'])
    .where('scopeId', '=', getProjectScopeId(projectId))
    .execute();
  const moves = totals.flatMap(({ name, unit, inThousandths, usedThousandths }): StockMove[] => [
    { name, unit, direction: 'in', qty: inThousandths / 1000 },
    { name, unit, direction: 'used', qty: usedThousandths / 1000 },
  ]);
  return calculateStock(moves).sort((left, right) => compareText(left.name, right.name));
}

export function useStock(projectId: string): UseQueryResult<StockItem[]> {
  return useLocalQuery({
    key: ['stock', projectId],
    topics: ['materialMove'],
    read: (database) => listStockItems(database, projectId),
  });
}

/** Returns the keys of the stock items that include an unsent move. */
async function listPendingStockKeys(database: Database, projectId: string): Promise<(string | null)[]> {
  const queuedMoveIds = database.selectFrom('outboxPatches').select('id').where('type', '=', 'materialMove');
  const rows = await database
    .selectFrom('records')
    .select(['scopeId', 'stockKey'])
    .where('id', 'in', queuedMoveIds)
    .where('patchState', '=', 'pending')
    .execute();
  return rows.filter(({ scopeId }) => scopeId === getProjectScopeId(projectId)).map(({ stockKey }) => stockKey);
}

export function usePendingStockKeys(projectId: string): UseQueryResult<(string | null)[]> {
  return useLocalQuery({
    key: ['pendingStockKeys', projectId],
    topics: ['materialMove'],
    read: (database) => listPendingStockKeys(database, projectId),
  });
}

/** Returns one element per active project that has used more of a material than was delivered. */
export async function listNegativeStock(database: Database): Promise<NegativeStock[]> {
  const { rows } = await sql<{ scopeId: string; materialCount: number; name: string }>`
    WITH negative_items AS (
      SELECT scope_id, stock_key FROM stock_totals GROUP BY scope_id, stock_key
      HAVING total((in_thousandths - used_thousandths) * iif(unit = 't', ${KILOGRAMS_PER_TONNE}, 1)) < 0
    )
    SELECT scope_id, material_count, ${nameExpression} AS name
    FROM (
      SELECT scope_id, min(stock_key) AS stock_key, count(*) AS material_count FROM negative_items GROUP BY scope_id
    ) AS stock_totals
  `.execute(database);
  const rowByScopeId = new Map(rows.map(({ scopeId, ...row }) => [scopeId, row]));

  return (await listProjects(database)).flatMap((project) => {
    const row = rowByScopeId.get(getProjectScopeId(project.id));
    return row && project.status === 'active' ? [{ project, ...row }] : [];
  });
}

export function useNegativeStock(): UseQueryResult<NegativeStock[]> {
  return useLocalQuery({ key: ['negativeStock'], topics: ['materialMove', 'project'], read: listNegativeStock });
}

/** Returns each material of the company once, starting with those of `projectId`. */
export function useKnownMaterials(projectId: string): UseQueryResult<KnownMaterial[]> {
  return useLocalQuery({
    key: ['knownMaterials', projectId],
    topics: ['materialMove'],
    read: (database) =>
      database
        .selectFrom('stockTotals')
        .select([nameExpression.as('name'), 'unit'])
        .groupBy('stockKey')
        .orderBy(sql`max(scope_id = ${getProjectScopeId(projectId)})`, 'desc')
        .orderBy('stockKey')
        .execute(),
  });
}

/** Returns the newest `limit` moves of one stock item. */
export function listStockMoves(
  database: Database,
  { projectId, stockKey, limit }: { projectId: string; stockKey: string; limit: number },
): Promise<Local<MaterialMove>[]> {
  const moves = selectRecords(database, 'materialMove', { scopeId: getProjectScopeId(projectId) });
  return readEntities<MaterialMove>(moves.where('stockKey', '=', stockKey).orderBy('sortKey', 'desc').limit(limit));
}

export function useMaterialMoves(
  projectId: string,
  stockKey: string,
  limit: number,
): UseQueryResult<Local<MaterialMove>[]> {
  return useLocalQuery({
    key: ['materialMoves', projectId, stockKey, limit],
    topics: ['materialMove'],
    read: (database) => listStockMoves(database, { projectId, stockKey, limit }),
    keepsPreviousResult: true,
  });
}
