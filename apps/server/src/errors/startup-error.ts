/** A configuration fault. The `message` tells the operator what to change, so it is printed without a stack trace. */
export class StartupError extends Error {
  override name = 'StartupError';
}
