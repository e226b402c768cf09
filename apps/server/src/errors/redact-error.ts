/**
 * Returns a copy of `error` with only its name, `code` and stack frames. Messages and other properties are dropped,
 * because those of the database driver, the mailer and the formatter can quote users' content.
 */
export function redactError(error: unknown): Error & { stack: string } {
  if (!(error instanceof Error)) return Object.assign(new Error(`thrown ${typeof error}`), { stack: '' });

  const message = 'code' in error && typeof error.code === 'string' ? error.code : 'message redacted';
  const messageLines = error.message.split('\n');
  const frames = (error.stack ?? '').split('\n').filter((line) => /^\s+at /.test(line) && !messageLines.includes(line));
  const stack = [`${error.name}: ${message}`, ...frames].join('\n');
  return Object.assign(new Error(message), { name: error.name, stack });
}
