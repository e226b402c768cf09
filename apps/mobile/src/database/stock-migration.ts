/** Returns the trigger statement that adds (`sign` 1) or subtracts (`sign` -1) the move in `row`. */
function createTotalsUpsert(row: 'new' | 'old', sign: 1 | -1): string {
  const thousandths = `${sign} * round((${row}.data ->> 'qty') * 1000)`;
  return `
    INSERT INTO stock_totals (scope_id, stock_key, unit, in_thousandths, used_thousandths)
    VALUES (
      ${row}.scope_id,
      ${row}.stock_key,
      ${row}.data ->> 'unit',
      iif(${row}.data ->> 'direction' = 'in', ${thousandths}, 0),
      iif(${row}.data ->> 'direction' = 'used', ${thousandths}, 0)
    )
    ON CONFLICT DO UPDATE SET
      in_thousandths = in_thousandths + excluded.in_thousandths,
      used_thousandths = used_thousandths + excluded.used_thousandths`;
}

/**
 * Running totals of the visible material moves, so that reading the stock does not scan its history. Sync changes a
 * record only by deleting and inserting it; `REPLACE` fires the delete trigger because `recursive_triggers` is on.
 */
export const STOCK_MIGRATION = [
  // SQLite cannot remove diacritics, so the stock key arrives as the part of `sort_key` after the first `|`.
  `ALTER TABLE records ADD COLUMN stock_key TEXT GENERATED ALWAYS AS (
    CASE WHEN type = 'materialMove' AND data IS NOT NULL THEN substr(sort_key, instr(sort_key, '|') + 1) END
  )`,
  `CREATE INDEX material_moves_by_stock_key ON records (type, scope_id, stock_key, sort_key) WHERE stock_key IS NOT NULL`,
  `CREATE TABLE stock_totals (
    scope_id TEXT NOT NULL,
    stock_key TEXT NOT NULL,
    unit TEXT NOT NULL,
    in_thousandths INTEGER NOT NULL,
    used_thousandths INTEGER NOT NULL,
    PRIMARY KEY (scope_id, stock_key, unit)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER add_stock_move AFTER INSERT ON records WHEN new.stock_key IS NOT NULL BEGIN
    ${createTotalsUpsert('new', 1)};
  END`,
  `CREATE TRIGGER subtract_stock_move AFTER DELETE ON records WHEN old.stock_key IS NOT NULL BEGIN
    ${createTotalsUpsert('old', -1)};
    DELETE FROM stock_totals
    WHERE scope_id = old.scope_id AND stock_key = old.stock_key AND in_thousandths = 0 AND used_thousandths = 0;
  END`,
];
