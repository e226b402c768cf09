import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { Database } from '../database/tables';
import { useLocalQuery } from './use-local-query';

/** Reads the phone's database once per mount, for the initial values of an editor. */
export function useLocalSnapshot<Result extends object | string | null>(
  read: (database: Database) => Promise<Result>,
): UseQueryResult<Result> {
  return useLocalQuery({ key: ['snapshot', useId()], topics: [], read });
}
