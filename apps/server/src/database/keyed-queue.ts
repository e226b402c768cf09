/** Runs the tasks of one key one at a time, in order. Tasks of different keys run concurrently. */
export class KeyedQueue {
  private readonly tailByKey = new Map<string, Promise<unknown>>();

  async runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = (this.tailByKey.get(key) ?? Promise.resolve()).then(task);
    const tail = Promise.allSettled([result]);
    this.tailByKey.set(key, tail);
    try {
      return await result;
    } finally {
      if (this.tailByKey.get(key) === tail) this.tailByKey.delete(key);
    }
  }
}
