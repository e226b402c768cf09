import { expect, jest, test } from '@jest/globals';
import { imageCache } from '../../src/platform/native/image-cache';

const mockPrefetch = jest.fn<(url: string, options: object) => Promise<boolean>>();

jest.mock('expo-image', () => ({ Image: { prefetch: (url: string, options: object) => mockPrefetch(url, options) } }));

const SOURCE = { url: 'https://api.invalid/thumbnail.jpg', headers: { authorization: 'Bearer token' } };

test("prefetches to disk with the source's headers", async () => {
  mockPrefetch.mockResolvedValue(true);

  const isCached = await imageCache.prefetchImage(SOURCE, new AbortController().signal);

  expect(isCached).toBe(true);
  expect(mockPrefetch).toHaveBeenCalledWith(SOURCE.url, { headers: SOURCE.headers, cachePolicy: 'disk' });
});

test('stops waiting for a prefetch when its signal aborts', async () => {
  mockPrefetch.mockReturnValue(new Promise(() => undefined));
  const controller = new AbortController();
  const prefetch = imageCache.prefetchImage(SOURCE, controller.signal);

  controller.abort();

  expect(await prefetch).toBe(false);
});
