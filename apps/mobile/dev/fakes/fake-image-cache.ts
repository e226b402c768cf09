import type { ImageCache, RemoteImageSource } from '../../src/platform/image-cache';
import type { FakeFileStore } from './fake-file-store';

export function getCachedImagePath(url: string): string {
  return `image-cache/${encodeURIComponent(url)}`;
}

/** Keeps each remote image in `files`, so that it stays available offline as on a phone. */
export class FakeImageCache implements ImageCache {
  constructor(private readonly files: FakeFileStore) {}

  async prefetchImage(source: RemoteImageSource, signal: AbortSignal): Promise<boolean> {
    const filePath = getCachedImagePath(source.url);
    if (await this.files.hasFile(filePath)) return true;
    const response = await this.files.downloadFile({ ...source, filePath, signal }).catch(() => undefined);
    return response?.status === 200;
  }
}
