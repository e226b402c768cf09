import { ApiError, type ErrorCode } from '@logbook/domain';
import { NetworkError } from '../api/network-error';
import { isStorageFullError } from '../platform/is-storage-full-error';

type ErrorTextKey = `errors.${ErrorCode | 'network' | 'storageFull' | 'unexpected'}`;

/** Returns the translation key that explains `error` to the user. */
export function getErrorTextKey(error: unknown): ErrorTextKey {
  if (error instanceof ApiError) return `errors.${error.code}`;
  if (isStorageFullError(error)) return 'errors.storageFull';
  return error instanceof NetworkError ? 'errors.network' : 'errors.unexpected';
}
