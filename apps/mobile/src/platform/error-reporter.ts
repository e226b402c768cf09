export type FailedOperation = 'sync' | 'formatter' | 'transcription' | 'upload' | 'storage' | 'render';

/** Reports carry the uid and fixed codes. They never carry an error message, which can quote user content. */
export interface ErrorReporter {
  setUid(uid: string | null): void;
  /** Sends `operation` with the class name, API error code and stack frames of `error`. */
  reportError(operation: FailedOperation, error: unknown): void;
}
