import type { ErrorCode } from '@logbook/domain';

/** The server refuses an unreadable image on every attempt. */
export function isRetryable(errorCode: ErrorCode | null): boolean {
  return errorCode !== 'invalid_image';
}
