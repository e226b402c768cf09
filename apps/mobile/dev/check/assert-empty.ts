/** Throws an error that lists `violations` under `description`, unless there are none. */
export function assertEmpty(violations: readonly string[], description: string): void {
  if (violations.length > 0) throw new Error([`${description}:`, ...violations].join('\n  '));
}
