/**
 * Calls `runTask` for each item of `queue`, at most `concurrency` at a time. A task can append items. After a failure
 * no further task starts, and the error is thrown only once the running tasks have ended.
 */
export async function drainQueue<Item extends object>(
  queue: Item[],
  concurrency: number,
  runTask: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];

  async function runWorker(): Promise<void> {
    for (let item = queue.shift(); item && errors.length === 0; item = queue.shift()) {
      await runTask(item).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}
