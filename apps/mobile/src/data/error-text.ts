import { ApiError, type ErrorCode } from '@logbook/domain';
import { NetworkError } from '../api/network-error';

type ErrorTextKey = `errors.${ErrorCode | 'network' | 'unexpected'}`;

/** Returns the translation key that explains `error` to the user. */
export function getErrorTextKey(error: unknown): ErrorTextKey {
  if (error instanceof ApiError) return `errors.${error.code}`;
  return error instanceof NetworkError ? 'errors.network' : 'errors.unexpected';
}
