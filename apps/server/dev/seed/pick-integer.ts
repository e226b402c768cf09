import { createHash } from 'node:crypto';

/** Returns a pseudo-random integer from `min` to `max`, inclusive, that depends only on `key`. */
export function pickInteger(key: string, min: number, max: number): number {
  return min + (createHash('sha256').update(key).digest().readUInt32BE() % (max - min + 1));
}
