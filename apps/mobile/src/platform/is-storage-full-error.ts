/** The messages of SQLite, of POSIX and Android, and of iOS. The native libraries pass on no error code for this. */
const STORAGE_FULL_PATTERN =
  /database or disk is full|ENOSPC|No space left on device|NSCocoaErrorDomain Code=640|out of space|enough space/i;

/** Returns whether `error`, or one of its causes, is a write that failed because the phone's storage is full. */
export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && (STORAGE_FULL_PATTERN.test(error.message) || isStorageFullError(error.cause));
}
