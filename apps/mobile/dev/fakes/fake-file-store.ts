import type { FileStore, FileTransfer } from '../../src/platform/file-store';
import type { HttpResponse } from '../../src/platform/network';
import type { FakeNetwork } from './fake-network';
import type { KeyValueStorage } from './key-value-storage';

export type FileBytes = Uint8Array<ArrayBuffer>;

export class FakeFileStore implements FileStore {
  constructor(
    private readonly storage: KeyValueStorage<FileBytes>,
    private readonly network: FakeNetwork,
  ) {}

  async readFile(filePath: string): Promise<FileBytes> {
    const bytes = await this.storage.get(filePath);
    if (!bytes) throw new Error(`file ${filePath} does not exist`);
    return bytes;
  }

  async writeFile(filePath: string, bytes: FileBytes): Promise<void> {
    await this.storage.set(filePath, bytes);
  }

  async listFilePaths(): Promise<string[]> {
    return [...(await this.storage.keys())];
  }

  async hasFile(filePath: string): Promise<boolean> {
    const bytes = await this.storage.get(filePath);
    return bytes !== undefined && bytes.length > 0;
  }

  async deletePath(path: string): Promise<void> {
    for (const filePath of await this.listFilePaths()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) await this.storage.delete(filePath);
    }
  }

  async uploadFile({ url, headers, filePath, signal, onProgress }: FileTransfer): Promise<HttpResponse> {
    const body = await this.readFile(filePath);
    // `fetch` reports no upload progress, so a request in flight counts as half sent.
    onProgress?.(0.5);
    const { status, bytes } = await this.network.fetchBytes(url, { method: 'PUT', headers, body, signal });
    onProgress?.(1);
    return { status, body: new TextDecoder().decode(bytes) };
  }

  async downloadFile(transfer: FileTransfer): Promise<HttpResponse & { contentType: string }> {
    const { url, headers, filePath, signal, onProgress } = transfer;
    const { status, contentType, bytes } = await this.network.fetchBytes(url, { headers, signal }, onProgress);
    if (status !== 200) return { status, contentType, body: new TextDecoder().decode(bytes) };

    await this.writeFile(filePath, bytes);
    onProgress?.(1);
    return { status, contentType, body: '' };
  }
}
