import type { Keystore } from '../../src/platform/storage';
import type { KeyValueStorage } from './key-value-storage';

export class FakeKeystore implements Keystore {
  constructor(private readonly storage: KeyValueStorage<string>) {}

  async getItem(key: string): Promise<string | null> {
    return (await this.storage.get(key)) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`keystore key "${key}" does not match [\\w.-]+`);
    await this.storage.set(key, value);
  }

  async deleteItem(key: string): Promise<void> {
    await this.storage.delete(key);
  }
}
