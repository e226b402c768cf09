import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../fakes/key-value-storage';

export function createIndexedDbStorage<Value>(databaseName: string): KeyValueStorage<Value> {
  const store = createStore(databaseName, 'entries');
  return {
    get: (key) => get<Value>(key, store),
    set: (key, value) => set(key, value, store),
    delete: (key) => del(key, store),
    keys: () => keys<string>(store),
  };
}
