/** Starts `task` `count` times at once, and returns the results by index. */
export function runConcurrently<Result>(count: number, task: (index: number) => Promise<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => task(index)));
}
