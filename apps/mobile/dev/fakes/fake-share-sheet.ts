import type { ShareSheet } from '../../src/platform/system-services';
import type { FakeFileStore, FileBytes } from './fake-file-store';

export interface SharedFile {
  filePath: string;
  mimeType: string;
  bytes: FileBytes;
}

export type SharedItem = SharedFile | { text: string };

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];

  constructor(
    private readonly files: FakeFileStore,
    private readonly onShare?: (item: SharedItem) => void,
  ) {}

  async shareFile({ filePath, mimeType }: { filePath: string; mimeType: string }): Promise<void> {
    const sharedFile = { filePath, mimeType, bytes: await this.files.readFile(filePath) };
    this.sharedFiles.push(sharedFile);
    this.onShare?.(sharedFile);
  }

  shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    this.onShare?.({ text });
    return Promise.resolve();
  }
}
