import { type RawBuilder, sql } from 'kysely';

/** Builds the right side of `column = any(values)`. Unlike `in`, it takes one parameter and accepts an empty array. */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}
