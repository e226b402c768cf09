interface ErrorTags {
  /** A route pattern or a function name; never a URL with its values. */
  operation: string;
  uid?: string;
  requestId?: string;
}

export interface ErrorReporter {
  reportError(error: unknown, tags: ErrorTags): void;
}
