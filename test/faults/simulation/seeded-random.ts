import { createHash } from 'node:crypto';

/** The phone holds no record on which the chosen action could act. */
export class NoCandidateError extends Error {}

export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** Returns an integer from 0 to `limit - 1`. */
  pickInteger(limit: number): number {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed} ${this.drawCount}`).digest().readUInt32BE() % limit;
  }

  pickBoolean(truePercentage = 50): boolean {
    return this.pickInteger(100) < truePercentage;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.pickInteger(items.length)];
    if (item === undefined) throw new NoCandidateError('items is empty');
    return item;
  }

  /** Returns a text that no other call returns, with characters that need escaping in SQL and JSON. */
  createText(prefix: string): string {
    this.drawCount += 1;
    return `${prefix} č. ${this.drawCount} "O'Ťap" \\ 50 %`;
  }
}
