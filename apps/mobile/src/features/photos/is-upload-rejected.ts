import { isRetryable } from '../../data/is-retryable';
import type { Upload } from '../../sync/uploads';

/** Returns whether `upload` failed with an error that a retry would repeat. */
export function isUploadRejected(upload: Upload | undefined): boolean {
  return upload?.status === 'failed' && !isRetryable(upload.errorCode);
}
