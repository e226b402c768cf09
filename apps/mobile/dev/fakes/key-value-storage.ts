/** The backing store of a fake: a `Map` in tests, IndexedDB in the preview. */
export interface KeyValueStorage<Value> {
  get(key: string): Value | undefined | Promise<Value | undefined>;
  set(key: string, value: Value): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}
