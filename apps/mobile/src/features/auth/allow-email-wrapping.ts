/** Inserts a zero-width space, so that an address wider than its line wraps before the `@`. */
export function allowEmailWrapping(email: string): string {
  return email.replace('@', '\u200b@');
}
